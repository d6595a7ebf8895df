import type { SqlJsStatic } from 'sql.js';
import type { Gesture } from '../src/domain/gestures';
import type { Services } from '../src/services/Services';
import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { createFace, createGestureScene } from '../test/fakes/observations';
import { createClap, createWhistle } from '../test/fakes/pcm';
import { seedServices, type Seed } from '../test/fakes/seedServices';
import { createBrowserCamera, type BrowserCamera } from './camera/createBrowserCamera';
import { createVideoSource, type VideoSource } from './camera/createVideoSource';
import { describeDemoScene, type DemoPose } from './camera/demoScene';
import { createAudioInput, SAMPLE_RATE, type AudioInput } from './standIns/audioInput';
import { browserSoundPlayer, browserSpeech } from './standIns/audioOutput';
import { createBrowserFileStorage, type BrowserFileStorage } from './standIns/fileStorage';
import { browserMediaDecoder } from './standIns/mediaDecoder';
import { VideoView } from './standIns/VideoView';

const INJECTED_GESTURE_MS = 1100;
const INJECTED_REST_MS = 300;

type ReplacedService = 'microphone' | 'soundPlayer' | 'speech' | 'videoPlayer';

/** The test fakes, with browser stand-ins for everything that can be seen or heard. */
export interface PreviewServices
  extends
    Omit<FakeServices, ReplacedService | 'camera' | 'fileStorage'>,
    Pick<Services, ReplacedService> {
  camera: BrowserCamera;
  fileStorage: BrowserFileStorage;
}

export interface PreviewControls {
  services: PreviewServices;
  videoSource: VideoSource;
  audioInput: AudioInput;
  seedServices: (seed: Seed) => Promise<void>;
  /** Starts the app, or restarts it with the same stored data. */
  launchApp: () => void;
  /** Sends synthetic observations or sound for `gesture` to the real detectors. */
  injectGesture: (gesture: Gesture) => void;
  /** Shows the demo scene with synthetic observations, which are instant and repeatable. */
  injectDemoScene: (pose: DemoPose) => Promise<void>;
}

export function createPreviewControls(
  sqlJs: SqlJsStatic,
  renderApp: (services: Services) => void,
): PreviewControls {
  const fakes = createFakeServices(sqlJs);
  const fileStorage = createBrowserFileStorage();
  const audioInput = createAudioInput();
  const videoSource = createVideoSource(fakes.deviceRotation);
  const camera = createBrowserCamera({ videoSource, audioInput, fileStorage });
  const services: PreviewServices = {
    ...fakes,
    camera,
    fileStorage,
    mediaDecoder: { ...browserMediaDecoder },
    microphone: audioInput.microphone,
    soundPlayer: browserSoundPlayer,
    speech: browserSpeech,
    system: {
      ...fakes.system,
      openUrl: (url) => void window.open(url),
      logError: (operation, error) => console.info(`${operation} failed:`, error),
    },
    videoPlayer: { VideoView },
  };

  function injectGesture(gesture: Gesture): void {
    if (gesture === 'clap') return audioInput.playSamples(createClap(SAMPLE_RATE));
    if (gesture === 'whistle') {
      return audioInput.playSamples(createWhistle(INJECTED_GESTURE_MS, SAMPLE_RATE));
    }
    let startTimestampMs: number | undefined;
    camera.getInjectedScene = (timestampMs) => {
      startTimestampMs ??= timestampMs + INJECTED_REST_MS;
      const elapsedMs = timestampMs - startTimestampMs;
      if (elapsedMs > INJECTED_GESTURE_MS + INJECTED_REST_MS) return null;
      const isGesturing = elapsedMs >= 0 && elapsedMs <= INJECTED_GESTURE_MS;
      return isGesturing ? createGestureScene(gesture, elapsedMs) : { faces: [createFace()] };
    };
  }

  async function injectDemoScene(pose: DemoPose): Promise<void> {
    await videoSource.showDemoPose(pose);
    camera.getInjectedScene = () => ({
      ...describeDemoScene(pose, videoSource.getFrameSize(), videoSource.subjectScale),
      brightness: 0.5 * videoSource.lightLevel,
    });
  }

  return {
    services,
    videoSource,
    audioInput,
    seedServices: (seed) => seedServices(services, seed),
    launchApp: () => renderApp(services),
    injectGesture,
    injectDemoScene,
  };
}
