import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { SheetPrompt } from '../../ui/SheetPrompt';
import { colors, radii } from '../../ui/theme';

export function MicrophonePrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { permissions } = useServices();

  function openSystemSettings(): void {
    permissions.openSystemSettings();
    onClose();
  }

  return (
    <SheetPrompt
      illustration={
        <View style={styles.disc}>
          <Icon glyph={MicOff} size={34} color="accent" />
        </View>
      }
      title="Microphone access is off"
      message="Whistle and Clap need the microphone to hear you. Sound is checked on your phone and never uploaded."
    >
      <Button label="Open Settings" onPress={openSystemSettings} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </SheetPrompt>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 19, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
});
