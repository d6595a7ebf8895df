import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { SensitivityControl } from '../../../ui/SensitivityControl';
import { ButtonRow } from '../list/ButtonRow';
import { SettingsSection } from '../list/SettingsSection';

export function DetectionSection(): ReactElement {
  const navigation = useNavigation();
  const { feedback, settings } = useStores();
  const { sensitivity } = useStoredSettings();

  function changeSensitivity(nextSensitivity: number): void {
    settings.updateSettings({ sensitivity: nextSensitivity });
    feedback.playHaptic('selection');
  }

  return (
    <SettingsSection title="Detection" separatorInset={16}>
      <SensitivityControl sensitivity={sensitivity} onChange={changeSensitivity} />
      <ButtonRow
        glyph={ScanFace}
        title="Practice gestures"
        subtitle="Try them without taking a photo"
        trailingGlyph={ChevronRight}
        onPress={() => navigation.navigate('Practice')}
      />
    </SettingsSection>
  );
}
