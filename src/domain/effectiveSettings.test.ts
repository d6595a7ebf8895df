import { getEffectiveSettings } from './effectiveSettings';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { getEnabledGestures, parseBindings } from './triggerBindings';

const settings: Settings = { ...DEFAULT_SETTINGS, countdownSec: 8, captureMode: 'video' };
const bindings = parseBindings({ blink: { action: 'toggleVideo' }, nod: { enabled: true } });

test('Premium uses the stored values', () => {
  expect(getEffectiveSettings(settings, bindings, true)).toEqual({ ...settings, bindings });
});

describe('free limits', () => {
  const effective = getEffectiveSettings(settings, bindings, false);

  test('only blink and open palm are enabled', () => {
    expect(getEnabledGestures(effective.bindings)).toEqual(['blink', 'openPalm']);
  });

  test('both take a photo', () => {
    expect(getEnabledGestures(effective.bindings, ['photo'])).toEqual(['blink', 'openPalm']);
  });

  test('the countdown is 3 s', () => {
    expect(effective.countdownSec).toBe(3);
  });

  test('the mode is Photo', () => {
    expect(effective.captureMode).toBe('photo');
  });

  test('a free gesture can be switched off', () => {
    const withoutBlink = getEffectiveSettings(
      settings,
      parseBindings({ blink: { enabled: false } }),
      false,
    );

    expect(getEnabledGestures(withoutBlink.bindings)).toEqual(['openPalm']);
  });
});
