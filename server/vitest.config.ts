import { defineConfig } from 'vitest/config';

// Each project gets a database of its own. Its test files share it, and keep apart by creating
// their own organisations.
const sharedOptions = {
  globalSetup: ['test/globalSetup.ts'],
  isolate: false,
  testTimeout: 30_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

// These tests observe or disturb their whole database, so their files run one after another. One
// hook sends over a thousand requests.
const serialOptions = {
  ...sharedOptions,
  fileParallelism: false,
  testTimeout: 120_000,
  hookTimeout: 300_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...sharedOptions, name: 'modules', include: ['{src,bench}/**/*.test.ts'] } },
      {
        test: {
          ...serialOptions,
          name: 'operations',
          include: ['test/operations/*.test.ts'],
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          ...serialOptions,
          name: 'reliability',
          include: ['test/reliability/*.test.ts'],
          globalSetup: [...sharedOptions.globalSetup, 'test/reliability/buildServer.ts'],
          setupFiles: 'test/reliability/useSystemTime.ts',
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
