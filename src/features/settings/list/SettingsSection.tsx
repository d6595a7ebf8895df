import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { colors, radii } from '../../../ui/theme';

const ROW_TEXT_INSET = 54;

interface SettingsSectionProps {
  title: string;
  separatorInset?: number;
  children: ReactNode;
}

/** A titled card with a separator between its children. */
export function SettingsSection({
  title,
  separatorInset = ROW_TEXT_INSET,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.card}>
        {Children.map(children, (child, index) => (
          <>
            {index > 0 && <View style={[styles.separator, { marginLeft: separatorInset }]} />}
            {child}
          </>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 8, paddingHorizontal: 16 },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  separator: { height: 1, marginTop: -1, backgroundColor: colors.border },
});
