module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/emulator', '<rootDir>/functions/src'],
  testEnvironment: 'node',
  // The suites share one set of emulators and clear it between tests.
  maxWorkers: 1,
  testTimeout: 120_000,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};
