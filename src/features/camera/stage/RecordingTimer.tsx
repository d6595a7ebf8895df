import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimer } from '../../../domain/format';
import type { Gesture } from '../../../domain/gestures';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Overlay } from '../../../ui/Overlay';
import { maxFontScales, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { VectorDigits } from './VectorDigits';

const CHARACTER_OFFSETS = [0, 112, 198, 284, 396];
const SHORT_LABELS = { ...TRIGGER_LABELS, openPalm: 'Palm', manual: 'Tap' };

interface RecordingTimerProps {
  elapsedSec: number;
  stopGesture: Gesture | null;
}

export function RecordingTimer({ elapsedSec, stopGesture }: RecordingTimerProps): ReactElement {
  const trigger = stopGesture ?? 'manual';
  const label = SHORT_LABELS[trigger];
  // A two-word name fills the first line.
  const separator = label.includes(' ') ? '\n' : ' ';
  return (
    <Overlay style={styles.card}>
      <VectorDigits text={formatTimer(elapsedSec)} offsets={CHARACTER_OFFSETS} height={88} />
      <View style={styles.instruction}>
        <Icon glyph={TRIGGER_GLYPHS[trigger]} size={46} />
        <AppText variant="largeTitle" maxFontSizeMultiplier={maxFontScales.fixed}>
          {`${label}${separator}to stop`}
        </AppText>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 26,
    paddingTop: 28,
    paddingBottom: 20,
    borderRadius: radii.sheet,
  },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
