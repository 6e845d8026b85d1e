const { getDefaultConfig } = require('expo/metro-config');
const resolveTrimmed = require('./web-trimming');

const config = getDefaultConfig(__dirname);

// The API's address is inlined into the bundle, so a new address must miss the cache.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
config.resolver.resolveRequest = resolveTrimmed;

module.exports = config;
