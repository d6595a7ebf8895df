import type { Seed } from '../../test/fakes/seedServices';
import { defineScenario } from './defineScenario';
import type { PhoneDriver } from './PhoneDriver';

const VIDEO_START_BINDINGS: Seed['bindings'] = {
  thumbsUp: { enabled: true, action: 'startVideo' },
};
const PREMIUM: Seed = {
  plan: 'yearly',
  settings: { countdownSec: 8, mirrorPhotosOn: true },
  bindings: { ...VIDEO_START_BINDINGS, nod: { enabled: true }, clap: { enabled: true } },
};

async function openSettings(phone: PhoneDriver, seed: Seed = {}): Promise<void> {
  await phone.launchApp(seed);
  await phone.openTab('Settings');
}

async function scrollToSwitch(phone: PhoneDriver, name: string): Promise<void> {
  await phone.page
    .getByRole('switch', { name })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await phone.advanceTimers(300);
}

async function openLapsedSettings(phone: PhoneDriver): Promise<void> {
  await openSettings(phone, PREMIUM);
  await phone.page.evaluate(() => window.preview.services.subscriptionStore.revokeSubscription());
  await phone.advanceTimers(400);
}

const PLAN_STATES: Record<string, (phone: PhoneDriver) => Promise<void>> = {
  free: (phone) => openSettings(phone),
  premium: (phone) => openSettings(phone, PREMIUM),
  lapsed: openLapsedSettings,
};

for (const [name, arrange] of Object.entries(PLAN_STATES)) {
  defineScenario(`settings-${name}`, arrange);
  defineScenario(`settings-${name}-scrolled`, async (phone) => {
    await arrange(phone);
    await scrollToSwitch(phone, 'Countdown sounds');
  });
}

defineScenario('settings-low-sensitivity', (phone) =>
  openSettings(phone, { settings: { sensitivity: 1 } }),
);

defineScenario('settings-microphone-denied', async (phone) => {
  await openSettings(phone, { ...PREMIUM, permissions: { microphone: 'denied' } });
  await phone.pressControl('Whistle', 'switch');
});

defineScenario('settings-restore-result', async (phone) => {
  await openSettings(phone);
  await phone.pressControl('Restore purchases');
});

defineScenario('settings-write-error', async (phone) => {
  await openSettings(phone);
  await phone.page.evaluate(() => {
    const { connection } = window.preview.services.database;
    connection.runAsync = () => Promise.reject(new Error('SQLITE_FULL'));
  });
  await phone.pressControl('Blink', 'switch');
});

defineScenario('settings-privacy', async (phone) => {
  await openSettings(phone);
  await phone.pressControl('Privacy', 'link');
});

async function openTriggerMap(phone: PhoneDriver, seed: Seed): Promise<void> {
  await openSettings(phone, seed);
  await phone.pressControl('Trigger map');
}

defineScenario('trigger-map', (phone) => openTriggerMap(phone, PREMIUM));

defineScenario('trigger-map-no-stop', (phone) =>
  openTriggerMap(phone, { ...PREMIUM, bindings: VIDEO_START_BINDINGS }),
);

defineScenario('trigger-map-picker', async (phone) => {
  await openTriggerMap(phone, PREMIUM);
  await phone.pressControl('Thumbs up, Start video');
});
