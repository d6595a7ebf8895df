import { Mutex } from 'async-mutex';
import { AudioModule, type AudioStream } from 'expo-audio';
import type { PcmBuffer } from '../../domain/detection';
import type { Microphone } from '../../services/audio';
import { runLogged } from '../logError';
import type { AudioSession } from './audioSession';

// iOS applies this rate to the hardware, so a lower one would also degrade the sound of videos.
const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

export function createMicrophone(audioSession: AudioSession): Microphone {
  // The native stop() does nothing while start() is in progress.
  const mutex = new Mutex();
  let stream: AudioStream | null = null;

  async function openStream(onBuffer: (buffer: PcmBuffer) => void): Promise<void> {
    // A stalled stream ignores start(), so each start uses a new one.
    stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    // Android can substitute another sample rate.
    stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onBuffer({ samples: new Float32Array(data), sampleRate }),
    );
    await stream.start();
  }

  async function closeStream(): Promise<void> {
    if (!stream) return;
    const closingStream = stream;
    stream = null;
    await runLogged('AudioStream.stop', () => {
      closingStream.removeAllListeners('audioStreamBuffer');
      closingStream.stop();
      closingStream.release();
    });
    await audioSession.releaseInput('microphone');
  }

  return {
    start: (onBuffer) =>
      mutex.runExclusive(async () => {
        await closeStream();
        await audioSession.acquireInput('microphone');
        try {
          await openStream(onBuffer);
        } catch (error) {
          await closeStream();
          throw error;
        }
      }),
    stop: () => mutex.runExclusive(closeStream),
  };
}
