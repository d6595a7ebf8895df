'worklet';

import type { FaceObservation } from '../../domain/observation';
import { computeDistance, type Point } from '../math';
import { getFaceSearchFilters } from './brightness';
import {
  decodeDetections,
  DETECTOR_INPUT_SIZE,
  type Detection,
  type DetectorLayout,
} from './detections';
import type { EyePair } from './eyeLandmarks';
import { updateEyeOpenness } from './eyeOpenness';
import { FACE_REGION_SCALE, measureFace, type FaceMeasurement } from './faceLandmarks';
import type { FrameAnalysis } from './frameAnalysis';
import { createSquare, type Region } from './region';

const FACE_DETECTOR: DetectorLayout = {
  anchorGrids: [{ size: 48, anchorsPerCell: 1 }],
  // From one eye to the other.
  axisKeypoints: { start: 0, end: 1 },
  // Low, because distant faces score low and the landmark model confirms each detection.
  minScore: 0.35,
};
/**
 * Knuckles, prints and hair reach a presence logit of 9 and would stay tracked, but the detector
 * scores them low. Faces measure 14 to 35, and less in a dim, noisy frame.
 */
const CONFIRMED_PRESENCE_LOGIT = { weakDetection: 11, strongDetection: 4 };
const STRONG_DETECTOR_SCORE = 0.6;
/** A covered or turned face can fail the landmark model. At this score it still locates a person. */
const MIN_UNCONFIRMED_SCORE = 0.5;

/** Eye landmarks degrade on narrower faces. */
const MIN_BLINK_FACE_WIDTH_PIXELS = 30;

const MAX_MEASURED_FACES_PER_FRAME = 6;
/** With more tracks, a face would miss two frames in a row, which resets its gestures. */
const MAX_TRACK_COUNT = 2 * MAX_MEASURED_FACES_PER_FRAME;
/** Keeps the track, and the hand search around it, while a hand passes over the face. */
const LOST_TRACK_TIMEOUT_MS = 1000;
/** The centers of two heads cannot be closer than this, in face widths. */
const MIN_FACE_SEPARATION = 0.5;

export interface FaceTrack {
  trackId: number;
  region: Region;
  widthPixels: number;
  /** Null until confirmed, and while the landmark model finds no face in `region`. */
  observation: FaceObservation | null;
  /** Whether the landmark model has been certain of this face at least once. */
  isConfirmed: boolean;
  detectorScore: number;
  eyeHistories: [number[], number[]];
  measuredAtMs: number;
  seenAtMs: number;
  handSearchedAtMs: number;
  handSearchCount: number;
}

function isSameFace(track: FaceTrack, center: Point): boolean {
  return computeDistance(track.region, center) < MIN_FACE_SEPARATION * track.widthPixels;
}

function updateEyes(
  analysis: FrameAnalysis,
  track: FaceTrack,
  face: FaceMeasurement,
): EyePair | null {
  if (face.box.width * analysis.frameSize.width < MIN_BLINK_FACE_WIDTH_PIXELS) return null;
  return [
    updateEyeOpenness(track.eyeHistories[0], face.eyeAspectRatios[0]),
    updateEyeOpenness(track.eyeHistories[1], face.eyeAspectRatios[1]),
  ];
}

function measureTrack(analysis: FrameAnalysis, track: FaceTrack): void {
  const face = measureFace(analysis, track.region);
  track.measuredAtMs = analysis.timestampMs;
  track.observation = null;
  if (face === null) return;

  track.region = face.region;
  track.widthPixels = face.widthPixels;
  const evidence =
    track.detectorScore >= STRONG_DETECTOR_SCORE ? 'strongDetection' : 'weakDetection';
  if (face.presenceLogit >= CONFIRMED_PRESENCE_LOGIT[evidence]) {
    track.isConfirmed = true;
    track.seenAtMs = analysis.timestampMs;
  }
  if (!track.isConfirmed) return;

  track.observation = {
    trackId: track.trackId,
    box: face.box,
    eyeOpenProbabilities: updateEyes(analysis, track, face),
    pitchDegrees: face.pitchDegrees,
    yawDegrees: face.yawDegrees,
  };
}

function getDetectionRegion(detection: Detection): Region {
  const rollRadians = Math.atan2(detection.axis.y, detection.axis.x);
  return createSquare(detection, FACE_REGION_SCALE * detection.side, rollRadians);
}

function createTrack(analysis: FrameAnalysis, detection: Detection): FaceTrack {
  return {
    trackId: analysis.createTrackId(),
    region: getDetectionRegion(detection),
    widthPixels: detection.side,
    observation: null,
    isConfirmed: false,
    detectorScore: detection.score,
    eyeHistories: [[], []],
    measuredAtMs: analysis.timestampMs,
    seenAtMs: analysis.timestampMs,
    handSearchedAtMs: -Infinity,
    handSearchCount: 0,
  };
}

/** Follows each face from its previous landmarks, and returns the tracks that remain. */
export function updateFaceTracks(analysis: FrameAnalysis, tracks: FaceTrack[]): FaceTrack[] {
  [...tracks]
    .sort((first, second) => first.measuredAtMs - second.measuredAtMs)
    .slice(0, MAX_MEASURED_FACES_PER_FRAME)
    .forEach((track) => measureTrack(analysis, track));

  // Two tracks converge on one face when people cross. The older one is kept.
  return tracks.filter(
    (track, index) =>
      analysis.timestampMs - track.seenAtMs <= LOST_TRACK_TIMEOUT_MS &&
      !tracks.slice(0, index).some((older) => older.observation && isSameFace(older, track.region)),
  );
}

/** Runs the face detector on `region`, and adds the new faces to `tracks`. */
export function searchFaces(analysis: FrameAnalysis, tracks: FaceTrack[], region: Region): void {
  const filters = getFaceSearchFilters(analysis.brightness);
  const input = analysis.image.crop(region, DETECTOR_INPUT_SIZE, filters).buffer;
  const outputs = analysis.models.faceDetector.runSync([input]);
  const detections = decodeDetections(outputs, FACE_DETECTOR, region);

  for (const detection of detections.slice(0, MAX_TRACK_COUNT)) {
    const knownTrack = tracks.find((track) => isSameFace(track, detection));
    if (knownTrack?.observation === null) {
      knownTrack.region = getDetectionRegion(detection);
      knownTrack.detectorScore = detection.score;
      knownTrack.seenAtMs = analysis.timestampMs;
      measureTrack(analysis, knownTrack);
    } else if (!knownTrack && tracks.length < MAX_TRACK_COUNT) {
      const track = createTrack(analysis, detection);
      measureTrack(analysis, track);
      if (track.observation || detection.score >= MIN_UNCONFIRMED_SCORE) tracks.push(track);
    }
  }
}

/** A face that was not measured in this frame keeps its box and pose, without eye data. */
export function getFaceObservations(tracks: FaceTrack[], timestampMs: number): FaceObservation[] {
  return tracks.flatMap(({ observation, measuredAtMs }) => {
    if (observation === null) return [];
    return measuredAtMs === timestampMs
      ? observation
      : { ...observation, eyeOpenProbabilities: null };
  });
}
