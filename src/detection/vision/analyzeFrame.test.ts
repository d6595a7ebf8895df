import {
  analyzeRepeatedly,
  createEmptyFrame,
  createGroupFrame,
  createNeutralPoses,
} from '../../../scripts/benchmark/scenes';
import { observeModels } from '../../../scripts/benchmark/observeModels';
import { readDemoScene } from '../../../scripts/detect/readDemoScene';
import { getVisionRuntime } from '../../../scripts/detect/visionRuntime';
import { createRuntimeCopier } from '../../../test/support/createRuntimeCopier';
import { GESTURES } from '../../domain/gestures';
import { createGestureDetector } from '../gestures/createGestureDetector';
import { analyzeFrame } from './analyzeFrame';
import { createVisionContext } from './visionContext';

const OPTIONS = { isHandDetectionEnabled: true };

let skia;
let models;
let context;
let modelRuns;

beforeEach(async () => {
  ({ skia, models } = await getVisionRuntime());
  modelRuns = [];
  context = createVisionContext(
    skia,
    observeModels(models, ({ name }) => modelRuns.push(name)),
  );
});

function analyzeScene(name, frameCount) {
  return analyzeRepeatedly(context, readDemoScene(skia, name), frameCount);
}

function readDimScene(name) {
  const frame = readDemoScene(skia, name);
  const pixels = frame.pixels.map((value, index) => (index % 4 === 3 ? value : value / 3));
  return { ...frame, pixels };
}

function analyzeDimClosure(closedFrameCount) {
  const openFrame = readDimScene('neutral');
  return [
    ...analyzeRepeatedly(context, openFrame, 3),
    ...analyzeRepeatedly(context, readDimScene('eyes-closed'), closedFrameCount),
    ...analyzeRepeatedly(context, openFrame, 6),
  ];
}

/** Returns the last input of the face detector, after a uniform frame of each gray level. */
function captureFaceDetectorInput(grayLevels) {
  const runSync = jest.spyOn(context.models.faceDetector, 'runSync');
  grayLevels.forEach((level, index) => {
    const frame = { ...createEmptyFrame(), timestampMs: 67 * index };
    frame.pixels.fill(Uint8Array.of(level, level, level, 255));
    analyzeFrame(context, frame, { isHandDetectionEnabled: false });
  });
  const [[input]] = runSync.mock.lastCall;
  return new Uint8Array(input);
}

function detectGestures(observations) {
  const detector = createGestureDetector();
  return observations
    .flatMap(
      (observation) =>
        detector.process(observation, { enabledGestures: GESTURES, sensitivity: 3 }).events,
    )
    .map(({ gesture }) => gesture);
}

test('locates the face in the first frame', () => {
  const [{ faces }] = analyzeScene('neutral', 1);

  expect(faces).toMatchObject([
    {
      box: {
        x: expect.closeTo(0.25, 1),
        y: expect.closeTo(0.43, 1),
        width: expect.closeTo(0.23, 1),
      },
    },
  ]);
});

test('keeps one track id for a face', () => {
  const trackIds = analyzeScene('neutral', 6).flatMap(({ faces }) =>
    faces.map((face) => face.trackId),
  );

  expect(trackIds).toEqual(Array(6).fill(1));
});

test('a person at rest fires nothing', () => {
  expect(detectGestures(analyzeScene('neutral', 15))).toEqual([]);
});

test('closing and reopening the eyes fires a blink', () => {
  const observations = [
    ...analyzeScene('neutral', 3),
    ...analyzeScene('eyes-closed', 10),
    ...analyzeScene('neutral', 2),
  ];

  expect(detectGestures(observations)).toEqual(['blink']);
});

test('a raised hand fires an open palm', () => {
  expect(detectGestures(analyzeScene('open-palm', 12))).toEqual(['openPalm']);
});

test('finds the palm in a dim frame', () => {
  const observations = analyzeRepeatedly(context, readDimScene('open-palm'), 12);

  expect(detectGestures(observations)).toEqual(['openPalm']);
});

test('a one-second blink in dim frames fires', () => {
  expect(detectGestures(analyzeDimClosure(15))).toEqual(['blink']);
});

test('a natural blink in dim frames fires nothing', () => {
  expect(detectGestures(analyzeDimClosure(5))).toEqual([]);
});

test('averages consecutive dim frames', () => {
  const [red] = captureFaceDetectorInput([40, 0]);

  expect(red).toBeGreaterThan(0);
});

test('does not average normally lit frames', () => {
  const [red] = captureFaceDetectorInput([200, 120]);

  expect(red).toBe(120);
});

test('finds six faces and the palm of one of them', () => {
  const frame = createGroupFrame(skia, [...createNeutralPoses(5), 'open-palm']);

  const observations = analyzeRepeatedly(context, frame, 24);

  expect(observations.at(-1).faces).toHaveLength(6);
  expect(detectGestures(observations)).toEqual(['openPalm']);
});

test('measures the eyes of nine faces in turn, six per frame', () => {
  const frame = createGroupFrame(skia, createNeutralPoses(9));

  const measuredIds = Array.from({ length: 12 }, (_, index) =>
    analyzeFrame(context, { ...frame, timestampMs: 100 * index }, { isHandDetectionEnabled: false })
      .faces.filter((face) => face.eyeOpenProbabilities)
      .map((face) => face.trackId),
  );

  expect(measuredIds.at(-1)).toHaveLength(6);
  expect(new Set(measuredIds.slice(-2).flat()).size).toBe(9);
});

test('reports nobody once the person has left', () => {
  analyzeScene('open-palm', 4);

  expect(analyzeRepeatedly(context, createEmptyFrame(), 1)).toMatchObject([
    { faces: [], hands: [] },
  ]);
});

test('runs at most one detector per frame', () => {
  analyzeScene('open-palm', 6);

  expect(modelRuns.filter((name) => name.endsWith('Detector'))).toHaveLength(6);
});

test('runs no hand model while hand detection is disabled', () => {
  const frame = readDemoScene(skia, 'open-palm');

  for (const timestampMs of [0, 100, 200]) {
    analyzeFrame(context, { ...frame, timestampMs }, { isHandDetectionEnabled: false });
  }

  expect(new Set(modelRuns)).toEqual(new Set(['faceDetector', 'faceLandmarks', 'eyeLandmarks']));
});

test.each([
  ['a gap in time', { timestampMs: 5000 }],
  ['a backward timestamp', { timestampMs: -1 }],
  ['a change of frame size', { timestampMs: 100, height: 1100 }],
])('starts new tracks after %s', (_, overrides) => {
  const frame = readDemoScene(skia, 'neutral');
  analyzeFrame(context, frame, OPTIONS);

  expect(analyzeFrame(context, { ...frame, ...overrides }, OPTIONS).faces).toMatchObject([
    { trackId: 2 },
  ]);
});

test('measures brightness as mean luma', () => {
  const frame = createEmptyFrame();
  frame.pixels.fill(Uint8Array.of(51, 51, 51, 255));

  expect(analyzeFrame(context, frame, OPTIONS).brightness).toBeCloseTo(0.2);
});

test.each([
  ['normally lit', () => readDemoScene(skia, 'open-palm')],
  ['dim', () => readDimScene('open-palm')],
])('finds a %s palm when rebuilt in an empty worklet runtime', (_, readFrame) => {
  const copyToRuntime = createRuntimeCopier();
  const isolatedContext = copyToRuntime(createVisionContext)(skia, models);
  const frame = readFrame();

  const observations = Array.from({ length: 9 }, (_, index) =>
    copyToRuntime(analyzeFrame)(isolatedContext, { ...frame, timestampMs: 100 * index }, OPTIONS),
  );

  expect(detectGestures(observations)).toEqual(['openPalm']);
});
