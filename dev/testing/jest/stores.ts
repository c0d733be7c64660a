import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function create(initialState?: Zustand.StateCreator<unknown>) {
  if (!initialState) return create;
  const store = zustand.create(initialState);
  stores.push(store);
  return store;
}

/** The real zustand, which also remembers each store that it makes. */
export const trackedZustand = { ...zustand, create };

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
