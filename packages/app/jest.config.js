const shipsEsModules = [
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'expo',
  'uuid',
];

module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 180_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/native-modules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
  transformIgnorePatterns: [`node_modules/(?!(${shipsEsModules.join('|')}))`],
  moduleNameMapper: {'\\.ttf$': '<rootDir>/web/shims/empty.ts'},
};
