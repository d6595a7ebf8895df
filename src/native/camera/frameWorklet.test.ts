// Each test runs the compiled worklet in an empty JavaScript context, with the real models.
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { readDemoScene } from '../../../scripts/detect/readDemoScene';
import { getVisionRuntime } from '../../../scripts/detect/visionRuntime';
import { createRuntimeCopier } from '../../../test/support/createRuntimeCopier';
import { createGestureDetector } from '../../detection/gestures/createGestureDetector';
import { createFrameWorklet } from './frameWorklet';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: jest.fn(),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (nextValue) => (value = nextValue),
  }),
}));

const BLACK_IMAGE = { pixels: new Uint8Array(6 * 8 * 4), width: 6, height: 8, bytesPerRow: 6 * 4 };
const TRUNCATED_IMAGE = { ...BLACK_IMAGE, pixels: new Uint8Array(4) };
const RETRY_DELAY_MS = 3000;

let models;

beforeAll(async () => {
  const runtime = await getVisionRuntime();
  Object.assign(Skia, runtime.skia);
  models = runtime.models;
  jest.useFakeTimers();
});

beforeEach(() => {
  Platform.OS = 'ios';
  scheduleOnRN.mockReset().mockImplementation((callback, argument) => callback(argument));
});

function convertToBgra(rgbaPixels) {
  const channelOffsets = [2, 0, -2, 0];
  return rgbaPixels.map((_, index) => rgbaPixels[index + channelOffsets[index % 4]]);
}

/** Returns `image` as VisionCamera delivers it on the current platform. */
function createFrame({ pixels, width, height, bytesPerRow }, timestampMs) {
  const frame = { width, height, bytesPerRow, dispose: jest.fn() };
  if (Platform.OS === 'ios') {
    return {
      ...frame,
      timestamp: timestampMs / 1000,
      getPixelBuffer: () => convertToBgra(pixels).buffer,
    };
  }
  const plane = { bytesPerRow, getPixelBuffer: () => pixels.buffer };
  return { ...frame, timestamp: timestampMs * 1_000_000, getPlanes: () => [plane] };
}

function startWorklet() {
  const observations = [];
  const errorMessages = [];
  const worklet = createFrameWorklet(models, {
    isHandDetectionEnabled: true,
    onObservation: (observation) => observations.push(observation),
    onDetectionError: (message) => errorMessages.push(message),
  });
  const { isPaused, handleObservation, handleError } = worklet.__closure;
  const hostObjects = [
    Skia,
    ...Object.values(models),
    scheduleOnRN,
    isPaused,
    handleObservation,
    handleError,
  ];
  const onFrame = createRuntimeCopier(new Set(hostObjects))(worklet);

  function emitFrame(image, timestampMs) {
    const frame = createFrame(image, timestampMs);
    onFrame(frame);
    return frame;
  }

  return { emitFrame, observations, errorMessages };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('the palm in the demo scene fires', () => {
    const { emitFrame, observations } = startWorklet();
    const image = readDemoScene(Skia, 'open-palm');

    for (let timestampMs = 0; timestampMs <= 1400; timestampMs += 200)
      emitFrame(image, timestampMs);

    const detector = createGestureDetector();
    const config = { enabledGestures: ['openPalm'], sensitivity: 3 };
    const events = observations.flatMap(
      (observation) => detector.process(observation, config).events,
    );
    expect(events).toMatchObject([{ gesture: 'openPalm' }]);
  });

  test('timestamps are in milliseconds', () => {
    const { emitFrame, observations } = startWorklet();

    emitFrame(BLACK_IMAGE, 2500);

    expect(observations[0].timestampMs).toBe(2500);
  });
});

test.each([24, 30, 60])('analyzes 15 of %i frames a second', (frameRate) => {
  const { emitFrame, observations } = startWorklet();

  for (let index = 0; index < frameRate; index++)
    emitFrame(BLACK_IMAGE, (index * 1000) / frameRate);

  expect(observations).toHaveLength(15);
});

test('queues no result behind one that the JavaScript thread has not handled', () => {
  const { emitFrame } = startWorklet();
  scheduleOnRN.mockImplementation(() => {});

  emitFrame(BLACK_IMAGE, 0);
  emitFrame(BLACK_IMAGE, 100);

  expect(scheduleOnRN).toHaveBeenCalledTimes(1);
});

test('disposes of an analyzed, a skipped, a failed and a paused frame once each', () => {
  const { emitFrame } = startWorklet();

  const frames = [
    emitFrame(BLACK_IMAGE, 0),
    emitFrame(BLACK_IMAGE, 1),
    emitFrame(TRUNCATED_IMAGE, 100),
    emitFrame(BLACK_IMAGE, 200),
  ];

  expect(frames.map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1, 1, 1]);
});

describe('after an exception', () => {
  function emitWithRetries(images) {
    const worklet = startWorklet();
    images.forEach((image, index) => {
      worklet.emitFrame(image, index * RETRY_DELAY_MS);
      jest.advanceTimersByTime(RETRY_DELAY_MS);
    });
    return worklet;
  }

  test('analysis resumes', () => {
    expect(emitWithRetries([TRUNCATED_IMAGE, BLACK_IMAGE]).observations).toHaveLength(1);
  });

  test('a consecutive failure is not reported', () => {
    const { errorMessages } = emitWithRetries([TRUNCATED_IMAGE, TRUNCATED_IMAGE]);

    expect(errorMessages).toEqual([expect.stringContaining('byteLength')]);
  });

  test('a failure that follows a recovery is reported', () => {
    const { errorMessages } = emitWithRetries([TRUNCATED_IMAGE, BLACK_IMAGE, TRUNCATED_IMAGE]);

    expect(errorMessages).toHaveLength(2);
  });
});
