import { EMPTY_RECORDS } from './storage/table';

const FIRST_STATE = {
  ...EMPTY_RECORDS,
  phase: 'loading',
  unreadable: {},
  phone: null,
  access: { notifications: true, canAsk: false, exactAlarms: true },
  plan: { reminders: [], setThrough: null, complete: true },
  testReminderAt: null,
  routeToOpen: null,
  saveFailed: false,
  guide: { status: 'off', music: null, posture: null },
  friendsLink: { connected: true, synced: false, problem: null },
};

function reduce(state, event) {
  switch (event.type) {
    case 'recordRead':
    case 'recordSaved': {
      const { [event.name]: cleared, ...unreadable } = state.unreadable;
      if (event.fault) unreadable[event.name] = event.fault;
      return { ...state, [event.name]: event.value, unreadable };
    }
    case 'opened':
      return { ...state, phase: 'ready' };
    case 'openFailed':
      return { ...state, phase: 'unavailable' };
    case 'phoneRead':
      return { ...state, phone: event.phone };
    case 'accessChecked':
      return { ...state, access: event.access };
    case 'planned':
      return { ...state, plan: event.plan };
    case 'testRequested':
      return { ...state, testReminderAt: event.at };
    case 'routeRequested':
      return { ...state, routeToOpen: event.route };
    case 'saveFailed':
    case 'saveFailureSeen':
      return { ...state, saveFailed: event.type === 'saveFailed' };
    case 'guideChanged':
      return { ...state, guide: { ...state.guide, ...event.guide } };
    case 'friendsLinkChanged':
      return { ...state, friendsLink: { ...state.friendsLink, ...event.link } };
    default:
      throw new Error(`Unknown event: ${event.type}`);
  }
}

/** Lives outside React, because the background task runs with no tree. */
export function createStore() {
  let state = FIRST_STATE;
  const listeners = new Set();

  return {
    getState: () => state,
    dispatch(event) {
      state = reduce(state, event);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
