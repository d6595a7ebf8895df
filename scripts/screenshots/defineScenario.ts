import path from 'node:path';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { disableFastRefresh, PREVIEW_URL } from '../../dev/playwrightConfig';
import { PhoneDriver, STANDARD_PHONE, START_TIME, type Device } from './PhoneDriver';

/** Images decode in real time, while the page's clock is paused. */
const IMAGE_DECODE_DELAY_MS = 250;

const test = baseTest.extend<object, { device: Device; phonePage: Page }>({
  device: [STANDARD_PHONE, { scope: 'worker', option: true }],
  // Scenarios share one page, because loading the bundle takes longer than a scenario.
  phonePage: [
    async ({ browser, device: { width, height, fontScale } }, provideFixture) => {
      const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 2 });
      page.setDefaultTimeout(30_000);
      await disableFastRefresh(page);
      await page.clock.install({ time: 0 });
      await page.goto(`${PREVIEW_URL}/?phone&fontScale=${fontScale}`, { timeout: 0 });
      await page.waitForFunction(() => 'resetPreview' in window);
      await page.clock.pauseAt(START_TIME);
      await provideFixture(page);
    },
    { scope: 'worker' },
  ],
});

function createCornerMaskCss(radius: number): string {
  return `body::after {
    content: ''; position: fixed; inset: 0; z-index: 99999;
    border-radius: ${radius}px; box-shadow: 0 0 0 ${radius}px black;
  }`;
}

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

    const directory = String(process.env.SCREENSHOT_DIRECTORY ?? testInfo.project.outputDir);
    await phonePage.screenshot({
      path: path.join(directory, testInfo.project.name, `${name}.png`),
      style: createCornerMaskCss(device.cornerRadius),
    });
    expect(errors).toEqual([]);
  });
}
