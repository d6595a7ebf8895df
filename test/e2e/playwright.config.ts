import { defineConfig } from '@playwright/test';
import { previewConfig } from '../../dev/playwrightConfig';

// The models run in WebAssembly, and the first test also waits for the worker's bundle.
export default defineConfig(previewConfig, {
  testMatch: '*.e2e.ts',
  timeout: 300_000,
  expect: { timeout: 120_000 },
  use: { viewport: { width: 1400, height: 900 } },
});
