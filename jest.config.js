const onNode = name => ({
  displayName: name,
  rootDir: name,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!nanoid/)'],
});

/** The app's .tsx tests, which draw it through React Native's own modules. */
const onReactNative = {
  displayName: 'app-native',
  rootDir: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/nativeModules.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {configFile: require.resolve('./app/babel.config.js')},
    ],
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|nanoid|recyclerlistview)',
  ],
};

module.exports = {
  projects: [onNode('domain'), onNode('server'), onNode('app'), onReactNative],
  testTimeout: 60_000,
};
