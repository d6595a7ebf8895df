import type { SqlJsStatic } from 'sql.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Rotation } from '../../src/domain/geometry';
import type { LifecycleState } from '../../src/services/device';
import type { Sharing } from '../../src/services/media';
import type { Services } from '../../src/services/Services';
import { createFakeMicrophone, createFakeSoundPlayer, createFakeSpeech } from './audio';
import type { FakeMicrophone, FakeSoundPlayer, FakeSpeech } from './audio';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeDatabase, type FakeDatabase } from './database';
import {
  createFakeAccessibility,
  createFakeClock,
  createFakeDisplay,
  createFakeHaptics,
  createFakeSystem,
} from './device';
import type { FakeAccessibility, FakeClock, FakeDisplay, FakeHaptics, FakeSystem } from './device';
import { createFakeFileStorage, type FakeFileStorage } from './fileStorage';
import { createFakeMediaDecoder } from './mediaDecoder';
import { createFakeMediaLibrary, type FakeMediaLibrary } from './mediaLibrary';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeSubscriptionStore, type FakeSubscriptionStore } from './subscriptionStore';
import { createFakeVideoPlayer, type FakeVideoPlayer } from './videoPlayer';

export interface FakeServices extends Services {
  accessibility: FakeAccessibility;
  camera: FakeCamera;
  clock: FakeClock;
  database: FakeDatabase;
  deviceRotation: StoreApi<Rotation>;
  display: FakeDisplay;
  fileStorage: FakeFileStorage;
  haptics: FakeHaptics;
  lifecycle: StoreApi<LifecycleState>;
  mediaLibrary: FakeMediaLibrary;
  microphone: FakeMicrophone;
  permissions: FakePermissions;
  /** `sharedUris` holds the argument of each `shareFiles` call. */
  sharing: Sharing & { sharedUris: string[][] };
  soundPlayer: FakeSoundPlayer;
  speech: FakeSpeech;
  subscriptionStore: FakeSubscriptionStore;
  system: FakeSystem;
  videoPlayer: FakeVideoPlayer;
}

/** A phone with empty storage, no subscription and every permission granted. */
export function createFakeServices(sqlJs: SqlJsStatic): FakeServices {
  const clock = createFakeClock();
  const fileStorage = createFakeFileStorage();
  const sharedUris: string[][] = [];
  return {
    accessibility: createFakeAccessibility(),
    camera: createFakeCamera(fileStorage),
    clock,
    database: createFakeDatabase(sqlJs),
    deviceRotation: createStore<Rotation>(() => 0),
    display: createFakeDisplay(),
    fileStorage,
    haptics: createFakeHaptics(),
    lifecycle: createStore<LifecycleState>(() => 'active'),
    mediaDecoder: createFakeMediaDecoder(fileStorage),
    mediaLibrary: createFakeMediaLibrary(),
    microphone: createFakeMicrophone(),
    permissions: createFakePermissions(),
    sharing: { sharedUris, shareFiles: async (uris) => void sharedUris.push(uris) },
    soundPlayer: createFakeSoundPlayer(),
    speech: createFakeSpeech(),
    subscriptionStore: createFakeSubscriptionStore(clock),
    system: createFakeSystem(),
    videoPlayer: createFakeVideoPlayer(),
  };
}
