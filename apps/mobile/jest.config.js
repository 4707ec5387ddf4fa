const TRANSFORMED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/plugins/'],
  setupFiles: ['<rootDir>/test/environment.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')})/)`, '/core/dist/'],
});

const builds = { displayName: 'builds', rootDir: __dirname, roots: ['plugins'] };

module.exports = { testTimeout: 300_000, projects: [project('ios'), project('android'), builds] };
