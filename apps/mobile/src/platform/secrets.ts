import * as SecureStore from 'expo-secure-store';

// The keychain takes only letters, digits, dots, dashes and underscores in a name.
const nameOf = (key: string) => key.replace(/[^\w.-]/g, '_');

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (key: string) => SecureStore.getItemAsync(nameOf(key), options),
  setItem: (key: string, value: string) => SecureStore.setItemAsync(nameOf(key), value, options),
  removeItem: (key: string) => SecureStore.deleteItemAsync(nameOf(key), options),
};
