import type { StoreOutcome } from '../../test/fakes/subscriptionStore';
import { defineScenario } from './defineScenario';
import type { PhoneDriver } from './PhoneDriver';

function setStoreOutcome({ page }: PhoneDriver, outcome: StoreOutcome): Promise<void> {
  return page.evaluate((value) => {
    window.preview.services.subscriptionStore.outcome = value;
  }, outcome);
}

async function openUpgrade(phone: PhoneDriver, outcome: StoreOutcome): Promise<void> {
  await setStoreOutcome(phone, outcome);
  await phone.launchApp();
  await phone.openTab('Settings');
  await phone.pressControl('See Premium');
}

defineScenario('upgrade-plans', (phone) => openUpgrade(phone, 'purchased'));
defineScenario('upgrade-loading', (phone) => openUpgrade(phone, 'unresponsive'));
defineScenario('upgrade-unavailable', (phone) => openUpgrade(phone, 'unreachable'));

const PURCHASE_OUTCOMES = {
  purchasing: 'unresponsive',
  cancelled: 'cancelled',
  pending: 'pending',
  refused: 'refused',
} as const;

for (const [name, outcome] of Object.entries(PURCHASE_OUTCOMES)) {
  defineScenario(`upgrade-${name}`, async (phone) => {
    await openUpgrade(phone, 'purchased');
    await setStoreOutcome(phone, outcome);
    await phone.pressControl(/^Buy for/);
  });
}

defineScenario('upgrade-nothing-to-restore', async (phone) => {
  await openUpgrade(phone, 'purchased');
  await phone.pressControl('Restore purchases');
});
