import eyeLandmarks from '../../assets/models/eyeLandmarks.tflite';
import faceDetector from '../../assets/models/faceDetector.tflite';
import faceLandmarks from '../../assets/models/faceLandmarks.tflite';
import handLandmarks from '../../assets/models/handLandmarks.tflite';
import palmDetector from '../../assets/models/palmDetector.tflite';
import capture from '../../assets/sounds/capture.wav';
import changePose from '../../assets/sounds/changePose.wav';
import failure from '../../assets/sounds/failure.wav';
import holdComplete from '../../assets/sounds/holdComplete.wav';
import recordingStart from '../../assets/sounds/recordingStart.wav';
import recordingStop from '../../assets/sounds/recordingStop.wav';
import tick from '../../assets/sounds/tick.wav';
import type { ModelName } from '../detection/vision/models';
import type { SoundCue } from '../domain/soundCues';

export const MODEL_ASSET_IDS: Record<ModelName, number> = {
  eyeLandmarks,
  faceDetector,
  faceLandmarks,
  handLandmarks,
  palmDetector,
};

export const SOUND_ASSET_IDS: Record<SoundCue, number> = {
  capture,
  changePose,
  failure,
  holdComplete,
  recordingStart,
  recordingStop,
  tick,
};
