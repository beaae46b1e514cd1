import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

const SECRET_BYTES = 32;

export const random = {
  uuid: () => randomUUID(),

  async secret() {
    // The synchronous form may fall back to Math.random.
    const bytes = await getRandomBytesAsync(SECRET_BYTES);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
