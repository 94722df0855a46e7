const ES_MODULE_PACKAGES = ['@?react-native', '@?expo', 'standard-navigation', 'd3-', 'internmap'];
const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Tests in these directories load React Native, and run once per platform preset. */
const NATIVE_TEST_DIRECTORIES = ['app', 'components', 'hooks', 'services/device'].map(
  (directory) => `<rootDir>/test/${directory}/`,
);

function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.{ts,tsx}`),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    transform: {
      // The preset's options, plus the flag with which Metro turns on React Compiler.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first route test of a worker compiles React Native and every route.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES,
      transformIgnorePatterns,
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
