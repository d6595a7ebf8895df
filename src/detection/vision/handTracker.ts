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
/** Frames for which a gesturing hand is looked for where it was last seen. */
const MAX_MISS_COUNT = 3;

// Fractions of a region's side.
/** The centers of two hands' regions cannot be closer. */
const MIN_HAND_SEPARATION = 0.25;
/** A hand that has moved and changed size by less still fits its crop. */
const STEADY_LIMITS = { movement: 0.15, sizeChange: 0.4 };

export interface HandTrack {
  trackId: number;
  region: Region;
  /** Null while the landmark model finds no hand in `region`. */
  observation: HandObservation | null;
  /** The higher of the two gestures' scores when the hand was last seen. */
  poseScore: number;
  measuredAtMs: number;
  missCount: number;
}

function isGesturing(track: HandTrack): boolean {
  return track.poseScore >= MIN_GESTURING_SCORE;
}

function isSameHand(first: Region, second: Region): boolean {
  return computeDistance(first, second) < MIN_HAND_SEPARATION * Math.max(first.width, second.width);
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
  // A crop that follows the landmarks amplifies their errors, so a held gesture keeps its crop.
  const isHeld = poseScore >= MIN_GESTURING_SCORE && isSteady(region, hand.region);
  return {
    trackId,
    region: isHeld ? region : hand.region,
    observation: { trackId, box, landmarks, rightHandProbability },
    poseScore,
    measuredAtMs: analysis.timestampMs,
    missCount: 0,
  };
}

function followTrack(analysis: FrameAnalysis, track: HandTrack): void {
  const miss = {
    observation: null,
    measuredAtMs: analysis.timestampMs,
    missCount: track.missCount + 1,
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
      track.missCount <= (isGesturing(track) ? MAX_MISS_COUNT : 0) &&
      !tracks
        .slice(0, index)
        .some((older) => older.observation && isSameHand(older.region, track.region)),
  );
}

/** Measures one uncertain track from its detection's crop, and keeps that if it reads better. */
function realignTrack(analysis: FrameAnalysis, tracks: HandTrack[], handRegions: Region[]): void {
  const findRegion = (track: HandTrack): Region | undefined =>
    handRegions.find((region) => isSameHand(track.region, region));
  const track = findStalestTrack(
    tracks.filter((candidate) => candidate.poseScore < CERTAIN_SCORE && findRegion(candidate)),
  );
  const region = track && findRegion(track);
  if (!track || !region) return;

  const realignedTrack = measureRegion(analysis, region, track.trackId);
  if (realignedTrack && (!isGesturing(track) || realignedTrack.poseScore > track.poseScore)) {
    Object.assign(track, realignedTrack);
  }
}

/** Runs the palm detector on `searchRegion`, and adds the new hands to `tracks`. */
export function searchHands(
  analysis: FrameAnalysis,
  tracks: HandTrack[],
  searchRegion: Region,
): void {
  const handRegions = detectRaisedHands(analysis, searchRegion);
  const newRegions = handRegions.filter(
    (region) => !tracks.some((track) => isSameHand(track.region, region)),
  );
  realignTrack(analysis, tracks, handRegions);

  for (const region of newRegions.slice(0, MAX_NEW_HANDS_PER_SEARCH)) {
    const track = measureRegion(analysis, region, analysis.createTrackId());
    if (track && (isGesturing(track) || tracks.length < MAX_TRACK_COUNT)) tracks.push(track);
  }
}

/** A resting hand keeps its last measurement. A gesturing hand is reported only when measured. */
export function getHandObservations(tracks: HandTrack[], timestampMs: number): HandObservation[] {
  return tracks
    .filter((track) => !isGesturing(track) || track.measuredAtMs === timestampMs)
    .flatMap((track) => track.observation ?? []);
}
