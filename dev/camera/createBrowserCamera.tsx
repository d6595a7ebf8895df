import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { FrameObservation } from '../../src/domain/observation';
import { isQuarterTurn } from '../../src/domain/previewMapping';
import type { Camera, CameraPreviewProps } from '../../src/services/camera';
import type { FileStorage } from '../../src/services/storage';
import { useRotation } from '../../src/state/triggers/useRotation';
import { useScreenLayout } from '../../src/ui/useScreenLayout';
import { createObservation } from '../../test/fakes/observations';
import { encodeJpeg } from '../mediaElements';
import type { AudioInput } from '../standIns/audioInput';
import type { VideoSource } from './createVideoSource';
import { recordCanvas } from './recordCanvas';
import { analyzeInWorker, isWorkerBusy } from './visionWorkerClient';

const FRAME_INTERVAL_MS = 67;

export interface BrowserCamera extends Camera {
  previewProps: CameraPreviewProps | null;
  /** While set, each frame reports this error in place of an observation. */
  detectionErrorMessage: string | null;
  /** While this returns a scene, the scene replaces the models' output. */
  getInjectedScene: (timestampMs: number) => Partial<FrameObservation> | null;
}

interface BrowserCameraOptions {
  videoSource: VideoSource;
  audioInput: AudioInput;
  fileStorage: FileStorage;
}

export function createBrowserCamera({
  videoSource,
  audioInput,
  fileStorage,
}: BrowserCameraOptions): BrowserCamera {
  function processFrame(canvas: HTMLCanvasElement): void {
    const context = videoSource.drawFrame(canvas, false);
    const { previewProps, detectionErrorMessage } = camera;
    if (!previewProps || isWorkerBusy()) return;
    if (detectionErrorMessage !== null) return previewProps.onDetectionError(detectionErrorMessage);

    const timestampMs = videoSource.advanceClock();
    const frameSize = videoSource.getFrameSize();
    const scene = camera.getInjectedScene(timestampMs);
    if (scene)
      return previewProps.onObservation(createObservation({ ...scene, timestampMs, frameSize }));

    const { isHandDetectionEnabled } = previewProps;
    const image = context.getImageData(0, 0, frameSize.width, frameSize.height);
    analyzeInWorker({ image, timestampMs, isHandDetectionEnabled }).then(
      (observation) => camera.previewProps?.onObservation(observation),
      (error: unknown) => camera.previewProps?.onDetectionError(String(error)),
    );
  }

  function attachPreview(props: CameraPreviewProps): () => void {
    camera.previewProps = props;
    return () => {
      camera.previewProps = null;
    };
  }

  function CameraPreview(props: CameraPreviewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const { contentRotation } = useRotation(useScreenLayout().isLandscape);

    useEffect(() => attachPreview(props));
    useEffect(() => {
      camera.previewProps?.onStatusChange('running');
      const timer = setInterval(
        () => canvasRef.current && processFrame(canvasRef.current),
        FRAME_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, []);

    const isSideways = isQuarterTurn(contentRotation);
    const canvasStyle: CSSProperties = {
      position: 'absolute',
      left: '50%',
      top: '50%',
      width: isSideways ? '100cqh' : '100cqw',
      height: isSideways ? '100cqw' : '100cqh',
      objectFit: 'cover',
      transform: `translate(-50%, -50%) rotate(${contentRotation}deg) scaleX(-1)`,
    };
    return (
      <div style={{ position: 'absolute', inset: 0, containerType: 'size' }}>
        <canvas ref={canvasRef} style={canvasStyle} />
      </div>
    );
  }

  function drawOutputFrame(canvas: HTMLCanvasElement): void {
    videoSource.drawFrame(canvas, camera.previewProps?.isOutputMirrored ?? false);
  }

  const camera: BrowserCamera = {
    CameraPreview,
    videoFileExtension: 'webm',
    previewProps: null,
    detectionErrorMessage: null,
    getInjectedScene: () => null,
    async takePhoto() {
      const canvas = document.createElement('canvas');
      drawOutputFrame(canvas);
      return encodeJpeg(canvas);
    },
    async startRecording({ fileName }) {
      const audioTracks = camera.previewProps?.isAudioEnabled ? audioInput.stream.getTracks() : [];
      const { stop, file } = recordCanvas(drawOutputFrame, FRAME_INTERVAL_MS, audioTracks);
      const finished = file
        .then((blob) => fileStorage.moveFile(URL.createObjectURL(blob), fileName))
        .then(() => 'stopped' as const);
      return { stop, finished };
    },
  };
  return camera;
}
