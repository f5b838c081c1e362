function createAppProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/domain'],
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/moduleMocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // FlashList ships untranspiled modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/domain'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
