// A browser has no keychain, so the session lives in the origin's own storage.
export { default as secretStorage } from '@react-native-async-storage/async-storage';
