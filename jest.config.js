const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@adapters/(.*)$': '<rootDir>/adapters/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.cache'];
const ES_MODULES = 'd3-|internmap|p-timeout';

const onNode = (folder) => ({
  displayName: folder,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.ts?(x)`],
  testEnvironment: '<rootDir>/test/support/environment.js',
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

function onPhone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const untransformed = `${ES_MODULES}|firebase|@firebase|@shopify/flash-list|@gorhom`;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untransformed}|`),
    ),
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest leaves a core idle by default, which doubles the time on two.
  maxWorkers: '100%',
  projects: [...['unit', 'rules', 'cloud', 'release'].map(onNode), ...['ios', 'android'].map(onPhone)],
};
