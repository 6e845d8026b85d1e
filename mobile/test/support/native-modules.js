// What stands in for the phone. The app's own modules all run as they are.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset reports React Native 1000.0.0, which Modalize takes for a release before 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  isBelowRN65: false,
  isRNGH2: () => true,
}));

jest.mock('react-native-maps', () => require('./phone/maps'));
jest.mock('expo-secure-store', () => require('./phone/keychain').library);
jest.mock('expo-location', () => require('./phone/location').library);
jest.mock('expo-notifications', () => require('./phone/notifications').library);

// These two libraries run as they are, over stand-ins for their native halves.
jest.mock(
  'expo-background-task/build/ExpoBackgroundTaskModule',
  () => require('./phone/tasks').scheduler,
);
jest.mock('expo-task-manager/build/ExpoTaskManager', () => require('./phone/tasks').manager);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig, extra: { hasAndroidMapsKey: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
}));

jest.mock('expo-crypto', () => {
  const { hash, randomBytes, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    getRandomBytes: randomBytes,
    randomUUID,
  };
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => require('./phone/photos').manipulator);

jest.mock(
  'expo-apple-authentication/build/ExpoAppleAuthentication',
  () => require('./phone/apple').nativeModule,
);
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: ({ onPress }) => {
    const { Button } = require('react-native');
    return <Button title="Continue with Apple" onPress={onPress} />;
  },
}));
