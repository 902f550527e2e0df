const { availableParallelism } = require('node:os');

module.exports = {
  // Jest would leave one core idle, which is half of a small machine. Many more would use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/screens/setup.ts'],
      testMatch: [
        '<rootDir>/{src,test/screens,dev/phone,dev/push}/**/*.test.{ts,tsx}',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@notifee))',
      ],
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{contract,server,test/api,dev/bundle,dev/database,dev/demo,dev/mailbox}/**/*.test.ts',
      ],
      globalSetup: '<rootDir>/test/server/globalSetup.ts',
      globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
  ],
};
