import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { BannerText } from './Banner';

export const BANNER_TEXTS = {
  visionFailed: {
    glyph: EyeOff,
    title: 'Gestures aren’t working',
    message: 'Detection couldn’t start. The shutter button still works.',
  },
  microphoneFailed: {
    glyph: MicOff,
    title: 'Sounds aren’t working',
    message: 'The microphone isn’t responding. The shutter button still works.',
  },
  silentRecording: {
    glyph: MicOff,
    title: 'This video has no sound',
    message: 'Turn on microphone access to record sound next time.',
  },
  microphoneDenied: {
    glyph: MicOff,
    title: 'Microphone access is off',
    message: 'Whistle and Clap can’t hear you, and videos have no sound.',
  },
  silentVideoMode: {
    glyph: MicOff,
    title: 'Videos will have no sound',
    message: 'Turn on microphone access to record sound.',
  },
  libraryDenied: {
    glyph: Images,
    title: 'Kept in the app for now',
    message: 'Allow Photos access to add your shots to your library.',
  },
  storageFull: {
    glyph: HardDrive,
    title: 'Storage is full',
    message: 'Your shots are kept in the app. Free up space to add them to your library.',
  },
  exportFailed: {
    glyph: Images,
    title: 'Kept in the app for now',
    message: 'Some shots couldn’t be added to your library.',
  },
  settingsNotSaved: {
    glyph: TriangleAlert,
    title: 'Settings not saved',
    message: 'Your changes last until you close the app.',
  },
  noTrigger: {
    glyph: Hand,
    title: 'No trigger is on',
    message: 'Only the shutter button takes a shot.',
  },
} satisfies Record<string, BannerText>;

export type BannerId = keyof typeof BANNER_TEXTS;
