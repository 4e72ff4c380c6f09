const KEY = 'midfoot.session';

// Browsers have no keychain.
export const sessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value: string) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
