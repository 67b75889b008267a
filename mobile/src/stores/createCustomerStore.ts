import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { createCustomerStorage } from './customerStorage';

interface CustomerStoreOptions<State> extends Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'partialize' | 'migrate'
> {
  /** State saved under another version is discarded unless `migrate` converts it. */
  version: number;
}

const customerStores: { restore: () => Promise<void>; reset: () => void }[] = [];

/** Creates a persisted store that belongs to the signed-in customer and is reset at sign-out. */
export function createCustomerStore<State>(
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  options: CustomerStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initializer, {
      storage: createJSONStorage<Partial<State>>(createCustomerStorage),
      migrate: () => ({}),
      ...options,
    }),
  );
  customerStores.push({
    restore: async () => store.persist.rehydrate(),
    reset: () => void store.setState(store.getInitialState(), true),
  });
  return store;
}

export async function restoreCustomerStores(): Promise<void> {
  await Promise.all(customerStores.map((store) => store.restore()));
}

export function resetCustomerStores(): void {
  for (const store of customerStores) store.reset();
}
