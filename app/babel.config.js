module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // For zod, which re-exports namespaces.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
