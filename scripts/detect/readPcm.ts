import type { PcmBuffer } from '../../src/domain/detection';
import { streamToolOutput } from './ffmpeg';
import type { AudioSource } from './probeMedia';

/** Streams the audio as mono at its own sample rate, padded to start when the file does. */
export async function* readPcm({
  inputArguments,
  sampleRate,
}: AudioSource): AsyncGenerator<PcmBuffer> {
  const chunks = streamToolOutput('ffmpeg', [
    ...inputArguments,
    ...['-af', 'aresample=async=1:first_pts=0', '-ac', '1', '-ar', String(sampleRate)],
    ...['-f', 'f32le', 'pipe:1'],
  ]);

  let remainder = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([remainder, chunk]);
    const samples = new Float32Array(Math.floor(bytes.length / Float32Array.BYTES_PER_ELEMENT));
    remainder = bytes.subarray(bytes.copy(new Uint8Array(samples.buffer)));
    yield { samples, sampleRate };
  }
}
