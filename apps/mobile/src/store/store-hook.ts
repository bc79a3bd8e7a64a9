import { type StoreApi, type UseBoundStore, useStore } from 'zustand';

/** Gives a store that runs without React the form of zustand's own hooks. */
export function asHook<State>(store: StoreApi<State>): UseBoundStore<StoreApi<State>> {
  function useSelection(): State;
  function useSelection<Value>(selector: (state: State) => Value): Value;
  function useSelection(selector: (state: State) => unknown = whole): unknown {
    return useStore(store, selector);
  }
  return Object.assign(useSelection, store);
}

function whole<State>(state: State): State {
  return state;
}
