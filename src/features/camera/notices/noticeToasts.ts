import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ToastContent } from '../../../ui/Toast';
import type { CaptureNotice } from '../capture/captureTypes';

export const NOTICE_TOASTS: Record<CaptureNotice, ToastContent & { isFailure: boolean }> = {
  saveFailed: {
    glyph: TriangleAlert,
    title: 'Not saved',
    message: 'Something went wrong. Try again.',
    isFailure: true,
  },
  saveDelayed: {
    glyph: Hourglass,
    title: 'Still saving',
    message: 'Check the Gallery in a moment.',
    isFailure: false,
  },
  storageFull: {
    glyph: HardDrive,
    title: 'Can’t record',
    message: 'Storage is almost full.',
    isFailure: true,
  },
  storageLimit: {
    glyph: HardDrive,
    title: 'Video saved',
    message: 'Stopped: storage is almost full.',
    isFailure: false,
  },
  durationLimit: {
    glyph: Timer,
    title: 'Video saved',
    message: 'Stopped: 10-minute limit reached.',
    isFailure: false,
  },
  interrupted: {
    glyph: CirclePause,
    title: 'Video saved',
    message: 'Stopped: the camera was interrupted.',
    isFailure: false,
  },
};
