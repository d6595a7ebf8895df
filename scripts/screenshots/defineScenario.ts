import path from 'node:path';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { PREVIEW_URL } from '../../dev/playwrightConfig';
import { PhoneDriver, START_TIME, type Device } from './PhoneDriver';

/** Images decode in real time, while the page's clock is paused. */
const IMAGE_DECODE_DELAY_MS = 250;

const test = baseTest.extend<object, { device: Device; phonePage: Page }>({
  device: [
    { width: 393, height: 852, fontScale: 1 },
    { scope: 'worker', option: true },
  ],
  // Scenarios share one page, because loading the bundle takes longer than a scenario.
  phonePage: [
    async ({ browser, device: { fontScale, ...viewport } }, provideFixture) => {
      const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
      page.setDefaultTimeout(30_000);
      await page.clock.install({ time: 0 });
      await page.goto(`${PREVIEW_URL}/?phone&fontScale=${fontScale}`, { timeout: 0 });
      await page.waitForFunction(() => 'resetPreview' in window);
      await page.clock.pauseAt(START_TIME);
      await provideFixture(page);
    },
    { scope: 'worker' },
  ],
});

/**
 * Declares one screenshot. `arrange` receives a new, empty phone on which the app is not running
 * yet, and brings it into the state to capture. A console error fails the scenario.
 */
export function defineScenario(
  name: string,
  arrange: (phone: PhoneDriver) => Promise<void>,
  { hasLandscape = false } = {},
): void {
  test(name, { tag: hasLandscape ? '@landscape' : [] }, async ({ phonePage, device }, testInfo) => {
    const errors: string[] = [];
    await phonePage.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
    phonePage.on('pageerror', (error) => errors.push(error.message));
    phonePage.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    const phone = new PhoneDriver(phonePage);
    await phone.resetPhone(device);
    await arrange(phone);
    await phonePage.waitForTimeout(IMAGE_DECODE_DELAY_MS);

    const directory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.project.outputDir;
    await phonePage.screenshot({
      path: path.join(directory, testInfo.project.name, `${name}.png`),
    });
    expect(errors).toEqual([]);
  });
}
