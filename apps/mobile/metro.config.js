const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const replacements = require('./config/release/replacements.json');
const { requireReleaseAddress } = require('./config/releaseAddress');

// Here, so that the files are fresh before Metro looks, whichever tool starts it.
execFileSync(process.execPath, [require.resolve('./config/release/generate.mjs')]);

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// Metro caches inlined EXPO_PUBLIC_* values, so another address must mean another cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? 'no-address';

config.resolver.resolveRequest = (context, name, platform) => {
  // Every release bundle passes through here, whichever tool builds it.
  if (!context.dev && ['android', 'ios'].includes(platform))
    requireReleaseAddress(process.env.EXPO_PUBLIC_SERVER_URL);

  // Development keeps the originals, so that an edit shows at once.
  if (!context.dev && Object.hasOwn(replacements, name)) {
    const replacement = join(__dirname, 'generated', replacements[name]);
    return context.resolveRequest(context, replacement, platform);
  }

  // TypeBox's ES build exports a binding named Object, which breaks Metro's module wrapper.
  const needsCommonJs = name.startsWith('@sinclair/typebox');
  return context.resolveRequest(
    needsCommonJs ? { ...context, isESMImport: false } : context,
    name,
    platform
  );
};

module.exports = config;
