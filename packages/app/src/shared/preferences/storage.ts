import Storage from 'expo-sqlite/kv-store';

export const readStored = (key: string): string | null =>
  Storage.getItemSync(key);

export const writeStored = (key: string, value: string): void =>
  Storage.setItemSync(key, value);
