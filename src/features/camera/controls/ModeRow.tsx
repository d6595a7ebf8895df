import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { Icon, type Glyph } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import { ROW_HEIGHT } from '../cameraLayout';
import { Chip } from './Chip';
import { ModeToggle } from './ModeToggle';

interface SettingToggleProps {
  setting: 'screenLightOn' | 'gridOn';
  label: string;
  glyph: Glyph;
}

function SettingToggle({ setting, label, glyph }: SettingToggleProps): ReactElement {
  const { feedback, settings } = useStores();
  const isOn = useStoredSettings()[setting];

  function toggleSetting(): void {
    feedback.playHaptic('selection');
    settings.updateSettings({ [setting]: !isOn });
  }

  return (
    <PressableScale role="switch" aria-label={label} aria-checked={isOn} onPress={toggleSetting}>
      <Chip fill={isOn ? 'accent' : undefined}>
        <Icon glyph={glyph} size={22} color={isOn ? 'textInverse' : 'textPrimary'} />
      </Chip>
    </PressableScale>
  );
}

export function ModeRow(): ReactElement {
  const { width, isLandscape } = useScreenLayout();
  const lightToggle = <SettingToggle setting="screenLightOn" label="Screen light" glyph={Sun} />;
  // In portrait, the outer toggles are centered over the outer tabs.
  const minWidth = isLandscape ? 0 : (width * 2) / 3 + ROW_HEIGHT;

  return (
    <View style={[styles.row, { minWidth }]}>
      {!isLandscape && lightToggle}
      <ModeToggle />
      {isLandscape && lightToggle}
      <SettingToggle setting="gridOn" label="Grid" glyph={Grid3x3} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});
