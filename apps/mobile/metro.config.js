const { getDefaultConfig } = require('expo/metro-config');

const { requireReleaseAddress } = require('./config/releaseAddress');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// Metro caches inlined EXPO_PUBLIC_* values, so another address must mean another cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? 'no-address';

config.resolver.resolveRequest = (context, name, platform) => {
  // Every release bundle passes through here, whichever tool builds it.
  if (!context.dev && ['android', 'ios'].includes(platform))
    requireReleaseAddress(process.env.EXPO_PUBLIC_SERVER_URL);

  // TypeBox's ES build exports a binding named Object, which breaks Metro's module wrapper.
  const needsCommonJs = name.startsWith('@sinclair/typebox');
  return context.resolveRequest(
    needsCommonJs ? { ...context, isESMImport: false } : context,
    name,
    platform
  );
};

module.exports = config;
