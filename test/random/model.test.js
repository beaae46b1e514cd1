import * as fc from 'fast-check';
import { DAY, MINUTE } from '../../src/constants/timing';
import { atStartOf, inOneHour } from '../../src/rules/pause';
import { killPhones } from '../support/phone';
import { anySettings, anyZone, NO_TIME_LIMIT, runOptions } from './arbitraries';
import { createWorld, expectSoundness } from './world';

// Not awaited: the call of an app that is killed part-way never returns.
async function inApp(phone, action, argument) {
  await phone.launch();
  phone.app()?.actions[action](argument);
}

const nothing = fc.constant(null);
const onPhone = (call, argument = nothing) => [argument, ({ phone }, value) => phone[call](value)];
const byUser = (action, argument = nothing) => [
  argument,
  ({ phone }, value) => inApp(phone, action, value),
];
const someMinutes = fc.oneof(fc.nat(7), fc.nat(90), fc.nat(2000));

/** Each step is the arbitrary for its argument, and what it does. */
const STEPS = {
  takeBreak: byUser('takeBreak'),
  cancelBreak: byUser('cancelBreak'),
  saveSettings: byUser('saveSettings', anySettings),
  startSession: byUser('startSession'),
  endSession: byUser('endSession'),
  resume: byUser('resume'),
  pause: [
    fc.nat(2),
    ({ phone }, choice) =>
      inApp(
        phone,
        'pause',
        [null, inOneHour(phone.now()), atStartOf(phone.now() + 2 * DAY)][choice],
      ),
  ],
  tap: [
    fc.nat(2),
    ({ phone }, back) => {
      const delivery = phone.state.delivered.at(-1 - back);
      return delivery && phone.tap(delivery.id);
    },
  ],
  lock: onPhone('lock'),
  launch: onPhone('launch'),
  kill: onPhone('kill'),
  forceStop: onPhone('forceStop'),
  backgroundRefresh: onPhone('backgroundRefresh'),
  setOnline: onPhone('setOnline', fc.boolean()),
  permit: onPhone(
    'configure',
    fc.record({ permission: fc.constantFrom('granted', 'denied'), exactAlarms: fc.boolean() }),
  ),
  wait: [someMinutes, ({ phone }, minutes) => phone.advanceTo(phone.now() + minutes * MINUTE)],
  switchOff: [
    fc.constantFrom(1, 9, 100),
    ({ phone }, days) => phone.switchOffUntil(phone.now() + days * DAY),
  ],
  setClock: [
    fc.tuple(fc.constantFrom(1, -1), someMinutes),
    async ({ phone, startNewEra }, [sign, minutes]) => {
      await phone.settle();
      startNewEra();
      await phone.setClock(phone.now() + sign * minutes * MINUTE);
    },
  ],
  travel: [
    anyZone,
    async ({ phone, startNewEra }, zone) => {
      await phone.lock();
      startNewEra();
      setZone(zone);
    },
  ],
  hearFromFriend: [fc.boolean(), (world, isRetry) => world.hearFromFriend(isRetry)],
};

const COMMON = ['takeBreak', 'tap', 'wait'];

const anyFault = fc.record({
  how: fc.constantFrom('killBefore', 'killAfter', 'fail', 'keepFailing'),
  target: fc.constantFrom(
    ...['', 'storage', 'storage.setItem', 'backend', 'secrets', 'permissions'],
    ...['notifications', 'notifications.schedule', 'notifications.cancel'],
  ),
  nth: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 50 })),
});

const anyStep = fc.oneof(
  ...Object.entries(STEPS).map(([name, [argument]]) => ({
    weight: COMMON.includes(name) ? 3 : 1,
    arbitrary: fc.record({
      name: fc.constant(name),
      argument,
      fault: fc.option(anyFault, { freq: 2 }),
      thenCheck: fc.constantFrom(false, false, false, true),
    }),
  })),
);

async function wakeAndCheck(world) {
  await world.phone.settle();
  world.arm(null);
  await world.phone.reopen();
  expectSoundness(world);
}

async function run(system, steps) {
  setZone('Europe/London');
  const world = await createWorld(system);
  for (const { name, argument, fault, thenCheck } of steps) {
    world.arm(fault);
    await STEPS[name][1](world, argument);
    await world.phone.settle();
    if (thenCheck) await wakeAndCheck(world);
  }
  await wakeAndCheck(world);
}

test(
  'whatever goes wrong, the next good wake puts it right',
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.constantFrom('ios', 'android'),
          fc.array(anyStep, { maxLength: 40, size: 'max' }),
          run,
        )
        .afterEach(killPhones),
      runOptions(300),
    ),
  NO_TIME_LIMIT,
);
