function project(platform) {
  // Watch plugins are not a project's option.
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/src/test-utils/setup/environment.js',
    globalSetup: '<rootDir>/src/test-utils/setup/buildStandIn.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/src/test-utils/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/test-utils/setup/eachTest.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Real encryption: the library's own browser version, on Node's WebCrypto.
      '^\\./ExpoCryptoAES$': '<rootDir>/src/test-utils/native/aes.ts',
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 30_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/*.web.*', '!**/{__tests__,test-utils}/**'],
  coverageReporters: ['text-summary'],
  // Screens and components are mostly tested in the browser, which this does not count.
  coverageThreshold: {
    './src/application/': { lines: 85 },
    './src/db/': { lines: 90 },
    './src/device/': { lines: 95 },
    './src/domain/': { lines: 90 },
    './src/sync/': { lines: 85 },
    './src/validation/': { lines: 95 },
  },
};
