import type { Shot } from '../../src/domain/shot';
import type { Seed } from '../../test/fakes/seedServices';
import { createShot } from '../../test/fakes/shots';
import { defineScenario } from './defineScenario';
import type { PhoneDriver } from './PhoneDriver';
import { seedGallery } from './seedGallery';

const SHOTS = [
  createShot(0),
  createShot(1, { trigger: 'openPalm' }),
  createShot(2, { trigger: 'thumbsUp', kind: 'video', countdownSec: 5 }),
  createShot(3, { trigger: 'manual', countdownSec: 0 }),
  createShot(4, { trigger: 'nod' }),
  createShot(5, { trigger: 'openPalm' }),
  createShot(20, { trigger: 'clap', kind: 'video', durationSec: 75 }),
  createShot(21, { trigger: 'whistle' }),
  createShot(22, { trigger: 'headShake', countdownSec: 10 }),
  createShot(23, { trigger: 'openPalm' }),
  createShot(24),
  createShot(25),
];

async function openGallery(phone: PhoneDriver, shots: Shot[], seed: Seed = {}): Promise<void> {
  await seedGallery(phone, shots);
  await phone.launchApp(seed);
  await phone.openTab('Gallery');
}

async function selectThreeShots(phone: PhoneDriver): Promise<void> {
  await openGallery(phone, SHOTS);
  await phone.pressControl('Select');
  for (const name of [/blink/, /thumbs up/, /nod/]) await phone.pressControl(name, 'checkbox');
}

function failQueries({ page }: PhoneDriver): Promise<void> {
  return page.evaluate(() => {
    const { connection } = window.preview.services.database;
    connection.getAllAsync = () => Promise.reject(new Error('SQLITE_IOERR'));
  });
}

function defineDetailScenario(name: string, arrange: (phone: PhoneDriver) => Promise<void>): void {
  defineScenario(`shot-detail-${name}`, arrange, { hasLandscape: true });
}

async function openOnlyShot(phone: PhoneDriver, shot: Shot, seed: Seed = {}): Promise<void> {
  await openGallery(phone, [shot], seed);
  await phone.pressControl(/^(Photo|Video),.*today/);
}

defineScenario('gallery-grid', (phone) => openGallery(phone, SHOTS));
defineScenario('gallery-empty', (phone) => openGallery(phone, []));
defineScenario('gallery-selection', selectThreeShots);

defineScenario('gallery-filtered', async (phone) => {
  await openGallery(phone, SHOTS);
  await phone.pressControl('Open palm', 'radio');
});

defineScenario('gallery-no-results', async (phone) => {
  await openGallery(phone, [createShot(0)]);
  await phone.pressControl('Nod', 'radio');
});

defineScenario('gallery-delete', async (phone) => {
  await selectThreeShots(phone);
  await phone.pressControl('Delete');
});

defineScenario('gallery-load-error', async (phone) => {
  await openGallery(phone, [createShot(0)]);
  await failQueries(phone);
  await phone.pressControl('Blink', 'radio');
});

defineDetailScenario('photo', async (phone) => {
  await openGallery(phone, SHOTS);
  await phone.pressControl(/^Photo, blink/);
});

defineDetailScenario('video', async (phone) => {
  await openOnlyShot(
    phone,
    createShot(0, { kind: 'video', trigger: 'headShake', countdownSec: 10 }),
  );
  await phone.pressControl('Playback position', 'slider');
});

defineDetailScenario('delete', async (phone) => {
  await openOnlyShot(phone, createShot(0));
  await phone.pressControl('Delete');
});

defineDetailScenario('unexported', (phone) =>
  openOnlyShot(phone, createShot(0, { trigger: 'openPalm', assetId: null }), {
    permissions: { libraryAdd: 'denied' },
  }),
);

defineDetailScenario('library-copy-kept', async (phone) => {
  await openOnlyShot(phone, createShot(0), { permissions: { libraryManage: 'denied' } });
  await phone.pressControl('Delete');
  await phone.pressControl('Delete photo');
});

defineDetailScenario('missing-file', async (phone) => {
  await openGallery(phone, [createShot(0)]);
  await phone.page.evaluate(() => window.preview.services.fileStorage.fileUrls.clear());
  await phone.pressControl(/^Photo, blink/);
});

defineDetailScenario('load-error', async (phone) => {
  await openGallery(phone, [createShot(0)]);
  await failQueries(phone);
  await phone.pressControl(/^Photo, blink/);
});
