import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/format';
import type { Shot } from '../../../domain/shot';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { colors } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import { formatTime } from '../shotLabels';

export function ShotFacts({ shot }: { shot: Shot }): ReactElement {
  const { isLandscape, isLargeText } = useScreenLayout();
  const isStacked = isLandscape || isLargeText;
  const facts = [
    { name: 'Trigger', value: TRIGGER_LABELS[shot.trigger], glyph: TRIGGER_GLYPHS[shot.trigger] },
    { name: 'Taken', value: formatTime(shot.createdAt) },
    {
      name: 'Countdown',
      value: shot.countdownSec === 0 ? 'None' : formatCount(shot.countdownSec, 'second'),
    },
  ];

  return (
    <View style={[styles.facts, !isStacked && styles.row]}>
      {facts.map(({ name, value, glyph }, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={styles.separator} />}
          <View
            accessible
            aria-label={`${name}, ${value}`}
            style={isStacked ? styles.stackedFact : styles.fact}
          >
            <AppText variant="footnote" color="textSecondary">
              {name}
            </AppText>
            <View style={styles.value}>
              {glyph && <Icon glyph={glyph} size={20} color="accent" />}
              <AppText
                variant="headline"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.valueText}
              >
                {value}
              </AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: 8 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  separator: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
  fact: { flexShrink: 1, gap: 4 },
  stackedFact: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueText: { flexShrink: 1 },
});
