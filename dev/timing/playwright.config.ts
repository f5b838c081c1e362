import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  globalSetup: './globalSetup.ts',
  workers: 1,
  timeout: 600_000,
  outputDir: '../../test-results',
  projects: [{ name: 'timing', testMatch: '*.timing.ts' }],
});
