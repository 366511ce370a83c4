const onNode = name => ({
  displayName: name,
  rootDir: name,
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
});

module.exports = {
  projects: [onNode('domain'), onNode('server')],
  testTimeout: 60_000,
};
