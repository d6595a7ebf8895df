import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';
import { useStore } from 'zustand';
import type { Camera, CameraPreviewProps } from '../../services/camera';
import type { LifecycleState } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import type { AudioSession } from '../audio/audioSession';
import type { DeviceOrientation } from './deviceOrientation';
import type { FrameAnalyzer } from './frameAnalyzer';
import { createSessionController } from './sessionController';
import { useUprightPreviewOutput } from './useUprightPreviewOutput';

interface CameraDependencies {
  audioSession: AudioSession;
  deviceOrientation: DeviceOrientation;
  frameAnalyzer: FrameAnalyzer;
  lifecycle: ReadonlyStore<LifecycleState>;
}

export function createCamera(dependencies: CameraDependencies): Camera {
  const { audioSession, deviceOrientation, frameAnalyzer, lifecycle } = dependencies;
  const { frameOutput } = frameAnalyzer;
  const session = createSessionController(audioSession, deviceOrientation);

  function CameraPreview(props: CameraPreviewProps): ReactElement {
    const { outputKind, isAudioEnabled, isOutputMirrored, isHandDetectionEnabled, isBusy } = props;
    const hasAudioInput = outputKind === 'video' && isAudioEnabled;
    const isActive = useStore(lifecycle) === 'active';
    const previewOutput = useUprightPreviewOutput(isActive, isBusy);
    const onStatusChange = useEffectEvent(props.onStatusChange);
    const onObservation = useEffectEvent(props.onObservation);
    const onDetectionError = useEffectEvent(props.onDetectionError);

    useEffect(() => session.open(onStatusChange), []);
    useEffect(() => {
      session.configure({
        previewOutput,
        frameOutput,
        outputKind,
        hasAudioInput,
        isOutputMirrored,
      });
    }, [previewOutput, outputKind, hasAudioInput, isOutputMirrored]);
    useEffect(
      () => frameAnalyzer.start({ isHandDetectionEnabled, onObservation, onDetectionError }),
      [isHandDetectionEnabled],
    );

    return (
      <NativePreviewView
        previewOutput={previewOutput}
        style={StyleSheet.absoluteFill}
        resizeMode="cover"
        // Android's default SurfaceView cannot be clipped to rounded corners.
        implementationMode="compatible"
      />
    );
  }

  return {
    CameraPreview,
    videoFileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    takePhoto: session.takePhoto,
    startRecording: session.startRecording,
  };
}
