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
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // Each test file loads the whole app, and a worker keeps some of that memory.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/domain'] },
    { displayName: 'plugins', roots: ['<rootDir>/plugins'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
