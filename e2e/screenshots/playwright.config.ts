import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  globalTeardown: require.resolve('./contact-sheets'),
  fullyParallel: true,
});
