import type { Box, Size } from '../../src/domain/geometry';
import { createFace, createHand, type Scene } from '../../test/fakes/observations';
import type { MediaElement } from '../mediaElements';

export type DemoPose = 'neutral' | 'eyes-closed' | 'open-palm';

export const DEMO_IMAGE_SIZE = { width: 960, height: 1280 };
/** In fractions of the demo image. */
const FACE_BOX = { x: 0.252, y: 0.42, width: 0.23, height: 0.18 };
const HAND_BOX = { x: 0.585, y: 0.41, width: 0.21, height: 0.2 };

/** Returns the demo image's position, in fractions of the frame. */
function getImageBox(frameSize: Size, subjectScale: number): Box {
  const aspectRatio = DEMO_IMAGE_SIZE.width / DEMO_IMAGE_SIZE.height;
  const width = (subjectScale * aspectRatio * frameSize.height) / frameSize.width;
  return { x: (1 - width) / 2, y: 0.25 * (1 - subjectScale), width, height: subjectScale };
}

/** Draws `image` on a wall of its own background color. A reduced one stands behind a counter. */
export function drawDemoScene(
  context: CanvasRenderingContext2D,
  image: MediaElement,
  subjectScale: number,
): void {
  const { width, height } = context.canvas;
  const box = getImageBox({ width, height }, subjectScale);
  context.drawImage(image, 0, 0, 1, 1, 0, 0, width, height);
  if (subjectScale === 0) return;
  context.drawImage(image, box.x * width, box.y * height, box.width * width, box.height * height);
  context.save();
  context.fillStyle = '#6F655A';
  context.fillRect(0, (box.y + box.height) * height, width, height);
  context.restore();
}

/** Returns observations that match `drawDemoScene`, without running the models. */
export function describeDemoScene(pose: DemoPose, frameSize: Size, subjectScale: number): Scene {
  if (subjectScale === 0) return { faces: [], hands: [] };
  const image = getImageBox(frameSize, subjectScale);
  const mapBox = ({ x, y, width, height }: Box): Box => ({
    x: image.x + x * image.width,
    y: image.y + y * image.height,
    width: width * image.width,
    height: height * image.height,
  });
  const probability = pose === 'eyes-closed' ? 0.04 : 0.88;
  return {
    faces: [
      createFace({ box: mapBox(FACE_BOX), eyeOpenProbabilities: [probability, probability] }),
    ],
    hands: pose === 'open-palm' ? [createHand('openPalm', { box: mapBox(HAND_BOX) })] : [],
  };
}
