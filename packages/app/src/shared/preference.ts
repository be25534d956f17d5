import {useSyncExternalStore} from 'react';
import {preferences} from '../device';

/** A choice that belongs to the device and outlasts restarts and sign-ins. */
export interface Preference<T extends string> {
  get(): T;
  set(value: T): void;
  subscribe(listener: () => void): () => void;
}

/** The first of `choices` is the default. */
export function definePreference<const T extends string>(
  name: string,
  choices: readonly [T, ...T[]],
): Preference<T> {
  const key = `preference.${name}`;
  const listeners = new Set<() => void>();
  const stored = preferences.get(key);
  let value = choices.find(choice => choice === stored) ?? choices[0];
  return {
    get: () => value,
    set(next) {
      value = next;
      preferences.set(key, next);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function usePreference<T extends string>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
