import { defineScenario } from './defineScenario';

for (const panelNumber of [1, 2, 3]) {
  defineScenario(`onboarding-${panelNumber}`, async (phone) => {
    await phone.launchApp({ settings: { onboardingDone: false } });
    for (let step = 1; step < panelNumber; step += 1) await phone.pressControl('Next');
    // The browser scrolls in real time.
    await phone.page.waitForTimeout(1000);
  });
}

defineScenario('launch-database-error', async (phone) => {
  await phone.page.evaluate(() => {
    window.preview.services.database.openError = new Error('SQLITE_CANTOPEN');
  });
  await phone.launchApp();
});

defineScenario('launch-render-error', async (phone) => {
  await phone.page.evaluate(() => {
    window.preview.services.camera.CameraPreview = () => {
      throw new Error('CameraPreview failed to render');
    };
  });
  // React logs the error that this scenario causes.
  await phone.page.removeAllListeners('console', { behavior: 'ignoreErrors' });
  await phone.launchApp();
});
