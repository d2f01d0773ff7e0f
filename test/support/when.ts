/** Resolves with the first truthy thing that `select` finds in a zustand store. */
export function when(store, select) {
  return new Promise((resolve) => {
    const check = (state) => {
      const found = select(state);
      if (!found) return;
      stop();
      resolve(found);
    };
    const stop = store.subscribe(check);
    check(store.getState());
  });
}
