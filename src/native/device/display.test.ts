import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { flushPromises } from '../../../test/mocks/mockUtilities';
import { createDisplay } from './display';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.4,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function maximizeBrightness(platform) {
  Platform.OS = platform;
  const lifecycle = createStore(() => 'active');
  const revertBrightness = createDisplay(lifecycle).maximizeBrightness();
  await flushPromises();
  return { lifecycle, revertBrightness };
}

async function getBrightnessHistory() {
  await flushPromises();
  return setBrightnessAsync.mock.calls.flat();
}

test("restores the user's brightness on iOS", async () => {
  const { revertBrightness } = await maximizeBrightness('ios');

  revertBrightness();

  expect(await getBrightnessHistory()).toEqual([1, 0.4]);
});

test('returns control of the brightness to the system on Android', async () => {
  const { revertBrightness } = await maximizeBrightness('android');

  revertBrightness();

  expect(await getBrightnessHistory()).toEqual([1]);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('suspends full brightness while the app is inactive', async () => {
  const { lifecycle } = await maximizeBrightness('ios');

  lifecycle.setState('inactive');
  await flushPromises();
  lifecycle.setState('active');

  expect(await getBrightnessHistory()).toEqual([1, 0.4, 1]);
});

test("does not end one caller's keep-awake when another caller's ends", () => {
  const display = createDisplay(createStore(() => 'active'));
  const revertFirst = display.keepAwake();
  display.keepAwake();

  revertFirst();

  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
