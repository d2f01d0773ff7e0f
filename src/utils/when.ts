import type { StoreApi } from 'zustand/vanilla';

/** Resolves with the first truthy thing that `select` finds in a store. */
export function when<State, Found>(store: StoreApi<State>, select: (state: State) => Found) {
  return new Promise<Found>((resolve) => {
    const check = (state: State) => {
      const found = select(state);
      if (!found) return;
      stop();
      resolve(found);
    };
    const stop = store.subscribe(check);
    check(store.getState());
  });
}
