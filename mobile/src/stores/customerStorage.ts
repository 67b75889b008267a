import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'customer:';
const CUSTOMER_ID_KEY = `${KEY_PREFIX}id`;

let openCustomerId: string | null = null;

export interface CustomerStorage {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

/**
 * AsyncStorage scoped to `customerId`, by default whoever is signed in. A write that runs after
 * that customer has signed out is dropped.
 */
export function createCustomerStorage(customerId?: string): CustomerStorage {
  const isOpen = () => openCustomerId !== null && openCustomerId === (customerId ?? openCustomerId);
  const getKey = (name: string) => `${KEY_PREFIX}${openCustomerId}:${name}`;
  return {
    getItem: async (name) => (isOpen() ? AsyncStorage.getItem(getKey(name)) : null),
    setItem: async (name, value) => {
      if (isOpen()) await AsyncStorage.setItem(getKey(name), value);
    },
    removeItem: async (name) => {
      if (isOpen()) await AsyncStorage.removeItem(getKey(name));
    },
  };
}

export function loadCustomerId(): Promise<string | null> {
  return AsyncStorage.getItem(CUSTOMER_ID_KEY);
}

export function saveCustomerId(customerId: string): Promise<void> {
  return AsyncStorage.setItem(CUSTOMER_ID_KEY, customerId);
}

export function openCustomerStorage(customerId: string): void {
  openCustomerId = customerId;
}

export async function clearCustomerStorage(): Promise<void> {
  openCustomerId = null;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
