import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const storeResets = new Set<() => void>();

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  storeResets.add(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Follows zustand's testing guide; `create` has a curried and an uncurried form. */
export const zustandMock = {
  ...zustand,
  create: <State>(initializer?: Zustand.StateCreator<State>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores(): void {
  for (const resetStore of storeResets) resetStore();
}
