module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the Paper components that Pipit does not use out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
