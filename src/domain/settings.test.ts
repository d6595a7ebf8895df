import fc from 'fast-check';
import { DEFAULT_SETTINGS, isSpokenGuidanceOn, parseSettings } from './settings';

test.each([undefined, null, 'text', 7, []])('uses the defaults for the document %p', (stored) => {
  expect(parseSettings(stored)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['sensitivity', 0],
  ['sensitivity', 6],
  ['sensitivity', 2.5],
  ['countdownSec', 11],
  ['hapticsOn', 'no'],
  ['captureMode', 'panorama'],
  ['burstCount', 2],
])('an invalid %s of %p falls back alone', (name, value) => {
  expect(parseSettings({ [name]: value, gridOn: true })).toEqual({
    ...DEFAULT_SETTINGS,
    gridOn: true,
  });
});

test('any stored JSON parses to settings that are themselves valid', () => {
  const storedArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(DEFAULT_SETTINGS)),
    fc.jsonValue(),
  );

  fc.assert(
    fc.property(storedArbitrary, (stored) => {
      const settings = parseSettings(stored);
      expect(parseSettings(JSON.parse(JSON.stringify(settings)))).toEqual(settings);
    }),
    { seed: 1 },
  );
});

test.each([
  [null, false, false],
  [null, true, true],
  [false, true, false],
  [true, false, true],
])(
  'spoken guidance stored as %p with screen reader %p is %p',
  (spokenGuidanceOn, hasScreenReader, expected) => {
    expect(isSpokenGuidanceOn({ ...DEFAULT_SETTINGS, spokenGuidanceOn }, hasScreenReader)).toBe(
      expected,
    );
  },
);
