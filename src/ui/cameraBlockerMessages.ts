import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CameraBlocker } from '../domain/cameraBlocker';
import type { MessageScreenProps } from './MessageScreen';

const PRIVACY_NOTE = 'The camera feed never leaves your phone.';
const CAMERA_PURPOSE = 'The app needs the front camera to see your gestures and take your picture.';

export const CAMERA_BLOCKER_MESSAGES: Record<
  CameraBlocker,
  Omit<MessageScreenProps, 'onAction'>
> = {
  permissionRequired: {
    glyph: Camera,
    title: 'Turn on the camera',
    message: CAMERA_PURPOSE,
    privacyNote: PRIVACY_NOTE,
    actionLabel: 'Continue',
  },
  permissionDenied: {
    glyph: CameraOff,
    title: 'Camera access is off',
    message: `${CAMERA_PURPOSE} Turn on Camera in Settings.`,
    privacyNote: PRIVACY_NOTE,
    actionLabel: 'Open Settings',
  },
  missing: {
    glyph: CameraOff,
    title: 'No front camera',
    message:
      'The app can’t find a front camera on this device. Your shots are still in the Gallery.',
    actionLabel: 'Try again',
  },
  failed: {
    glyph: TriangleAlert,
    title: 'The camera stopped',
    message: 'Close any other app that uses the camera, then try again.',
    actionLabel: 'Try again',
  },
  interrupted: {
    glyph: CameraOff,
    title: 'The camera is busy',
    message:
      'A call or another app is using it, or your phone needs to cool down. It resumes by itself.',
    actionLabel: 'Try again',
  },
  paused: {
    glyph: Pause,
    title: 'Paused.\nTap to resume.',
    message: 'Nobody was in frame for 3 minutes, so the camera stopped to save battery.',
    actionLabel: 'Resume',
  },
};
