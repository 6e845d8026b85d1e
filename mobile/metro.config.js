const { getDefaultConfig } = require('expo/metro-config');
const resolveTrimmed = require('./web-trimming');

/** A browser draws the same icons as plain SVG, without react-native-svg's component for each stroke. */
const withWebIcons = (name) =>
  name.replace(/^lucide-react-native\/icons\/(.*)/, 'lucide-react/dist/esm/icons/$1.mjs');

const config = getDefaultConfig(__dirname);

// The API's address is inlined into the bundle, so a new address must miss the cache.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
config.resolver.resolveRequest = (context, name, platform) =>
  resolveTrimmed(context, platform === 'web' ? withWebIcons(name) : name, platform);

module.exports = config;
