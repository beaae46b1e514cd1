const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper optionally requires the whole 1.3 MB icon font. The app draws from its own subset.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

// React Native's default options, which start faster than Expo's: see docs/performance.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
