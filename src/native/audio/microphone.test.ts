import { EventEmitter } from 'node:events';
import { AudioModule } from 'expo-audio';
import { createDeferred, flushPromises, getCallOrder } from '../../../test/mocks/mockUtilities';
import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));

function setUpMicrophone() {
  const methods = { start: jest.fn(), stop: jest.fn(), release: jest.fn() };
  const stream = Object.assign(new EventEmitter(), methods);
  AudioModule.AudioStream.mockImplementation(() => stream);
  const audioSession = { acquireInput: jest.fn(), releaseInput: jest.fn() };
  const getCalls = () => getCallOrder({ ...methods, ...audioSession });
  return { microphone: createMicrophone(audioSession), stream, getCalls };
}

const STREAM_LIFECYCLE = ['acquireInput', 'start', 'stop', 'release', 'releaseInput'];

test("delivers float samples with each buffer's own sample rate", async () => {
  const { microphone, stream } = setUpMicrophone();
  const onBuffer = jest.fn();
  const samples = Float32Array.of(0.5, -0.25);
  await microphone.start(onBuffer);

  stream.emit('audioStreamBuffer', { data: samples.buffer, sampleRate: 44_100 });

  expect(onBuffer).toHaveBeenCalledWith({ samples, sampleRate: 44_100 });
});

test('holds the audio input for the lifetime of the stream', async () => {
  const { microphone, getCalls } = setUpMicrophone();

  await microphone.start(jest.fn());
  await microphone.stop();

  expect(getCalls()).toEqual(STREAM_LIFECYCLE);
});

test('does not stop a stream that is still starting', async () => {
  const { microphone, stream } = setUpMicrophone();
  stream.start.mockReturnValue(createDeferred().promise);

  microphone.start(jest.fn());
  microphone.stop();
  await flushPromises();

  expect(stream.stop).not.toHaveBeenCalled();
});

test('releases the stream and the input when the start fails', async () => {
  const { microphone, stream, getCalls } = setUpMicrophone();
  stream.start.mockRejectedValue(new Error('Input unavailable'));

  await expect(microphone.start(jest.fn())).rejects.toThrow('Input unavailable');

  expect(getCalls()).toEqual(STREAM_LIFECYCLE);
});

test('delivers no buffer after a stop', async () => {
  const { microphone, stream } = setUpMicrophone();
  const onBuffer = jest.fn();
  await microphone.start(onBuffer);
  await microphone.stop();

  stream.emit('audioStreamBuffer', { data: new ArrayBuffer(4), sampleRate: 48_000 });

  expect(onBuffer).not.toHaveBeenCalled();
});
