export const MODEL_NAMES = [
  'faceDetector',
  'faceLandmarks',
  'eyeLandmarks',
  'palmDetector',
  'handLandmarks',
] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export interface VisionModel {
  /** Returns one buffer per output tensor. The model's next run overwrites them. */
  runSync(inputs: ArrayBuffer[]): ArrayBuffer[];
}

export type VisionModels = Record<ModelName, VisionModel>;
