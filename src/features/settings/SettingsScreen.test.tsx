import { act, fireEvent, screen } from '@testing-library/react-native';
import { adjustControl, emitTouchGesture } from '../../../test/support/emitGestures';
import { advanceTimers, pressControl } from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/renderSettings';
import { failNextCall } from '../../../test/support/storageServices';
import { readDocument } from '../../database/documentRepository';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

describe('switches', () => {
  test.each([
    ['Countdown sounds', { countdownSoundsOn: false }],
    ['Spoken guidance', { spokenGuidanceOn: true }],
    ['Haptics', { hapticsOn: false }],
    ['Mirror photos', { mirrorPhotosOn: true }],
    ['Wait for open eyes', { waitForOpenEyesOn: false }],
  ])('%s stores %j', async (name, expectedSettings) => {
    const { database } = await renderSettings();

    await pressControl(name, 'switch');

    expect(await readDocument(database.connection, 'settings')).toMatchObject(expectedSettings);
  });

  test('a free user can turn blink off', async () => {
    await renderSettings();

    await pressControl('Blink', 'switch');

    expect(getSwitch('Blink')).not.toBeChecked();
  });

  test('a failed write is reported', async () => {
    const { database } = await renderSettings();
    failNextCall(database.connection, 'runAsync');

    await pressControl('Haptics', 'switch');

    expect(screen.getByText('Couldn’t save your settings')).toBeOnTheScreen();
  });
});

describe('sensitivity', () => {
  test('snaps to the stop nearest to a drag', async () => {
    const { database } = await renderSettings();
    fireEvent(screen.getByLabelText('Sensitivity'), 'layout', {
      nativeEvent: { layout: { width: 328 } },
    });
    await advanceTimers(0);

    await emitTouchGesture('Sensitivity drag', { x: 250 });

    expect(await readDocument(database.connection, 'settings')).toMatchObject({ sensitivity: 4 });
  });

  test('warns about ordinary blinks below 3', async () => {
    await renderSettings();
    expect(screen.queryByText(/ordinary blink/)).toBeNull();

    await adjustControl('Sensitivity', 'decrement');

    expect(screen.getByText(/ordinary blink can take a photo/)).toBeOnTheScreen();
  });
});

test.each([
  ['Sensitivity', 'increment', { sensitivity: 5 }],
  ['Countdown length', 'increment', { countdownSec: 10 }],
  ['Countdown length', 'decrement', { countdownSec: 1 }],
] as const)('%s does not %s past %j', async (label, actionName, settings) => {
  const { database } = await renderSettings({ plan: 'yearly', settings });

  await adjustControl(label, actionName);

  expect(await readDocument(database.connection, 'settings')).toMatchObject(settings);
});

test.each(['Trigger map', 'Countdown length, 3 seconds'])(
  'the locked row "%s" opens Upgrade',
  async (title) => {
    await renderSettings();

    await pressControl(`${title}, Requires Premium`);

    expect(screen.getByText(/^Buy for/)).toBeOnTheScreen();
  },
);

describe('microphone permission', () => {
  const renderUnprompted = () =>
    renderSettings({ plan: 'yearly', permissions: { microphone: 'undetermined' } });

  test('is not requested for a visual trigger', async () => {
    const { permissions } = await renderUnprompted();

    await pressControl('Nod', 'switch');

    expect(permissions.promptedNames).toEqual([]);
  });

  test('is requested when a sound trigger is first enabled', async () => {
    const { permissions } = await renderUnprompted();

    await pressControl('Clap', 'switch');

    expect(permissions.promptedNames).toEqual(['microphone']);
    expect(getSwitch('Clap')).toBeChecked();
  });
});

describe('subscription', () => {
  test.each([
    ['appStore', 'Yearly · active until Jan 9, 2028'],
    ['googlePlay', 'Yearly · active'],
  ] as const)('on %s reads "%s"', async (vendor, expectedText) => {
    const { subscriptionStore } = await renderSettings();
    subscriptionStore.vendor = vendor;

    await act(async () => subscriptionStore.grantSubscription('yearly'));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when Premium has ended', async () => {
    const { subscriptionStore } = await renderSettings({ plan: 'yearly' });

    await act(async () => subscriptionStore.revokeSubscription());

    expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderSettings();

    await pressControl('Restore purchases');

    expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
  });

  test('opens the store’s page for the current plan', async () => {
    const { subscriptionStore } = await renderSettings({ plan: 'weekly' });

    await pressControl('Manage subscription');

    expect(subscriptionStore.managedProductIds).toEqual(['plus.weekly']);
  });

  test.each(['Restore purchases', 'Manage subscription'])(
    '%s reports an unreachable store',
    async (label) => {
      const { subscriptionStore } = await renderSettings();
      subscriptionStore.outcome = 'unreachable';

      await pressControl(label);

      expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
    },
  );
});

describe('trigger map', () => {
  async function bindBlink(actionLabel: string) {
    const services = await renderSettings({ plan: 'yearly' });
    await pressControl('Trigger map');
    await pressControl('Blink, Take photo');
    await pressControl(actionLabel, 'radio');
    return services;
  }

  test('stores an action that other gestures also have', async () => {
    const { database } = await bindBlink('Stop video');

    expect(await readDocument(database.connection, 'bindings')).toMatchObject({
      blink: { action: 'stopVideo' },
      clap: { action: 'stopVideo' },
    });
  });

  test('says when a gesture starts video and none stops it', async () => {
    await bindBlink('Start video');

    expect(screen.getByText('No trigger stops video')).toBeOnTheScreen();
  });

  test('counts a toggle as a stop gesture', async () => {
    await bindBlink('Toggle video');

    expect(screen.queryByText('No trigger stops video')).toBeNull();
  });

  test('resets the actions', async () => {
    await bindBlink('Start video');

    await pressControl('Reset to defaults');

    expect(screen.getByLabelText('Blink, Take photo')).toBeOnTheScreen();
  });

  test('closes when Premium ends', async () => {
    const { subscriptionStore } = await bindBlink('Start video');

    await act(async () => subscriptionStore.revokeSubscription());

    expect(screen.getByLabelText('Trigger map, Requires Premium')).toBeOnTheScreen();
  });
});

test('the Privacy page mentions device backups', async () => {
  await renderSettings();

  await pressControl('Privacy', 'link');

  expect(screen.getByText(/device backup and iCloud Photos/)).toBeOnTheScreen();
});
