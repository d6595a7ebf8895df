import { screen } from '@testing-library/react-native';
import { readDocument } from '../../src/database/documentRepository';
import type { FakeServices } from '../fakes/createFakeServices';
import { openTab, pressControl } from '../support/renderApp';
import { renderSettings } from '../support/renderSettings';

let services: FakeServices;

beforeEach(async () => {
  services = await renderSettings();
  await pressControl('See Premium');
  await pressControl(/^Monthly/, 'radio');
  await pressControl('Buy for $4.99 a month');
});

test('buying the monthly plan stores an active entitlement', async () => {
  const entitlement = await readDocument(services.database.connection, 'entitlement');

  expect(entitlement).toMatchObject({ active: true, plan: 'monthly' });
});

test('the countdown stepper becomes usable', async () => {
  await pressControl('Increase');

  expect(screen.getByLabelText('Countdown length')).toHaveAccessibilityValue({ text: '4 seconds' });
});

test('Video mode becomes usable', async () => {
  await openTab('Camera');

  await pressControl('Video', 'radio');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});
