import { createHand } from '../../../test/fakes/observations';
import { getHandObservations, searchHands, updateHandTracks } from './handTracker';
import { createSquare } from './region';

const CROP_BOX = { x: 0.05, y: 0.04, width: 0.13, height: 0.1 };
const PALM_ANCHOR_COUNT = 2016;

/** The detector finds one palm, and the landmark model sees `pose`, or no hand for null. */
function createAnalysis(timestampMs, pose, fingerDirectionY = -1) {
  const landmarks = createHand(pose ?? 'fist', { box: CROP_BOX }).landmarks.flatMap(Object.values);
  const handOutputs = [landmarks, [pose ? 1 : 0], [1]].map(
    (values) => Float32Array.from(values).buffer,
  );
  const regressors = new Float32Array(PALM_ANCHOR_COUNT * 18);
  regressors.set([0, 0, 20, 20, 0, 0, 0, 0, 0, fingerDirectionY]);
  const logits = new Float32Array(PALM_ANCHOR_COUNT).fill(-9, 1);
  return {
    timestampMs,
    frameSize: { width: 960, height: 1280 },
    image: { crop: () => new Uint8Array() },
    createTrackId: () => timestampMs,
    models: {
      palmDetector: { runSync: () => [regressors.buffer, logits.buffer] },
      handLandmarks: { runSync: jest.fn(() => handOutputs) },
    },
  };
}

function createTracks(poses) {
  const tracks = [];
  poses.forEach((pose, index) =>
    searchHands(createAnalysis(index, pose), tracks, createSquare({ x: 200 * index, y: 200 }, 192)),
  );
  return tracks;
}

function countMeasurements(tracks, timestampMs) {
  const analysis = createAnalysis(timestampMs, 'fist');
  updateHandTracks(analysis, tracks);
  return analysis.models.handLandmarks.runSync.mock.calls.length;
}

test('measures a gesturing hand on the next frame', () => {
  expect(countMeasurements(createTracks(['openPalm']), 67)).toBe(1);
});

test('does not measure a resting hand on the next frame', () => {
  expect(countMeasurements(createTracks(['fist']), 67)).toBe(0);
});

test('measures at most one resting hand per frame', () => {
  expect(countMeasurements(createTracks(['fist', 'fist', 'fist']), 900)).toBe(1);
});

test('does not measure a hand that hangs down', () => {
  const analysis = createAnalysis(0, 'openPalm', 1);

  searchHands(analysis, [], createSquare({ x: 200, y: 200 }, 192));

  expect(analysis.models.handLandmarks.runSync).not.toHaveBeenCalled();
});

test('resting hands do not use up the tracks', () => {
  const tracks = createTracks([...Array(10).fill('fist'), 'thumbsUp']);

  expect(tracks.map(({ trackId }) => trackId)).toEqual([0, 1, 2, 3, 4, 5, 10]);
});

test('a gesturing hand keeps its track through a missed frame', () => {
  const tracks = updateHandTracks(createAnalysis(67, null), createTracks(['openPalm']));

  expect(updateHandTracks(createAnalysis(133, 'openPalm'), tracks)).toMatchObject([
    { trackId: 0, observation: expect.anything() },
  ]);
});

test('keeps measuring a hand on every frame after its gesture is misread once', () => {
  const tracks = updateHandTracks(createAnalysis(67, 'fist'), createTracks(['openPalm']));

  expect(countMeasurements(tracks, 133)).toBe(1);
});

test('a hand that appears in two different crops has one track', () => {
  const tracks = createTracks(['openPalm']);
  tracks[0].region = { ...tracks[0].region, x: tracks[0].region.x + 20 };

  searchHands(createAnalysis(67, 'openPalm'), tracks, createSquare({ x: 0, y: 200 }, 192));

  expect(getHandObservations(tracks, 67)).toMatchObject([{ trackId: 0 }]);
});

test('never reports a gesture from an earlier frame', () => {
  expect(getHandObservations(createTracks(['openPalm']), 67)).toEqual([]);
});
