import path from 'node:path';
import { expect, test, type FrameLocator, type Page } from '@playwright/test';
import { disableFastRefresh } from '../../dev/playwrightConfig';

const DATASET_DIRECTORY = process.env.DATASET_DIRECTORY ?? '';
const NO_DATASETS_REASON = 'DATASET_DIRECTORY is not set';

let phone: FrameLocator;

async function pressControl(
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await phone.getByRole(role, { name, exact: true }).click();
}

async function waitForCapture() {
  await expect(phone.getByText(/^Countdown/)).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Open latest shot' })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await disableFastRefresh(page);
  await page.goto('/');
  phone = page.frameLocator('iframe');
  await pressControl('Skip');
  await pressControl('Continue');
  // The brackets appear once the models have loaded and found the demo scene's face.
  await expect(phone.getByTestId('brackets')).toBeVisible();
});

for (const [buttonName, trigger] of [
  ['Close eyes', 'blink'],
  ['Raise hand', 'openPalm'],
]) {
  test(`the demo scene's ${trigger} goes through the models to a Gallery tile`, async ({
    page,
  }) => {
    await page.getByRole('button', { name: buttonName }).click();

    await waitForCapture();
    await pressControl('Gallery', 'tab');

    await expect(phone.getByTestId(`${trigger}-badge`)).toBeVisible();
  });
}

test('a recorded blink goes through the models to a Gallery tile', async ({ page }) => {
  test.skip(DATASET_DIRECTORY === '', NO_DATASETS_REASON);
  const clipPath = path.join(DATASET_DIRECTORY, 'blink-range/1m-liveportrait-d13.mp4');

  await page.getByLabel('Photo or video').setInputFiles(clipPath);
  await waitForCapture();
  // The clip loops, and would start another countdown.
  await page.getByRole('button', { name: 'Use demo scene' }).click();
  await pressControl('Gallery', 'tab');

  await expect(phone.getByTestId('blink-badge').first()).toBeVisible();
});

test('after a purchase, a thumbs up and a clap record a video that plays', async ({ page }) => {
  await pressControl('Video, Requires Premium', 'radio');
  await pressControl(/^Buy for/);
  await pressControl('Settings', 'tab');
  await pressControl('Clap', 'switch');
  await pressControl('Camera', 'tab');
  await pressControl('Video', 'radio');
  await pressControl('Use thumbs up');

  await page.getByRole('button', { name: 'Thumbs up' }).click();
  await expect(phone.getByText(/^Recording 00:0[2-9]/)).toBeVisible();
  if (DATASET_DIRECTORY === '') await page.getByRole('button', { name: 'Clap' }).click();
  else
    await page
      .getByLabel('Sound file')
      .setInputFiles(path.join(DATASET_DIRECTORY, 'sounds/clap-body-percussion-01.wav'));
  await pressControl('Open latest shot');

  await expect
    .poll(() => phone.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(1);
});
