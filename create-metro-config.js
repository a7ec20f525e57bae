/* global __dirname */
const os = require('node:os');
const path = require('node:path');

const { FileStore } = require('@expo/metro-config/file-store');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// All users of a machine share the default directory, and only its creator can write to it.
const CACHE_DIRECTORY = path.join(os.tmpdir(), `metro-cache-${process.getuid?.() ?? 'user'}`);

/** Returns the Metro configuration for the production entry or the dev entry, in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.cacheStores = [new FileStore({ root: CACHE_DIRECTORY })];
  return withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
};
