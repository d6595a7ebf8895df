import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { isPremiumGesture, isSoundGesture, type Gesture } from '../../../domain/gestures';
import { usePermission } from '../../../state/permissions/usePermission';
import { useEffectiveSettings, useIsPremium } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { ButtonRow } from '../list/ButtonRow';
import { SettingsSection } from '../list/SettingsSection';
import { SwitchRow } from '../list/SwitchRow';

const GESTURE_SUBTITLES: Record<Gesture, string> = {
  blink: 'Close both eyes, slowly',
  openPalm: 'Hold up an open hand',
  nod: 'Up and down, twice',
  headShake: 'Turn side to side',
  thumbsUp: 'Hold up a thumb',
  whistle: 'Uses the microphone',
  clap: 'Uses the microphone',
};

interface TriggersSectionProps {
  onMicrophoneDenied: () => void;
}

export function TriggersSection({ onMicrophoneDenied }: TriggersSectionProps): ReactElement {
  const navigation = useNavigation();
  const { permissions, settings } = useStores();
  const { bindings } = useEffectiveSettings();
  const isPremium = useIsPremium();
  const microphone = usePermission('microphone');

  const isLocked = (gesture: Gesture): boolean => isPremiumGesture(gesture) && !isPremium;
  const needsMicrophone = (gesture: Gesture): boolean =>
    isSoundGesture(gesture) && microphone.status !== 'granted';

  async function setGestureEnabled(gesture: Gesture, enabled: boolean): Promise<void> {
    if (isLocked(gesture)) return navigation.navigate('Upgrade');
    if (enabled && needsMicrophone(gesture)) {
      const status = await permissions.request('microphone');
      if (status !== 'granted') return onMicrophoneDenied();
    }
    settings.updateBinding(gesture, { enabled });
  }

  return (
    <SettingsSection title="Triggers">
      {bindings.map(({ gesture, enabled }) => (
        <SwitchRow
          key={gesture}
          glyph={TRIGGER_GLYPHS[gesture]}
          title={TRIGGER_LABELS[gesture]}
          subtitle={
            enabled && needsMicrophone(gesture)
              ? 'Needs microphone access'
              : GESTURE_SUBTITLES[gesture]
          }
          isOn={enabled}
          isLocked={isLocked(gesture)}
          onChange={(isOn) => void setGestureEnabled(gesture, isOn)}
        />
      ))}
      <ButtonRow
        glyph={Route}
        title="Trigger map"
        subtitle="Choose what each trigger does"
        trailingGlyph={ChevronRight}
        isLocked={!isPremium}
        onPress={() => navigation.navigate(isPremium ? 'TriggerMap' : 'Upgrade')}
      />
    </SettingsSection>
  );
}
