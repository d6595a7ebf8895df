import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isSpokenGuidanceOn } from '../../../domain/settings';
import { useServices } from '../../../services/ServicesContext';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { SettingsSection } from '../list/SettingsSection';
import { SwitchRow } from '../list/SwitchRow';
import { CountdownLengthRow } from './CountdownLengthRow';

export function CountdownSection(): ReactElement {
  const { updateSettings } = useStores().settings;
  const settings = useStoredSettings();
  const { isScreenReaderEnabled } = useStore(useServices().accessibility.preferences);

  return (
    <SettingsSection title="Countdown">
      <CountdownLengthRow />
      <SwitchRow
        glyph={Volume2}
        title="Countdown sounds"
        subtitle="A beep each second"
        isOn={settings.countdownSoundsOn}
        onChange={(countdownSoundsOn) => updateSettings({ countdownSoundsOn })}
      />
      <SwitchRow
        glyph={Speech}
        title="Spoken guidance"
        subtitle="Talks you into the frame"
        isOn={isSpokenGuidanceOn(settings, isScreenReaderEnabled)}
        onChange={(spokenGuidanceOn) => updateSettings({ spokenGuidanceOn })}
      />
      <SwitchRow
        glyph={Vibrate}
        title="Haptics"
        subtitle="A tick each second"
        isOn={settings.hapticsOn}
        onChange={(hapticsOn) => updateSettings({ hapticsOn })}
      />
    </SettingsSection>
  );
}
