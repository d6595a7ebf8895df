import { GESTURES } from './gestures';
import {
  getEnabledGestures,
  getVideoStopGestures,
  parseBindings,
  serializeBindings,
} from './triggerBindings';

test('enables only blink and open palm by default, both for a photo', () => {
  expect(parseBindings(undefined).filter((binding) => binding.enabled)).toEqual([
    { gesture: 'blink', enabled: true, action: 'photo', premium: false },
    { gesture: 'openPalm', enabled: true, action: 'photo', premium: false },
  ]);
});

test('has exactly one binding per gesture, whatever is stored', () => {
  expect(
    parseBindings({ wave: { enabled: true }, nod: 4 }).map((binding) => binding.gesture),
  ).toEqual(GESTURES);
});

test('an invalid action falls back alone', () => {
  expect(parseBindings({ clap: { enabled: true, action: 'zoom' } })).toContainEqual({
    gesture: 'clap',
    enabled: true,
    action: 'stopVideo',
    premium: true,
  });
});

test('stored data cannot make a premium gesture free', () => {
  expect(parseBindings({ nod: { premium: false } })).toContainEqual(
    expect.objectContaining({ gesture: 'nod', premium: true }),
  );
});

test('several gestures can share an action', () => {
  const bindings = parseBindings({ nod: { enabled: true, action: 'photo' } });

  expect(getEnabledGestures(bindings, ['photo'])).toEqual(['blink', 'openPalm', 'nod']);
});

test('both stopVideo and toggleVideo stop a video', () => {
  const bindings = parseBindings({
    blink: { action: 'stopVideo' },
    openPalm: { action: 'toggleVideo' },
  });

  expect(getVideoStopGestures(bindings)).toEqual(['blink', 'openPalm']);
});

test('serialized bindings parse back unchanged', () => {
  const bindings = parseBindings({
    blink: { enabled: false },
    whistle: { enabled: true, action: 'startVideo' },
  });

  expect(parseBindings(serializeBindings(bindings))).toEqual(bindings);
});
