import type { Microphone } from '../../src/services/audio';
import { createRoomNoise } from '../../test/fakes/pcm';

export const SAMPLE_RATE = 48_000;
/** 85 ms, close to the phone's buffers. */
const BUFFER_SAMPLE_COUNT = 4096;

/** What the preview's microphone hears: a quiet room, plus whatever is played into it. */
export interface AudioInput {
  microphone: Microphone;
  /** The same sound, for recording. */
  stream: MediaStream;
  playSamples: (samples: Float32Array) => void;
  playFile: (file: File) => Promise<void>;
  connectStream: (stream: MediaStream) => void;
}

let latestContext: AudioContext | undefined;

export function createAudioInput(): AudioInput {
  void latestContext?.close();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  latestContext = context;
  const mixer = context.createGain();
  const processor = context.createScriptProcessor(BUFFER_SAMPLE_COUNT, 1, 1);
  const recordingDestination = context.createMediaStreamDestination();
  mixer.connect(recordingDestination);
  // A processor runs only while it is connected to the output. It writes silence there.
  mixer.connect(processor).connect(context.destination);

  function playBuffer(buffer: AudioBuffer, loop: boolean): void {
    const source = new AudioBufferSourceNode(context, { buffer, loop });
    source.connect(mixer);
    source.start();
  }

  function playSamples(samples: Float32Array, loop: boolean): void {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.getChannelData(0).set(samples);
    playBuffer(buffer, loop);
  }

  playSamples(createRoomNoise(2000, SAMPLE_RATE), true);
  // A browser suspends audio until the first click.
  document.addEventListener('pointerup', () => void latestContext?.resume(), { once: true });

  return {
    microphone: {
      async start(onBuffer) {
        processor.onaudioprocess = ({ inputBuffer }) =>
          onBuffer({ samples: inputBuffer.getChannelData(0), sampleRate: SAMPLE_RATE });
      },
      async stop() {
        processor.onaudioprocess = null;
      },
    },
    stream: recordingDestination.stream,
    playSamples: (samples) => playSamples(samples, false),
    playFile: async (file) =>
      playBuffer(await context.decodeAudioData(await file.arrayBuffer()), false),
    connectStream: (stream) => void context.createMediaStreamSource(stream).connect(mixer),
  };
}
