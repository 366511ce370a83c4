const reactNative = require('@react-native/eslint-config/flat');

const forbid = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {group, message},
          {
            group: ['moment', 'moment-timezone'],
            message: 'Use domain/src/time.',
          },
        ],
      },
    ],
  },
});

const server = ['@doctor-companion/server', '**/server/src/**'];
const app = ['@doctor-companion/app', '**/app/src/**'];
const aboveComponents = [...server, '**/screens/**', '**/routes/**'];
const aboveRedux = [...aboveComponents, '**/components/**'];
const layers = 'Imports run one way: screens, components, redux, services.';

module.exports = [
  {ignores: ['**/dist', '**/build', 'app/android', 'app/ios']},
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: {parserOptions: {requireConfigFile: false}},
  },
  {
    files: ['**/*.mjs'],
    languageOptions: {
      globals: {Buffer: 'readonly', URL: 'readonly', performance: 'readonly'},
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    ...forbid(
      ['domain/src/**'],
      [...server, ...app, 'node:*'],
      'The domain is pure.',
    ),
    ignores: ['**/*.test.*', 'domain/src/time/**'],
  },
  forbid(
    ['server/src/**'],
    app,
    'The server shares only the domain with the app.',
  ),
  forbid(
    ['app/src/**'],
    server,
    'The app shares only the domain with the server.',
  ),
  forbid(['app/src/components/**'], aboveComponents, layers),
  forbid(['app/src/shared/**'], aboveRedux, layers),
  forbid(['app/src/services/**'], [...aboveRedux, '**/shared/**'], layers),
];
