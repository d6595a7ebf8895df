import type { ReactElement } from 'react';
import { useStores } from '../../../state/StoresContext';
import { PressableScale } from '../../../ui/PressableScale';
import { SwitchIndicator } from '../../../ui/SwitchIndicator';
import { getLockableLabel } from '../../../ui/subscriptionLabels';
import { SettingsRow, type RowContent } from './SettingsRow';

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  isLocked?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isLocked = false,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { feedback } = useStores();

  function toggleSwitch(): void {
    onChange(!isOn);
    feedback.playHaptic('selection');
  }

  return (
    <PressableScale
      role="switch"
      aria-label={getLockableLabel(content.title, isLocked)}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={toggleSwitch}
    >
      <SettingsRow {...content}>
        <SwitchIndicator isOn={isOn} isLocked={isLocked} />
      </SettingsRow>
    </PressableScale>
  );
}
