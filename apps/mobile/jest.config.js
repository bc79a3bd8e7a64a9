/** Packages that ship untranspiled or as ES modules only. */
const TRANSPILED = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@makerspace',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
