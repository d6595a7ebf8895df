import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '../../../domain/shot';
import { Button } from '../../../ui/Button';
import type { ShotActions } from './useShotActions';

interface ShotActionButtonsProps {
  shots: Shot[];
  actions: ShotActions;
  isStacked?: boolean;
}

export function ShotActionButtons({
  shots,
  actions,
  isStacked = false,
}: ShotActionButtonsProps): ReactElement {
  const buttonStyle = !isStacked && styles.column;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Button
        label="Share"
        glyph={Share}
        variant="secondary"
        isDisabled={shots.length === 0 || actions.isSharing}
        onPress={() => void actions.shareShots(shots)}
        style={buttonStyle}
      />
      <Button
        label="Delete"
        glyph={Trash2}
        variant="secondaryDestructive"
        isDisabled={shots.length === 0}
        onPress={() => actions.requestDelete(shots)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  stack: { gap: 8 },
  column: { flex: 1, paddingHorizontal: 8 },
});
