import {Observable} from '@erp/client';
import {useSyncExternalStore} from 'react';
import {preferences} from '../device';

/** A choice that belongs to the device and outlasts restarts and sign-ins. */
interface Preference<T extends string> {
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
  const stored = preferences.get(key);
  const state = new Observable({
    value: choices.find(choice => choice === stored) ?? choices[0],
  });
  return {
    get: () => state.get().value,
    set(value) {
      preferences.set(key, value);
      state.update({value});
    },
    subscribe: state.subscribe,
  };
}

export function usePreference<T extends string>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
