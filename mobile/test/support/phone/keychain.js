// Follows SecureStoreModule.swift: an update keeps the item's accessibility, and a locked phone
// gives only the items that are accessible after the first unlock.

const AFTER_FIRST_UNLOCK = 0;

export const keychain = { items: new Map(), locked: false };

export const library = {
  AFTER_FIRST_UNLOCK,
  async getItemAsync(key) {
    const item = keychain.items.get(key);
    if (item && keychain.locked && item.accessible !== AFTER_FIRST_UNLOCK) {
      throw new Error('User interaction is not allowed.');
    }
    return item?.value ?? null;
  },
  async setItemAsync(key, value, { keychainAccessible } = {}) {
    keychain.items.set(key, { accessible: keychainAccessible, ...keychain.items.get(key), value });
  },
  deleteItemAsync: async (key) => void keychain.items.delete(key),
};
