import type { Box, Point3D, Size } from './geometry';

/** An eye whose open probability is below this value is closed. */
export const EYE_CLOSED_PROBABILITY = 0.3;

export interface FaceObservation {
  /** Stable while the face is tracked, and unique among faces and hands. */
  trackId: number;
  box: Box;
  /** Null when the eyes cannot be measured. Missing eye data is never "closed". */
  eyeOpenProbabilities: [number, number] | null;
  /** Positive up. */
  pitchDegrees: number;
  /** Positive toward image right. */
  yawDegrees: number;
}

export interface HandObservation {
  /** Stable while the hand is tracked, and unique among faces and hands. */
  trackId: number;
  box: Box;
  /** The 21 MediaPipe hand landmarks, in frame pixels. `z` grows away from the camera. */
  landmarks: Point3D[];
  /** From 0 (a left hand) to 1 (a right hand). */
  rightHandProbability: number;
}

/** What one camera frame shows. Boxes are 0–1 fractions of the upright, unmirrored frame. */
export interface FrameObservation {
  /** On the camera's clock, whose origin is arbitrary. */
  timestampMs: number;
  /** In pixels. */
  frameSize: Size;
  /** Mean luma, from 0 (black) to 1 (white). */
  brightness: number;
  faces: FaceObservation[];
  hands: HandObservation[];
}

export function hasClosedEyes(face: FaceObservation): boolean {
  return (
    face.eyeOpenProbabilities?.every((probability) => probability < EYE_CLOSED_PROBABILITY) ?? false
  );
}
