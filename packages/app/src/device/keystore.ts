import type {Keystore} from '@erp/client';
import * as Keychain from 'react-native-keychain';

export const keystore: Keystore = {
  keepsSecrets: true,
  async get(key) {
    const entry = await Keychain.getGenericPassword({service: key});
    return entry ? entry.password : null;
  },
  async set(key, value) {
    const stored = await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error(`The keystore refused "${key}".`);
  },
  async remove(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};
