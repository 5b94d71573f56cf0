// Services are plain TypeScript, so their tests skip the React Native environment.
const nodeProject = {
  testEnvironment: 'node',
  // Global lookups through Jest's sandbox proxy would dominate the signal-processing loops.
  sandboxInjectedGlobals: ['Math', 'Number'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'services',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/(native|interop)/'],
    },
    {...nodeProject, displayName: 'interop', testMatch: ['<rootDir>/__tests__/interop/*.test.ts']},
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/native/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        'node_modules/(?!([^/]*react-na[^/]*|@sayem314|@shopify|standard-navigation|whisper\\.rn)/)',
      ],
    },
  ],
};
