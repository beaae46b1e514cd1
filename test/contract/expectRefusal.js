import { Refusal } from 'legroom-server/protocol';

export async function expectRefusal(call, reason) {
  await expect(call).rejects.toBeInstanceOf(Refusal);
  await expect(call).rejects.toHaveProperty('reason', reason);
}
