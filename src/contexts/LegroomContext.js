import { createContext, use, useSyncExternalStore } from 'react';

export const LegroomContext = createContext(null);

/** The running app: its `actions`, `friends`, `guide` and `platform`. Never causes a render. */
export const useLegroom = () => use(LegroomContext);

/** Renders again when the selected part of the state changes. */
export function useSelected(select) {
  const { store } = useLegroom();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
