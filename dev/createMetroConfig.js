const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

/** Applies the phone's Metro settings to an Expo project in the subdirectory `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [phoneConfig.projectRoot];
  config.resolver.blockList = phoneConfig.resolver.blockList;
  config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
  return config;
};
