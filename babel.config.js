module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's barrel imports, so that only the components in use are shipped.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
