import AsyncStorage from '@react-native-async-storage/async-storage';
import type { vault as phoneVault } from './vault';

/** Browsers have no keychain; the server's content security policy is what guards these. */
export const vault: typeof phoneVault = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  erase: (key) => AsyncStorage.removeItem(key),
};
