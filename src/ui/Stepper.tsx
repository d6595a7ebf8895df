import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getAdjustableProps } from './getAdjustableProps';
import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, maxFontScales, MIN_TARGET_SIZE, radii } from './theme';

interface StepperProps {
  label: string;
  /** The value as it is shown. */
  displayText: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, displayText, valueText, value, min, max, onChange } = props;
  const canAdjust = (change: number): boolean => value + change >= min && value + change <= max;

  function adjustValue(change: number): void {
    if (canAdjust(change)) onChange(value + change);
  }

  function renderButton(buttonLabel: string, glyph: Glyph, change: number): ReactElement {
    return (
      <PressableScale
        aria-label={buttonLabel}
        disabled={!canAdjust(change)}
        onPress={() => adjustValue(change)}
        style={styles.button}
      >
        <Icon glyph={glyph} size={18} color={canAdjust(change) ? 'textPrimary' : 'outline'} />
      </PressableScale>
    );
  }

  return (
    <View {...getAdjustableProps(label, valueText, adjustValue)} style={styles.stepper}>
      {renderButton('Decrease', Minus, -1)}
      <AppText
        variant="headline"
        isCentered
        isTabular
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.value}
      >
        {displayText}
      </AppText>
      {renderButton('Increase', Plus, 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 36 },
});
