import type { vault as nativeVault } from './vault';

async function remove(key: string) {
  sessionStorage.removeItem(key);
  localStorage.removeItem(key);
}

export const vault: typeof nativeVault = {
  isKeychain: false,
  get: async (key) => sessionStorage.getItem(key) ?? localStorage.getItem(key),
  async set(key, text, remember) {
    await remove(key);
    (remember ? localStorage : sessionStorage).setItem(key, text);
  },
  remove,
};
