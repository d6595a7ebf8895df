import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePermission } from '../../../state/permissions/usePermission';
import { useStores } from '../../../state/StoresContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { TextButton } from '../../../ui/TextButton';
import { maxFontScales } from '../../../ui/theme';
import { MediaBar } from './MediaBar';

const ACTION_LABELS = {
  undetermined: 'Allow',
  denied: 'Open Settings',
  limited: 'Open Settings',
  granted: 'Try again',
};

/** Says that the shot has no copy in the device library, and offers the step that creates it. */
export function LibraryNotice({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const { shots } = useStores();
  const isStorageFull = useStore(shots.state, (state) => state.exportIssue === 'storageFull');
  const { status, requestAccess } = usePermission('libraryAdd');

  return (
    <MediaBar edge={edge}>
      <View style={styles.notice}>
        <Icon glyph={Images} size={20} />
        <AppText variant="label" maxFontSizeMultiplier={maxFontScales.compact} style={styles.text}>
          {isStorageFull ? 'No space for a library copy' : 'Not in your library yet'}
        </AppText>
        <TextButton
          label={ACTION_LABELS[status]}
          weight="semiBold"
          maxFontSizeMultiplier={maxFontScales.compact}
          onPress={status === 'granted' ? () => void shots.retryExports() : requestAccess}
        />
      </View>
    </MediaBar>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14 },
  text: { flex: 1, paddingVertical: 8 },
});
