import * as SecureStore from 'expo-secure-store';

export const vault = {
  isKeychain: true,
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  set: (key: string, text: string, _remember: boolean): Promise<void> =>
    SecureStore.setItemAsync(key, text, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
