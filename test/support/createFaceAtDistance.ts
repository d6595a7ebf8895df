import { createFace } from '../fakes/observations';

const FACE_WIDTH_METERS = 0.16;
const HALF_FIELD_OF_VIEW_RADIANS = (37.5 * Math.PI) / 180;

/** Returns a centered face as a 3:4 camera with a vertical field of view of 75° sees it. */
export function createFaceAtDistance(distanceMeters: number) {
  const height = FACE_WIDTH_METERS / (2 * distanceMeters * Math.tan(HALF_FIELD_OF_VIEW_RADIANS));
  const width = (height * 4) / 3;
  return createFace({ box: { x: 0.5 - width / 2, y: 0.3, width, height } });
}
