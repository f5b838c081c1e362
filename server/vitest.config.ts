import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    // Test files share one database, and keep apart by creating their own organisations.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
