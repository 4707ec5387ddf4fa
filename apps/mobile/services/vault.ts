import * as SecureStore from 'expo-secure-store';

// A driver's phone may be locked while it sends, and tokens must not travel in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, options),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
