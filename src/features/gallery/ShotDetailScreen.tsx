import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenToast } from '../../ui/ScreenToast';
import { useToast } from '../../ui/Toast';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { DeleteSheet } from './actions/DeleteSheet';
import { useShotActions } from './actions/useShotActions';
import { ShotDetailLayout } from './detail/ShotDetailLayout';
import { useShotWindow } from './detail/useShotWindow';
import { LoadError } from './LoadError';

const BUTTON_ROW_HEIGHT = 64;

type ShotDetailRoute = RouteProp<Pick<ReactNavigation.RootParamList, 'ShotDetail'>>;

export function ShotDetailScreen(): ReactElement {
  const navigation = useNavigation();
  const { shotId, trigger } = useRoute<ShotDetailRoute>().params;
  const { announce } = useServices().accessibility;
  const { insets, isLandscape } = useScreenLayout();
  const shotWindow = useShotWindow(shotId, trigger);
  const [toast, showToast] = useToast();
  const actions = useShotActions(showToast);
  const hasButtonRow = shotWindow.status === 'loaded' && !isLandscape;
  const closeScreen = (): void => navigation.goBack();

  // After the last shot is deleted, the screen stays for as long as a notice about it does.
  const shouldClose = shotWindow.status === 'empty' && !actions.isDeleting && toast === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    // A flattened view would not receive the escape gesture.
    <View collapsable={false} onAccessibilityEscape={closeScreen} style={styles.screen}>
      {shotWindow.status === 'loaded' ? (
        <ShotDetailLayout shotWindow={shotWindow} actions={actions} onClose={closeScreen} />
      ) : (
        <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <ScreenHeader title="" isModal onBack={closeScreen} />
        </View>
      )}
      {shotWindow.status === 'failed' && <LoadError onRetry={shotWindow.retryLoad} />}
      {shotWindow.status === 'empty' && <EmptyState glyph={Images} title="No more shots." />}
      <ScreenToast
        content={toast}
        bottomOffset={insets.bottom + (hasButtonRow ? BUTTON_ROW_HEIGHT : 0)}
        onAnnounce={announce}
      />
      <DeleteSheet actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
