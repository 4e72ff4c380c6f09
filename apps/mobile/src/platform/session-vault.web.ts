const KEY = 'midfoot.session';

// Signing in or out in another tab does so here too.
window.addEventListener('storage', ({ key }) => key === KEY && location.reload());

// Browsers have no keychain.
export const sessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value: string) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
