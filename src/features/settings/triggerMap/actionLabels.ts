import Camera from 'lucide-react-native/icons/camera';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import type { TriggerAction } from '../../../domain/triggerBindings';
import type { RowContent } from '../list/SettingsRow';

export const ACTION_LABELS: Record<TriggerAction, RowContent> = {
  photo: { glyph: Camera, title: 'Take photo', subtitle: 'After the countdown' },
  startVideo: { glyph: Video, title: 'Start video', subtitle: 'After the countdown' },
  stopVideo: { glyph: CircleStop, title: 'Stop video', subtitle: 'Right away, with no countdown' },
  toggleVideo: {
    glyph: Repeat,
    title: 'Toggle video',
    subtitle: 'Starts a video, or stops the current one',
  },
};
