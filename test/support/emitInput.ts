import { act } from '@testing-library/react-native';
import type { FrameObservation } from '../../src/domain/observation';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  createFace,
  createGestureScene,
  createObservation,
  type VisualGesture,
} from '../fakes/observations';
import { createRoomNoise } from '../fakes/pcm';

export const SAMPLE_RATE = 16_000;
export const RESTING_PERSON = { faces: [createFace()] };

/** One camera frame and one microphone buffer arrive in each step. */
const STEP_MS = 100;
const ROOM_NOISE = createRoomNoise(STEP_MS, SAMPLE_RATE);

type Scene = Partial<FrameObservation>;

async function emitStep({ camera, microphone }: FakeServices, scene: Scene, samples: Float32Array) {
  await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  await act(async () => {
    camera.previewProps?.onObservation(createObservation({ ...scene, timestampMs: jest.now() }));
    microphone.onBuffer?.({ samples, sampleRate: SAMPLE_RATE });
  });
}

/** Lets `durationMs` pass in a quiet room while the camera sees `scene`. */
export async function emitObservations(
  services: FakeServices,
  durationMs: number,
  scene: Scene | ((elapsedMs: number) => Scene) = RESTING_PERSON,
) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await emitStep(services, typeof scene === 'function' ? scene(elapsedMs) : scene, ROOM_NOISE);
  }
}

/** Shows a resting person, then `gesture` for `durationMs`, then the person at rest again. */
export async function performGesture(
  services: FakeServices,
  gesture: VisualGesture,
  durationMs = 1000,
) {
  await emitObservations(services, 2 * STEP_MS);
  await emitObservations(services, durationMs, (elapsedMs) =>
    createGestureScene(gesture, elapsedMs),
  );
  await emitObservations(services, STEP_MS);
}

/** Plays `samples` into the microphone while the camera sees a resting person. */
export async function emitSound(services: FakeServices, samples: Float32Array) {
  for (let offset = 0; offset < samples.length; offset += ROOM_NOISE.length) {
    await emitStep(services, RESTING_PERSON, samples.subarray(offset, offset + ROOM_NOISE.length));
  }
}
