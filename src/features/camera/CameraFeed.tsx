import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../state/permissions/usePermission';
import { useStoredSettings } from '../../state/settings/useSettings';
import { colors } from '../../ui/theme';
import { getPreviewStyle, type CameraLayout } from './cameraLayout';
import type { Capture } from './capture/useCapture';

interface CameraFeedProps {
  capture: Capture;
  layout: CameraLayout;
}

export function CameraFeed({ capture, layout }: CameraFeedProps): ReactElement {
  const { session, view, detection } = capture;
  const { CameraPreview } = useServices().camera;
  const { mirrorPhotosOn } = useStoredSettings();
  const microphone = usePermission('microphone');

  return (
    <View style={[getPreviewStyle(layout), styles.feed]}>
      {session.isPreviewMounted && (
        <CameraPreview
          key={session.previewKey}
          outputKind={view.outputKind}
          isAudioEnabled={microphone.status === 'granted'}
          isOutputMirrored={mirrorPhotosOn}
          isBusy={view.isBusy}
          onStatusChange={session.setStatus}
          {...detection.previewProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { backgroundColor: colors.background },
});
