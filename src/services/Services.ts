import type { Rotation } from '../domain/geometry';
import type { Microphone, SoundPlayer, Speech } from './audio';
import type { Camera } from './camera';
import type { Accessibility, Clock, Display, Haptics, LifecycleState, System } from './device';
import type { MediaDecoder, MediaLibrary, Sharing, VideoPlayer } from './media';
import type { Permissions } from './permissions';
import type { ReadonlyStore } from './ReadonlyStore';
import type { DatabaseService, FileStorage } from './storage';
import type { SubscriptionStore } from './subscriptionStore';

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface Services {
  accessibility: Accessibility;
  camera: Camera;
  clock: Clock;
  database: DatabaseService;
  /** The phone's physical rotation, which rotation lock does not affect. */
  deviceRotation: ReadonlyStore<Rotation>;
  display: Display;
  fileStorage: FileStorage;
  haptics: Haptics;
  lifecycle: ReadonlyStore<LifecycleState>;
  mediaDecoder: MediaDecoder;
  mediaLibrary: MediaLibrary;
  microphone: Microphone;
  permissions: Permissions;
  sharing: Sharing;
  soundPlayer: SoundPlayer;
  speech: Speech;
  subscriptionStore: SubscriptionStore;
  system: System;
  videoPlayer: VideoPlayer;
}
