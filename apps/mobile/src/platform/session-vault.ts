import * as SecureStore from 'expo-secure-store';

const KEY = 'midfoot.session';

export const sessionVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value: string) => SecureStore.setItemAsync(KEY, value),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
