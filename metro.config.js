const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper optionally requires the whole 1.3 MB icon font. The app draws from its own subset.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

module.exports = config;
