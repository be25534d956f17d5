import {Storage} from 'expo-sqlite/kv-store';

/** Small lasting settings of this device. Synchronous, so the first screen can use them. */
export interface Preferences {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export const preferences: Preferences = {
  get: key => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: key => {
    Storage.removeItemSync(key);
  },
};
