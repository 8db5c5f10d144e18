const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@lodev09',
  '@noble',
  '@shopify',
  'react-error-boundary',
  'standard-navigation',
  'qr',
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  testTimeout: 60_000,
}
