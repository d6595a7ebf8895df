import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/format';
import { AppText } from '../../../ui/AppText';
import { TextButton } from '../../../ui/TextButton';
import { margins, maxFontScales, MIN_TARGET_SIZE } from '../../../ui/theme';
import { formatDay } from '../shotLabels';
import { useTodayMs } from '../useTodayMs';
import type { DayRow } from './gridRows';
import type { Selection } from './useSelection';

interface DayHeaderProps {
  day: DayRow;
  selection: Selection;
  onSelectDay: (day: DayRow, isSelected: boolean) => void;
}

export function DayHeader({ day, selection, onSelectDay }: DayHeaderProps): ReactElement {
  const todayMs = useTodayMs();
  const isSelected = day.loadedShots.every(selection.isSelected);

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {formatDay(day.startsAt, todayMs)}
      </AppText>
      {selection.isActive ? (
        <TextButton
          label={isSelected ? 'Deselect all' : 'Select all'}
          maxFontSizeMultiplier={maxFontScales.compact}
          onPress={() => onSelectDay(day, !isSelected)}
        />
      ) : (
        <AppText variant="footnote" color="textSecondary">
          {formatCount(day.shotCount, 'shot')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 4,
    paddingHorizontal: margins.list,
  },
  title: { flex: 1 },
});
