'worklet';

import type { HandObservation } from '../../domain/observation';
import { scoreOpenPalm, scoreThumbsUp } from '../handPose/handPose';
import { computeDistance } from '../math';
import type { FrameAnalysis } from './frameAnalysis';
import { measureHand } from './handLandmarks';
import { detectRaisedHands } from './palmDetection';
import { computeNormalizedBox, type Region } from './region';

/** Applies to resting hands only, so that they never keep out a gesturing one. */
const MAX_TRACK_COUNT = 6;
const MAX_GESTURING_HANDS_PER_FRAME = 3;
const MAX_NEW_HANDS_PER_SEARCH = 2;
/** Just below the lowest confidence threshold. */
const MIN_GESTURING_SCORE = 0.5;
/** Just above the highest confidence threshold. */
const CERTAIN_SCORE = 0.9;
/** A hand in another pose is measured on every sixth frame. */
const RESTING_INTERVAL_MS = 380;
/** A hand counts as gesturing for this long afterward, so one bad frame is not a release. */
const GESTURE_TIMEOUT_MS = 400;

// Fractions of a region's side.
/** The centers of two hands' regions cannot be closer. */
const MIN_HAND_SEPARATION = 0.25;
/** A hand that has moved and changed size by less still fits its crop. */
const STEADY_LIMITS = { movement: 0.15, sizeChange: 0.4 };

export interface HandTrack {
  trackId: number;
  region: Region;
  /** Null while the landmark model finds no hand in `region`. */
  observation: Omit<HandObservation, 'trackId'> | null;
  /** The higher of the two gestures' scores when the hand was last seen. */
  poseScore: number;
  measuredAtMs: number;
  /** When the hand last showed a gesture. */
  gesturedAtMs?: number;
}

function isGesturing(track: HandTrack): boolean {
  return track.measuredAtMs - (track.gesturedAtMs ?? -Infinity) <= GESTURE_TIMEOUT_MS;
}

function isSameRegion(first: Region, second: Region): boolean {
  return computeDistance(first, second) < MIN_HAND_SEPARATION * Math.max(first.width, second.width);
}

/** Two different crops can show one hand, so this compares the landmarks' boxes. */
function isSameHand(firstTrack: HandTrack, secondTrack: HandTrack): boolean {
  const first = firstTrack.observation?.box;
  const second = secondTrack.observation?.box;
  if (!first || !second) return false;
  const offsetX = second.x + second.width / 2 - first.x;
  const offsetY = second.y + second.height / 2 - first.y;
  return offsetX > 0 && offsetX < first.width && offsetY > 0 && offsetY < first.height;
}

function isSteady(region: Region, nextRegion: Region): boolean {
  return (
    computeDistance(region, nextRegion) < STEADY_LIMITS.movement * region.width &&
    Math.abs(nextRegion.width - region.width) < STEADY_LIMITS.sizeChange * region.width
  );
}

function findStalestTrack(tracks: HandTrack[]): HandTrack | undefined {
  return [...tracks].sort((first, second) => first.measuredAtMs - second.measuredAtMs)[0];
}

/** Returns the track of the hand in `region`, or null when there is none. */
function measureRegion(analysis: FrameAnalysis, region: Region, trackId: number): HandTrack | null {
  const hand = measureHand(analysis, region);
  if (hand === null) return null;

  const { landmarks, rightHandProbability } = hand;
  const box = computeNormalizedBox(landmarks, analysis.frameSize);
  const poseScore = Math.max(scoreOpenPalm(hand), scoreThumbsUp(hand));
  const hasGesture = poseScore >= MIN_GESTURING_SCORE;
  // A crop that follows the landmarks amplifies their errors, so a held gesture keeps its crop.
  const isHeld = hasGesture && isSteady(region, hand.region);
  return {
    trackId,
    region: isHeld ? region : hand.region,
    observation: { box, landmarks, rightHandProbability },
    poseScore,
    measuredAtMs: analysis.timestampMs,
    ...(hasGesture && { gesturedAtMs: analysis.timestampMs }),
  };
}

function followTrack(analysis: FrameAnalysis, track: HandTrack): void {
  const miss = {
    observation: null,
    measuredAtMs: analysis.timestampMs,
  };
  Object.assign(track, measureRegion(analysis, track.region, track.trackId) ?? miss);
}

/** Measures the gesturing hands and at most one other, and returns the tracks that remain. */
export function updateHandTracks(analysis: FrameAnalysis, tracks: HandTrack[]): HandTrack[] {
  tracks
    .filter(isGesturing)
    .slice(0, MAX_GESTURING_HANDS_PER_FRAME)
    .forEach((track) => followTrack(analysis, track));

  const stalestTrack = findStalestTrack(tracks);
  if (stalestTrack && analysis.timestampMs - stalestTrack.measuredAtMs >= RESTING_INTERVAL_MS) {
    followTrack(analysis, stalestTrack);
  }

  return tracks.filter(
    (track, index) =>
      (track.observation !== null || isGesturing(track)) &&
      !tracks.slice(0, index).some((older) => isSameHand(older, track)),
  );
}

/** Adopts a second measurement of the hand in `track`, unless the first reads better. */
function mergeMeasurement(track: HandTrack, measurement: HandTrack): void {
  const isCurrent = track.observation !== null && track.measuredAtMs === measurement.measuredAtMs;
  if (isCurrent && track.poseScore >= measurement.poseScore) return;
  Object.assign(track, measurement, { trackId: track.trackId });
}

/** Measures one uncertain track from its detection's crop. */
function realignTrack(analysis: FrameAnalysis, tracks: HandTrack[], handRegions: Region[]): void {
  const findRegion = (track: HandTrack): Region | undefined =>
    handRegions.find((region) => isSameRegion(track.region, region));
  const track = findStalestTrack(
    tracks.filter((candidate) => candidate.poseScore < CERTAIN_SCORE && findRegion(candidate)),
  );
  const region = track && findRegion(track);
  if (!track || !region) return;

  const realignedTrack = measureRegion(analysis, region, track.trackId);
  if (realignedTrack) mergeMeasurement(track, realignedTrack);
}

/** Runs the palm detector on `searchRegion`, and adds the new hands to `tracks`. */
export function searchHands(
  analysis: FrameAnalysis,
  tracks: HandTrack[],
  searchRegion: Region,
): void {
  const handRegions = detectRaisedHands(analysis, searchRegion);
  const newRegions = handRegions.filter(
    (region) => !tracks.some((track) => isSameRegion(track.region, region)),
  );
  realignTrack(analysis, tracks, handRegions);

  for (const region of newRegions.slice(0, MAX_NEW_HANDS_PER_SEARCH)) {
    const track = measureRegion(analysis, region, analysis.createTrackId());
    if (track === null) continue;
    const knownTrack = tracks.find((candidate) => isSameHand(candidate, track));
    if (knownTrack) mergeMeasurement(knownTrack, track);
    else if (isGesturing(track) || tracks.length < MAX_TRACK_COUNT) tracks.push(track);
  }
}

/** A resting hand keeps its last measurement. A gesturing hand is reported only when measured. */
export function getHandObservations(tracks: HandTrack[], timestampMs: number): HandObservation[] {
  return tracks
    .filter((track) => !isGesturing(track) || track.measuredAtMs === timestampMs)
    .flatMap(({ trackId, observation }) => (observation ? { trackId, ...observation } : []));
}
