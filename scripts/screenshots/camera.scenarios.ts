import { GESTURES } from '../../src/domain/gestures';
import type { Seed } from '../../test/fakes/seedServices';
import { defineScenario } from './defineScenario';
import type { PhoneDriver } from './PhoneDriver';

const ALL_TRIGGERS = Object.fromEntries(GESTURES.map((gesture) => [gesture, { enabled: true }]));
const PALM_VIDEO: Seed = {
  plan: 'yearly',
  settings: { captureMode: 'video' },
  bindings: { openPalm: { action: 'toggleVideo' } },
};
const SCREEN_LIGHT: Seed = { settings: { screenLightOn: true } };

type Step = (phone: PhoneDriver) => Promise<void>;

/** Launches the app with `seed`, then runs `steps`. */
function defineCameraScenario(name: string, seed: Seed, ...steps: Step[]): void {
  defineScenario(
    `camera-${name}`,
    async (phone) => {
      await phone.launchApp(seed);
      for (const step of steps) await step(phone);
    },
    { hasLandscape: true },
  );
}

const advanceTimers =
  (durationMs: number): Step =>
  (phone) =>
    phone.advanceTimers(durationMs);
const pressButton =
  (name: string | RegExp): Step =>
  (phone) =>
    phone.pressControl(name);
const runInPage =
  (script: () => void): Step =>
  (phone) =>
    phone.page.evaluate(script);

const startCountdown: Step = async (phone) => {
  await phone.showPose('eyes-closed', 700);
  await phone.showPose('neutral', 500);
};

const showHint =
  (changes: Parameters<PhoneDriver['changeScene']>[0]): Step =>
  async (phone) => {
    await phone.changeScene(changes);
    await phone.advanceTimers(2100);
  };

const fillStorage = runInPage(() => {
  window.preview.services.fileStorage.freeSpaceBytes = 0;
});

defineCameraScenario('armed', {});
defineCameraScenario('detecting-blink', { settings: { sensitivity: 5 } }, (phone) =>
  phone.showPose('eyes-closed', 700),
);
defineCameraScenario('detecting-palm', { settings: { sensitivity: 5 } }, (phone) =>
  phone.showPose('open-palm', 600),
);
defineCameraScenario('countdown', {}, startCountdown);
defineCameraScenario(
  'countdown-10',
  { plan: 'yearly', settings: { countdownSec: 10 } },
  startCountdown,
);
defineCameraScenario('review', {}, pressButton('Take photo'), advanceTimers(500));
defineCameraScenario('waiting-for-eyes', { settings: { burstCount: 3 } }, startCountdown, (phone) =>
  phone.showPose('eyes-closed', 3100),
);

defineCameraScenario(
  'burst-picker-grid',
  { plan: 'yearly', settings: { burstCount: 3, gridOn: true }, bindings: ALL_TRIGGERS },
  pressButton(/Shots per trigger/),
);
defineCameraScenario(
  'burst-new-pose',
  { settings: { burstCount: 3 } },
  startCountdown,
  advanceTimers(3400),
);
defineCameraScenario(
  'burst-review',
  { settings: { burstCount: 3 } },
  startCountdown,
  advanceTimers(8000),
);

defineCameraScenario('screen-light', SCREEN_LIGHT);
defineCameraScenario('screen-light-countdown', SCREEN_LIGHT, startCountdown);
defineCameraScenario(
  'screen-light-review',
  SCREEN_LIGHT,
  pressButton('Take photo'),
  advanceTimers(500),
);
defineCameraScenario('screen-light-hint', SCREEN_LIGHT, showHint({ subjectScale: 0.2 }));

defineCameraScenario('hint-no-subject', {}, showHint({ subjectScale: 0 }));
defineCameraScenario('hint-too-far', {}, showHint({ subjectScale: 0.2 }));
defineCameraScenario('hint-too-dark', {}, showHint({ lightLevel: 0.2 }));

defineCameraScenario('video-armed', { ...PALM_VIDEO, bindings: { thumbsUp: { enabled: true } } });
defineCameraScenario('video-no-trigger', { ...PALM_VIDEO, bindings: {} });
defineCameraScenario('video-no-microphone', {
  ...PALM_VIDEO,
  permissions: { microphone: 'undetermined' },
});
defineCameraScenario('recording', PALM_VIDEO, pressButton('Start recording'), advanceTimers(3000));
defineCameraScenario(
  'recording-long-name',
  { ...PALM_VIDEO, bindings: { headShake: { enabled: true } } },
  pressButton('Start recording'),
);
defineCameraScenario(
  'recording-silent',
  { ...PALM_VIDEO, permissions: { microphone: 'denied' } },
  pressButton('Start recording'),
);
defineCameraScenario(
  'recording-storage-limit',
  PALM_VIDEO,
  pressButton('Start recording'),
  advanceTimers(1000),
  runInPage(() => {
    window.preview.services.fileStorage.freeSpaceBytes = 190_000_000;
  }),
  advanceTimers(5500),
);
defineCameraScenario(
  'recording-storage-full',
  PALM_VIDEO,
  fillStorage,
  pressButton('Start recording'),
);

defineCameraScenario(
  'library-denied',
  { permissions: { libraryAdd: 'denied' } },
  pressButton('Take photo'),
  advanceTimers(2600),
);
defineCameraScenario(
  'storage-full',
  {},
  fillStorage,
  pressButton('Take photo'),
  advanceTimers(2600),
);
defineCameraScenario(
  'save-error',
  {},
  runInPage(() => {
    window.preview.services.fileStorage.moveFile = () => Promise.reject(new Error('ENOSPC'));
  }),
  pressButton('Take photo'),
  advanceTimers(400),
);
defineCameraScenario(
  'detection-unavailable',
  {},
  runInPage(() => {
    window.preview.services.camera.detectionErrorMessage = 'faceDetector failed to load';
  }),
  advanceTimers(900),
);
defineCameraScenario('microphone-denied', {
  plan: 'yearly',
  bindings: ALL_TRIGGERS,
  permissions: { microphone: 'denied' },
});
defineCameraScenario(
  'microphone-stalled',
  { plan: 'yearly', bindings: ALL_TRIGGERS },
  runInPage(() => {
    const { microphone } = window.preview.services;
    microphone.start = () => Promise.reject(new Error('Input is unavailable'));
    void microphone.stop();
  }),
  advanceTimers(2400),
);
defineCameraScenario('no-trigger', {
  bindings: { blink: { enabled: false }, openPalm: { enabled: false } },
});

defineCameraScenario('permission-denied', { permissions: { camera: 'denied' } });
defineCameraScenario('permission-required', { permissions: { camera: 'undetermined' } });
for (const status of ['missing', 'failed', 'interrupted'] as const) {
  defineCameraScenario(
    status,
    {},
    ({ page }) =>
      page.evaluate(
        (value) => window.preview.services.camera.previewProps?.onStatusChange(value),
        status,
      ),
    advanceTimers(300),
  );
}
defineCameraScenario(
  'paused',
  {},
  showHint({ subjectScale: 0 }),
  ({ page }) => page.clock.fastForward('03:00'),
  advanceTimers(300),
);

defineScenario('camera-rotation-lock', async (phone) => {
  await phone.page.evaluate(() => window.preview.services.deviceRotation.setState(270));
  await phone.launchApp();
  await startCountdown(phone);
});
