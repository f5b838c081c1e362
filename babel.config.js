module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused components of React Native Paper out of release bundles, and with them
    // the Material icon font, which PaperProvider, Portal and every component with an icon require.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
