import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Gesture } from '../../../domain/gestures';
import { getEnabledGestures, getVideoStopGestures } from '../../../domain/triggerBindings';
import { usePermission } from '../../../state/permissions/usePermission';
import { Fade } from '../../../ui/Fade';
import { Icon } from '../../../ui/Icon';
import { maxFontScales } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { getBoxStyle, LEADING_ALIGNMENTS } from '../cameraLayout';
import type { ViewfinderState } from '../ViewfinderState';
import { Chip, ChipText } from './Chip';
import { StatusChip } from './StatusChip';

function getVisibleGestures({ view }: ViewfinderState): Gesture[] {
  if (!view.isBusy) return getEnabledGestures(view.bindings);
  if (view.phase === 'recording') return getVideoStopGestures(view.bindings);
  return view.request.trigger === 'manual' ? [] : [view.request.trigger];
}

function isHighlighted(gesture: Gesture, { view, hold, hint }: ViewfinderState): boolean {
  if (hold) return hold.gesture === gesture;
  if (hint?.type === 'tooFar') return hint.gesture === gesture;
  return view.isBusy && view.phase !== 'recording';
}

function TriggerIndicator(state: ViewfinderState): ReactElement | null {
  const gestures = getVisibleGestures(state);
  if (gestures.length === 0) return null;
  const names = gestures.map((gesture) => TRIGGER_LABELS[gesture]).join(', ');
  const iconSize = gestures.length > 4 ? 20 : 24;

  return (
    <Chip accessible aria-label={`Active triggers: ${names}`} style={styles.triggers}>
      {gestures.map((gesture) => (
        <View key={gesture} style={[styles.trigger, { width: iconSize * 1.42 }]}>
          <Icon
            glyph={TRIGGER_GLYPHS[gesture]}
            size={iconSize}
            color={isHighlighted(gesture, state) ? 'accent' : 'textPrimary'}
          />
        </View>
      ))}
    </Chip>
  );
}

function NoSoundIndicator(): ReactElement {
  return (
    <Chip style={styles.noSound}>
      <Icon glyph={MicOff} size={20} />
      <ChipText
        variant="label"
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.shrinkable}
      >
        No sound
      </ChipText>
    </Chip>
  );
}

export function ChipRow(state: ViewfinderState): ReactElement {
  const { view, layout } = state;
  const hasMicrophone = usePermission('microphone').status === 'granted';
  const isSilentRecording = view.phase === 'recording' && !hasMicrophone;
  const justifyContent =
    layout.controlEdge === 'bottom' ? 'space-between' : LEADING_ALIGNMENTS[layout.controlEdge];

  return (
    <Fade style={[getBoxStyle(layout.chipRow), styles.row, { justifyContent }]}>
      {view.phase !== 'cooldown' && (
        <>
          <StatusChip {...state} />
          {isSilentRecording ? <NoSoundIndicator /> : <TriggerIndicator {...state} />}
        </>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  triggers: { flexShrink: 1, paddingHorizontal: 9 },
  trigger: { flexShrink: 1, alignItems: 'center' },
  noSound: { flexShrink: 1, gap: 8, paddingHorizontal: 14 },
  shrinkable: { flexShrink: 1 },
});
