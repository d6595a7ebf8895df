import path from 'node:path';
import type { Page, PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const PREVIEW_URL = 'http://localhost:8081';

/** What the end-to-end tests and the screenshots share: the dev server and the system's Chromium. */
export const previewConfig: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  reporter: 'list',
  workers: 1,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: {
      executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium')),
      // Without a GPU, partial rasterization blends some translucent areas twice.
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-partial-raster'],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: PROJECT_DIRECTORY,
    // The server answers once it has built the bundle, which takes minutes with an empty cache.
    url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
    timeout: 600_000,
    reuseExistingServer: true,
  },
};

/** Keeps an edit to the source from reloading `page` during a run. */
export async function disableFastRefresh(page: Page): Promise<void> {
  await page.routeWebSocket('**/hot', () => {});
}
