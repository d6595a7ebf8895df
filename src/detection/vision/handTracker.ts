'worklet';

import type { HandObservation } from '../../domain/observation';
import { scoreOpenPalm, scoreThumbsUp } from '../handPose/handPose';
import { computeDistance } from '../math';
import {
  decodeDetections,
  DETECTOR_INPUT_SIZE,
  type Detection,
  type DetectorLayout,
} from './detections';
import type { FrameAnalysis } from './frameAnalysis';
import { measureHand } from './handLandmarks';
import { computeNormalizedBox, createSquare, expandToSquare, type Region } from './region';

const PALM_DETECTOR: DetectorLayout = {
  anchorGrids: [
    { size: 24, anchorsPerCell: 2 },
    { size: 12, anchorsPerCell: 6 },
  ],
  // From the wrist to the middle finger's knuckle.
  axisKeypoints: { start: 0, end: 2 },
  minScore: 0.4,
};
/** Extends a palm's box to the whole hand. */
const PALM_TO_HAND = { scale: 2.6, shift: 0.5 };
/** A hand that points further from vertical hangs from its arm. A thumbs up points sideways. */
const MAX_PALM_TILT_RADIANS = 0.75 * Math.PI;

const MAX_TRACK_COUNT = 6;
const MAX_GESTURING_HANDS_PER_FRAME = 2;
const MAX_NEW_HANDS_PER_SEARCH = 2;
/** Just below the lowest confidence threshold. */
const MIN_GESTURING_SCORE = 0.5;
const RESTING_INTERVAL_MS = 300;
const MAX_MISS_COUNT = 1;
/** The centers of two hands' regions cannot be closer than this fraction of a region's side. */
const MIN_HAND_SEPARATION = 0.25;

export interface HandTrack {
  trackId: number;
  region: Region;
  /** Null while the landmark model finds no hand in `region`. */
  observation: HandObservation | null;
  isGesturing: boolean;
  measuredAtMs: number;
  missCount: number;
}

function isSameHand(first: Region, second: Region): boolean {
  return computeDistance(first, second) < MIN_HAND_SEPARATION * Math.max(first.width, second.width);
}

function measureTrack(analysis: FrameAnalysis, track: HandTrack): void {
  const hand = measureHand(analysis, track.region);
  track.measuredAtMs = analysis.timestampMs;
  if (hand === null) {
    track.observation = null;
    track.missCount += 1;
    return;
  }
  const { region, ...shape } = hand;
  const box = computeNormalizedBox(hand.landmarks, analysis.frameSize);
  track.region = region;
  track.observation = { trackId: track.trackId, box, ...shape };
  track.isGesturing = Math.max(scoreOpenPalm(hand), scoreThumbsUp(hand)) >= MIN_GESTURING_SCORE;
  track.missCount = 0;
}

function getHandRegion(palm: Detection): Region {
  const tiltRadians = Math.atan2(palm.axis.x, -palm.axis.y);
  return expandToSquare(
    createSquare(palm, palm.side, tiltRadians),
    PALM_TO_HAND.scale,
    PALM_TO_HAND.shift,
  );
}

export function updateHandTracks(analysis: FrameAnalysis, tracks: HandTrack[]): HandTrack[] {
  const queue = [...tracks].sort((first, second) => first.measuredAtMs - second.measuredAtMs);
  const gesturingTracks = queue.filter((track) => track.isGesturing);
  const restingTracks = queue.filter(
    (track) =>
      !track.isGesturing && analysis.timestampMs - track.measuredAtMs >= RESTING_INTERVAL_MS,
  );
  [
    ...gesturingTracks.slice(0, MAX_GESTURING_HANDS_PER_FRAME),
    ...restingTracks.slice(0, 1),
  ].forEach((track) => measureTrack(analysis, track));

  return tracks.filter(
    (track, index) =>
      track.missCount <= (track.isGesturing ? MAX_MISS_COUNT : 0) &&
      !tracks
        .slice(0, index)
        .some((older) => older.observation && isSameHand(older.region, track.region)),
  );
}

/** Runs the palm detector on `region`, and adds the new hands to `tracks`. */
export function searchHands(analysis: FrameAnalysis, tracks: HandTrack[], region: Region): void {
  const input = analysis.image.crop(region, DETECTOR_INPUT_SIZE).buffer;
  const outputs = analysis.models.palmDetector.runSync([input]);
  const handRegions = decodeDetections(outputs, PALM_DETECTOR, region)
    .map(getHandRegion)
    .filter((handRegion) => Math.abs(handRegion.angleRadians) <= MAX_PALM_TILT_RADIANS)
    .filter((handRegion) => !tracks.some((track) => isSameHand(track.region, handRegion)));

  for (const handRegion of handRegions.slice(0, MAX_NEW_HANDS_PER_SEARCH)) {
    const track: HandTrack = {
      trackId: analysis.createTrackId(),
      region: handRegion,
      observation: null,
      isGesturing: false,
      measuredAtMs: analysis.timestampMs,
      missCount: 0,
    };
    measureTrack(analysis, track);
    if (track.observation && (track.isGesturing || tracks.length < MAX_TRACK_COUNT))
      tracks.push(track);
  }
}

/** A resting hand keeps its last measurement. A gesturing hand is reported only when measured. */
export function getHandObservations(tracks: HandTrack[], timestampMs: number): HandObservation[] {
  return tracks
    .filter((track) => !track.isGesturing || track.measuredAtMs === timestampMs)
    .flatMap((track) => track.observation ?? []);
}
