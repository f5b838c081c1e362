module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused components of React Native Paper out of release bundles.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
