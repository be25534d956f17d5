import type {Keystore} from '@erp/client';
import {preferences} from './preferences';

/** For values that are not secret. In a browser the refresh token is an httpOnly cookie. */
export const keystore: Keystore = {
  keepsSecrets: false,
  get: async key => preferences.get(key),
  set: async (key, value) => preferences.set(key, value),
  remove: async key => preferences.remove(key),
};
