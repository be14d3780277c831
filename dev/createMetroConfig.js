const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's default configuration for `projectRoot`, able to read the rest of the repository. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(projectRoot, '../..')] };
};
