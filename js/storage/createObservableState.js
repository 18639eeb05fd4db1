/** Returns the `getState` and `subscribe` that `useSyncExternalStore` takes, and `setState(changes)`. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  function setState(changes) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {getState: () => state, setState, subscribe};
}
