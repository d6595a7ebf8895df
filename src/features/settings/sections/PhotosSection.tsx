import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { SettingsSection } from '../list/SettingsSection';
import { SwitchRow } from '../list/SwitchRow';

export function PhotosSection(): ReactElement {
  const { updateSettings } = useStores().settings;
  const settings = useStoredSettings();

  return (
    <SettingsSection title="Photos">
      <SwitchRow
        glyph={ArrowLeftRight}
        title="Mirror photos"
        subtitle="Save them as you see them"
        isOn={settings.mirrorPhotosOn}
        onChange={(mirrorPhotosOn) => updateSettings({ mirrorPhotosOn })}
      />
      <SwitchRow
        glyph={Eye}
        title="Wait for open eyes"
        subtitle="Holds the shot if someone blinks"
        isOn={settings.waitForOpenEyesOn}
        onChange={(waitForOpenEyesOn) => updateSettings({ waitForOpenEyesOn })}
      />
    </SettingsSection>
  );
}
