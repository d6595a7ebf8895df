import { suppressRepeats } from './detectFile';

test('suppresses the same gesture for 2 s after an event', () => {
  const events = [0, 1999, 2000].map((at) => ({ gesture: 'clap', at }));

  expect(suppressRepeats(events)).toMatchObject([{ at: 0 }, { at: 2000 }]);
});

test('keeps different gestures, in order of time', () => {
  const events = [
    { gesture: 'blink', at: 500 },
    { gesture: 'clap', at: 100 },
  ];

  expect(suppressRepeats(events)).toMatchObject([{ gesture: 'clap' }, { gesture: 'blink' }]);
});
