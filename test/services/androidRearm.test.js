import { local, MON, onboardedPhone } from '../support/phone';

// Android reschedules a weekly request after each delivery, using the zone and clock at that time.

const getFireTime = (phone, requestId) =>
  local(phone.pending().find(({ id }) => id === requestId).fireAt);

async function createLockedPhone() {
  setZone('Europe/London');
  const phone = await onboardedPhone({ system: 'android' });
  await phone.lock();
  return phone;
}

test('a wake corrects a weekly request that fired in another time zone', async () => {
  const phone = await createLockedPhone();
  setZone('Europe/Paris');
  await phone.advanceTo(`${MON}T11:00`);
  setZone('Europe/London');

  await phone.unlock();

  expect(getFireTime(phone, 'weekly-1-09:55')).toBe('2027-01-18T09:55');
});

test('a wake restores a weekly request that fired while the clock was set forward', async () => {
  const phone = await createLockedPhone();
  await phone.setClock(`${MON}T10:00`);
  await phone.setClock(`${MON}T08:00`);

  await phone.unlock();

  expect(getFireTime(phone, 'weekly-1-09:55')).toBe(`${MON}T09:55`);
});
