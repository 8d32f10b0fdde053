const {getDefaultConfig} = require('@react-native/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Aliases become absolute paths, and every checkout on a machine shares Metro's cache.
  cacheVersion: __dirname,
};
