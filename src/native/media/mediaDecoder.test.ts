import { EventEmitter } from 'node:events';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { createStore } from 'zustand';
import { flushPromises } from '../../../test/mocks/mockUtilities';
import { createMediaDecoder } from './mediaDecoder';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const unreleasedObjects = new Set();
const lifecycle = createStore(() => 'active');
const decoder = createMediaDecoder(lifecycle);

function createSharedObject(properties) {
  const sharedObject = Object.assign(new EventEmitter(), properties, {
    release: () => unreleasedObjects.delete(sharedObject),
  });
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

async function emitPlayerEvent(name, payload) {
  createVideoPlayer.mock.results.at(-1).value.emit(name, payload);
  await flushPromises();
}

const LOAD_ERROR = { status: 'error', error: { message: 'Cannot decode' } };

beforeEach(() => {
  unreleasedObjects.clear();
  lifecycle.setState('active');
  const saveAsync = async () => ({ uri: 'file:///thumbnail.jpg' });
  const renderAsync = async () => createSharedObject({ width: 3024, height: 4032, saveAsync });
  ImageManipulator.manipulate.mockImplementation(() =>
    createSharedObject({ resize: jest.fn(), renderAsync }),
  );
  createVideoPlayer.mockImplementation(() =>
    createSharedObject({
      generateThumbnailsAsync: async () => [createSharedObject({ width: 1080, height: 1920 })],
    }),
  );
});

test('reads the size of a photo', async () => {
  const metadata = await decoder.readMetadata('file:///shot.jpg', 'photo');

  expect(metadata).toEqual({ width: 3024, height: 4032, durationSec: null });
});

test('reads a video once it has loaded with a duration', async () => {
  const metadata = decoder.readMetadata('file:///shot.mov', 'video');

  await emitPlayerEvent('sourceLoad', { duration: null });
  await emitPlayerEvent('sourceLoad', { duration: 12.5 });

  expect(await metadata).toEqual({ width: 1080, height: 1920, durationSec: 12.5 });
});

test('releases every native object after a video thumbnail', async () => {
  const uri = decoder.createThumbnail('file:///shot.mov', 'video');

  await emitPlayerEvent('sourceLoad', { duration: 12.5 });

  expect(await uri).toBe('file:///thumbnail.jpg');
  expect(unreleasedObjects.size).toBe(0);
});

test('rejects and releases the player for a corrupt video', async () => {
  const metadata = decoder.readMetadata('file:///shot.mov', 'video');

  emitPlayerEvent('statusChange', LOAD_ERROR);

  await expect(metadata).rejects.toThrow('Cannot decode');
  expect(unreleasedObjects.size).toBe(0);
});

test('decodes a video again in the foreground after a failure in the background', async () => {
  lifecycle.setState('inactive');
  const metadata = decoder.readMetadata('file:///shot.mov', 'video');
  lifecycle.setState('background');
  await emitPlayerEvent('statusChange', LOAD_ERROR);

  lifecycle.setState('active');
  await flushPromises();
  await emitPlayerEvent('sourceLoad', { duration: 3 });

  expect(await metadata).toMatchObject({ durationSec: 3 });
});
