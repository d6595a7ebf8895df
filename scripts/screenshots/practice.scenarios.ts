import type { Seed } from '../../test/fakes/seedServices';
import { defineScenario } from './defineScenario';
import type { PhoneDriver } from './PhoneDriver';

async function openPractice(phone: PhoneDriver, seed: Seed): Promise<void> {
  await phone.launchApp(seed);
  await phone.openTab('Settings');
  await phone.pressControl(/Practice gestures/);
  await phone.advanceTimers(400);
}

defineScenario('practice-free', (phone) => openPractice(phone, {}));

defineScenario('practice-recognized', async (phone) => {
  const enabled = { enabled: true };
  await openPractice(phone, {
    plan: 'yearly',
    bindings: { nod: enabled, headShake: enabled, thumbsUp: enabled, clap: enabled },
  });
  await phone.showPose('open-palm', 1000);
});

defineScenario('practice-camera-denied', (phone) =>
  openPractice(phone, { permissions: { camera: 'denied' } }),
);
