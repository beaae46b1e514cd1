const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper optionally requires the whole 1.3 MB icon font. The app draws from its own subset.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

// `inlineRequires` evaluates each module on first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
