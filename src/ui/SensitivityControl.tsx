import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHoldDurationMs, MAX_SENSITIVITY, MIN_SENSITIVITY } from '../domain/sensitivity';
import { AppText } from './AppText';
import { Slider } from './Slider';

const LONGEST_NATURAL_BLINK_MS = 400;

interface SensitivityControlProps {
  sensitivity: number;
  onChange: (sensitivity: number) => void;
}

export function SensitivityControl({
  sensitivity,
  onChange,
}: SensitivityControlProps): ReactElement {
  const holdDurationMs = getHoldDurationMs(sensitivity);
  const holdSeconds = (holdDurationMs / 1000).toFixed(2);

  return (
    <View style={styles.control}>
      <View aria-hidden style={styles.row}>
        <AppText>Sensitivity</AppText>
        <AppText variant="label" color="textSecondary">
          <AppText variant="label" isTabular>
            {sensitivity}
          </AppText>
          {` · hold ${holdSeconds} s`}
        </AppText>
      </View>
      <Slider
        variant="stepped"
        label="Sensitivity"
        valueText={`${sensitivity} of ${MAX_SENSITIVITY}, hold ${holdSeconds} seconds`}
        value={sensitivity}
        min={MIN_SENSITIVITY}
        max={MAX_SENSITIVITY}
        step={1}
        onChange={onChange}
      />
      <View aria-hidden style={styles.row}>
        <AppText variant="footnote" color="textSecondary">
          Relaxed
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Deliberate
        </AppText>
      </View>
      {holdDurationMs <= LONGEST_NATURAL_BLINK_MS && (
        <AppText variant="footnote" color="accent" style={styles.caption}>
          At this level, an ordinary blink can take a photo.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 16, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  caption: { marginTop: 8 },
});
