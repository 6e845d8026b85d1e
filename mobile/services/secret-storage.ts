import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// The background check mostly runs while the phone is locked, when iOS withholds a default item.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

let lastCall: Promise<unknown> = Promise.resolve();

function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
  return (lastCall = lastCall.then(call, call));
}

/** Updating an item keeps its accessibility, so one that release 1.0.0 wrote is replaced, once. */
async function write(key: string, value: string): Promise<void> {
  const mark = `${key}.replaced`;
  const replaced = await AsyncStorage.getItem(mark);
  if (!replaced) await SecureStore.deleteItemAsync(key);
  await SecureStore.setItemAsync(key, value, OPTIONS);
  if (!replaced) await AsyncStorage.setItem(mark, 'true');
}

export const secretStorage: StateStorage = {
  getItem: (key) => inTurn(() => SecureStore.getItemAsync(key)),
  setItem: (key, value) => inTurn(() => write(key, value)),
  removeItem: (key) => inTurn(() => SecureStore.deleteItemAsync(key)),
};
