import type { Services } from '../services/Services';
import { createAudioSession } from './audio/audioSession';
import { createMicrophone } from './audio/microphone';
import { createSoundPlayer } from './audio/soundPlayer';
import { createSpeech } from './audio/speech';
import { MODEL_ASSET_IDS, SOUND_ASSET_IDS } from './bundledAssets';
import { createCamera } from './camera/camera';
import { createDeviceOrientation } from './camera/deviceOrientation';
import { createFrameAnalyzer } from './camera/frameAnalyzer';
import { createAccessibility } from './device/accessibility';
import { createDisplay } from './device/display';
import { haptics } from './device/haptics';
import { createLifecycle } from './device/lifecycle';
import { permissions } from './device/permissions';
import { createSystem } from './device/system';
import { createMediaDecoder } from './media/mediaDecoder';
import { mediaLibrary } from './media/mediaLibrary';
import { sharing } from './media/sharing';
import { createVideoPlayer } from './media/videoPlayer';
import { database } from './storage/database';
import { fileStorage } from './storage/fileStorage';
import { createSubscriptionStore } from './store/subscriptionStore';

/** Call once: the services subscribe to the device for the lifetime of the process. */
export function createNativeServices(): Services {
  const lifecycle = createLifecycle();
  const audioSession = createAudioSession();
  const deviceOrientation = createDeviceOrientation();
  const frameAnalyzer = createFrameAnalyzer(MODEL_ASSET_IDS);

  return {
    accessibility: createAccessibility(),
    camera: createCamera({ audioSession, deviceOrientation, frameAnalyzer, lifecycle }),
    clock: { getTimeMs: Date.now },
    database,
    deviceRotation: deviceOrientation.rotation,
    display: createDisplay(lifecycle),
    fileStorage,
    haptics,
    lifecycle,
    mediaDecoder: createMediaDecoder(lifecycle),
    mediaLibrary,
    microphone: createMicrophone(audioSession),
    permissions,
    sharing,
    soundPlayer: createSoundPlayer(SOUND_ASSET_IDS),
    speech: createSpeech(),
    subscriptionStore: createSubscriptionStore(),
    system: createSystem(),
    videoPlayer: createVideoPlayer(audioSession),
  };
}
