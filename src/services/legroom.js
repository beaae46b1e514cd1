import { createActions } from './actions';
import { createFriends } from './friends/friends';
import { createGuide } from './guide';
import { createScheduler } from './scheduler';
import { createRecords } from './storage/records';
import { createStore } from './store';
import { createWake } from './wake';

/** Starts the whole app, less its screens, on the platform handed in. */
export function startLegroom(platform) {
  const store = createStore();
  const records = createRecords({ platform, store });
  const friends = createFriends({ platform, store, records });
  const services = { platform, store, records, friends, scheduler: createScheduler(platform) };
  const { wake, readPhone, whenIdle } = createWake(services);
  const { handleTap, ...actions } = createActions(services, wake);

  platform.lifecycle.onChange((inForeground) => {
    if (inForeground) return wake();
    readPhone();
    friends.rest();
  });
  // A tap that launched the app is reported at once, so its break starts in the first wake.
  platform.notifications.onTap(handleTap);
  wake();

  const settled = () => whenIdle().then(friends.whenIdle);

  return {
    platform,
    store,
    actions,
    friends,
    guide: createGuide(services),
    openHistory: () => records.open('history'),
    settled,
    refresh: () => wake().then(settled),
  };
}
