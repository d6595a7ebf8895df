import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Trigger } from '../../domain/gestures';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../state/StoresContext';
import { ScreenToast } from '../../ui/ScreenToast';
import { useTabBarVariant } from '../../ui/TabBarContext';
import { colors, MIN_TARGET_SIZE } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { DeleteSheet } from './actions/DeleteSheet';
import { ShotActionButtons } from './actions/ShotActionButtons';
import { useShotActions } from './actions/useShotActions';
import { FilterChips } from './grid/FilterChips';
import { GalleryEmptyState } from './grid/GalleryEmptyState';
import { GalleryGrid } from './grid/GalleryGrid';
import { GalleryHeader } from './grid/GalleryHeader';
import { SELECTION_BAR_SIZE, SelectionBar } from './grid/SelectionBar';
import { useGalleryFeed } from './grid/useGalleryFeed';
import { useSelection } from './grid/useSelection';
import { LoadError } from './LoadError';

export function GalleryScreen(): ReactElement {
  const { accessibility, system } = useServices();
  const { insets, tabBarHeight } = useScreenLayout();
  const hasShots = useStore(useStores().shots.state, (state) => state.latestShot !== null);
  const [selectedTrigger, setSelectedTrigger] = useState<Trigger | null>(null);
  // The chips disappear with the last shot, and a filter left behind would hide the next one.
  if (!hasShots && selectedTrigger) setSelectedTrigger(null);

  const feed = useGalleryFeed(selectedTrigger);
  const { status, trigger, shots } = useStore(feed.state);
  const hasTiles = status === 'loaded' && shots.length > 0;
  // Balances the chips, so that both empty states are at the same height.
  const messageInset = tabBarHeight + (hasShots ? MIN_TARGET_SIZE : 0);
  const [toast, showToast] = useToast();
  const selection = useSelection();
  const actions = useShotActions(showToast, selection.endSelection);
  useTabBarVariant(selection.isActive ? 'hidden' : 'standard');

  function selectTrigger(nextTrigger: Trigger | null): void {
    // Delete must not include shots that the new filter hides.
    if (selection.isActive && nextTrigger !== selectedTrigger) selection.startSelection();
    setSelectedTrigger(nextTrigger);
  }

  function reportSelectionError(error: unknown): void {
    system.logError('selectDay', error);
    showToast({ glyph: TriangleAlert, title: 'Couldn’t select that day', message: 'Try again.' });
  }

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={actions.shotsToDelete !== null}
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: hasTiles ? 0 : messageInset },
        ]}
      >
        <GalleryHeader selection={selection} canSelect={hasTiles} />
        {hasShots && <FilterChips selectedTrigger={selectedTrigger} onSelect={selectTrigger} />}
        {status === 'loading' && (
          <ActivityIndicator color={colors.textSecondary} style={styles.fill} />
        )}
        {status === 'failed' && (
          <LoadError onRetry={() => void feed.reloadShots(selectedTrigger)} />
        )}
        {status === 'loaded' && !hasTiles && (
          <GalleryEmptyState trigger={trigger} onClearFilter={() => selectTrigger(null)} />
        )}
        {hasTiles && (
          <GalleryGrid feed={feed} selection={selection} onSelectionError={reportSelectionError} />
        )}
        <SelectionBar>
          {selection.isActive && <ShotActionButtons shots={selection.shots} actions={actions} />}
        </SelectionBar>
      </View>
      <ScreenToast
        content={toast}
        bottomOffset={selection.isActive ? SELECTION_BAR_SIZE + insets.bottom : tabBarHeight}
        onAnnounce={accessibility.announce}
      />
      <DeleteSheet actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
