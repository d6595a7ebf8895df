import type { Box } from '../../src/domain/geometry';
import type {
  FaceObservation,
  FrameObservation,
  HandObservation,
} from '../../src/domain/observation';

export type HandPose = 'openPalm' | 'thumbsUp' | 'fist';
export type VisualGesture = 'blink' | 'openPalm' | 'thumbsUp' | 'nod' | 'headShake';
export type Scene = Pick<FrameObservation, 'faces' | 'hands'>;

const FRAME_SIZE = { width: 960, height: 1280 };
const FACE_BOX: Box = { x: 0.4, y: 0.41, width: 0.2, height: 0.18 };
const HAND_BOX: Box = { x: 0.14, y: 0.45, width: 0.2, height: 0.15 };
const HEAD_SWING_DEGREES = 14;
const HEAD_SWING_PERIOD_MS = 600;

/** A right hand's landmarks in percent of its box. Rows: wrist, thumb, index to little finger. */
// prettier-ignore
const POSE_LANDMARKS: Record<HandPose, [x: number, y: number, z: number][]> = {
  openPalm: [
    [45, 100, 0],
    [62, 92, -4], [76, 80, -6], [86, 68, -8], [96, 60, -10],
    [62, 52, -2], [66, 32, -4], [68, 19, -6], [70, 7, -8],
    [48, 49, -2], [48, 27, -4], [48, 13, -6], [48, 0, -8],
    [36, 52, -3], [32, 32, -5], [30, 19, -7], [29, 7, -9],
    [25, 59, -4], [18, 44, -6], [14, 34, -8], [11, 24, -9],
  ],
  thumbsUp: [
    [5, 76, 0],
    [17, 52, -2], [34, 32, -5], [42, 15, -8], [42, 0, -10],
    [54, 42, -6], [80, 47, -14], [70, 53, -18], [58, 52, -19],
    [57, 58, -7], [80, 63, -14], [68, 67, -16], [56, 66, -15],
    [56, 74, -9], [76, 78, -15], [65, 81, -15], [54, 79, -13],
    [53, 89, -11], [69, 91, -15], [61, 93, -15], [52, 91, -13],
  ],
  fist: [
    [45, 100, 0],
    [62, 90, -5], [73, 72, -9], [63, 64, -14], [47, 66, -18],
    [63, 50, -2], [65, 38, -14], [63, 54, -18], [61, 63, -17],
    [49, 48, -2], [50, 37, -14], [50, 55, -16], [50, 65, -14],
    [36, 51, -3], [36, 41, -14], [38, 57, -15], [39, 67, -12],
    [24, 57, -4], [24, 48, -12], [28, 59, -13], [30, 67, -11],
  ],
};

/** By default: open eyes, near the camera and centered. */
export function createFace(overrides: Partial<FaceObservation> = {}): FaceObservation {
  return {
    trackId: 1,
    box: FACE_BOX,
    eyeOpenProbabilities: [0.95, 0.95],
    pitchDegrees: 0,
    yawDegrees: 0,
    ...overrides,
  };
}

export function createHand(
  pose: HandPose,
  overrides: Partial<HandObservation> = {},
): HandObservation {
  const box = overrides.box ?? HAND_BOX;
  const pixelsPerPercent = (box.width * FRAME_SIZE.width) / 100;
  const landmarks = POSE_LANDMARKS[pose].map(([x, y, z]) => ({
    x: box.x * FRAME_SIZE.width + x * pixelsPerPercent,
    y: box.y * FRAME_SIZE.height + y * pixelsPerPercent,
    z: z * pixelsPerPercent,
  }));
  return { trackId: 101, box, landmarks, rightHandProbability: 0.98, ...overrides };
}

/** By default: a well-lit frame with nobody in it. */
export function createObservation(overrides: Partial<FrameObservation> = {}): FrameObservation {
  return {
    timestampMs: 0,
    frameSize: FRAME_SIZE,
    brightness: 0.5,
    faces: [],
    hands: [],
    ...overrides,
  };
}

/**
 * Returns one person, `elapsedMs` into `gesture`. A blink is the closed eyes only: it fires when
 * frames with open eyes precede and follow it. The other gestures fire within 1 s.
 */
export function createGestureScene(gesture: VisualGesture, elapsedMs: number): Scene {
  const swingDegrees =
    HEAD_SWING_DEGREES * Math.sin((2 * Math.PI * elapsedMs) / HEAD_SWING_PERIOD_MS);
  switch (gesture) {
    case 'blink':
      return { faces: [createFace({ eyeOpenProbabilities: [0.04, 0.04] })], hands: [] };
    case 'nod':
      return { faces: [createFace({ pitchDegrees: swingDegrees })], hands: [] };
    case 'headShake':
      return { faces: [createFace({ yawDegrees: swingDegrees })], hands: [] };
    case 'openPalm':
    case 'thumbsUp':
      return { faces: [createFace()], hands: [createHand(gesture)] };
  }
}
