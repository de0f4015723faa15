/** expo-secure-store in memory. */
export const keychain = new Map<string, string>();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'WHEN_UNLOCKED_THIS_DEVICE_ONLY';
export const getItemAsync = jest.fn(async (key: string) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key: string, value: string) => {
  keychain.set(key, value);
});
export const deleteItemAsync = jest.fn(async (key: string) => {
  keychain.delete(key);
});
