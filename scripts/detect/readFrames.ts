import type { Size } from '../../src/domain/geometry';
import type { VisionFrame } from '../../src/detection/vision/frame';
import { streamToolOutput } from './ffmpeg';
import type { VideoSource } from './probeMedia';

export const DEFAULT_FRAMES_PER_SECOND = 15;
const PHOTO_DURATION_SEC = 2;
/** The long side of the frames that the app requests from the camera. */
const MAX_FRAME_SIDE_PIXELS = 1280;

const SCALE_EXPRESSION = `min(1,${MAX_FRAME_SIDE_PIXELS}/max(iw*sar,ih))`;
/** Square pixels within the size limit, with transparent areas drawn over black. */
const FRAME_FILTERS = [
  `scale=w='max(1,iw*sar*${SCALE_EXPRESSION})':h='max(1,ih*${SCALE_EXPRESSION})':flags=area`,
  'format=gbrap',
  'premultiply=inplace=1',
  'format=rgb24',
];

/** A PAM header states the size after rotation, which ffprobe does not report for every format. */
const PAM_HEADER = /^P7\nWIDTH (\d+)\nHEIGHT (\d+)\n.*?ENDHDR\n/s;
const MAX_PAM_HEADER_LENGTH = 128;

interface Picture extends Size {
  pixels: Uint8Array;
}

async function* parsePamStream(chunks: AsyncIterable<Buffer>): AsyncGenerator<Picture> {
  let pendingBytes = Buffer.alloc(0);
  let picture: Picture | null = null;
  let filledLength = 0;

  for await (const chunk of chunks) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length > 0) {
      if (picture === null) {
        const header = PAM_HEADER.exec(pendingBytes.toString('latin1', 0, MAX_PAM_HEADER_LENGTH));
        if (header === null) break;
        const width = Number(header[1]);
        const height = Number(header[2]);
        picture = { width, height, pixels: new Uint8Array(4 * width * height) };
        filledLength = 0;
        pendingBytes = pendingBytes.subarray(header[0].length);
      }
      const copiedLength = pendingBytes.copy(picture.pixels, filledLength);
      pendingBytes = pendingBytes.subarray(copiedLength);
      filledLength += copiedLength;
      if (filledLength === picture.pixels.length) {
        yield picture;
        picture = null;
      }
    }
  }
}

/** Streams upright frames. A source with a single picture is repeated for 2 s. */
export async function* readFrames(
  source: VideoSource,
  framesPerSecond: number,
): AsyncGenerator<VisionFrame> {
  const rateFilter = `fps=${framesPerSecond}:start_time=0:eof_action=pass`;
  const chunks = streamToolOutput('ffmpeg', [
    ...source.inputArguments,
    ...(source.isImage
      ? ['-frames:v', '1', '-vf', FRAME_FILTERS.join()]
      : ['-vf', [rateFilter, ...FRAME_FILTERS].join()]),
    ...['-pix_fmt', 'rgba', '-c:v', 'pam', '-f', 'image2pipe', 'pipe:1'],
  ]);

  let frameCount = 0;
  const createFrame = (picture: Picture): VisionFrame => ({
    ...picture,
    bytesPerRow: 4 * picture.width,
    pixelFormat: 'rgba',
    timestampMs: (1000 * frameCount++) / framesPerSecond,
  });

  let lastPicture: Picture | undefined;
  for await (lastPicture of parsePamStream(chunks)) yield createFrame(lastPicture);
  if (lastPicture === undefined) throw new Error('The video stream contains no decodable frame');
  if (frameCount > 1) return;
  while (frameCount < PHOTO_DURATION_SEC * framesPerSecond) yield createFrame(lastPicture);
}
