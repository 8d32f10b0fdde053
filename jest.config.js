const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@dr.pogodin',
  '@notifee',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  projects: [
    {
      displayName: 'engine',
      testEnvironment: '<rootDir>/scripts/jest/engineEnvironment.js',
      globalSetup: '<rootDir>/scripts/jest/prepareModels.js',
      testMatch: ['<rootDir>/{src/engine,scripts}/**/*.test.js'],
      transform: {
        '\\.m?js$': ['babel-jest', {plugins: ['transform-import-meta']}],
      },
      transformIgnorePatterns: [
        'node_modules/(?!(fontkit|brotli|dfa|restructure|unicode-(properties|trie))/)',
      ],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['<rootDir>/src/testing/setup.js'],
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/engine/'],
      transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
    },
  ],
  testTimeout: 60000,
};
