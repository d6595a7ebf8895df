import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { margins } from '../../../ui/theme';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import { ShotActionButtons } from '../actions/ShotActionButtons';
import type { ShotActions } from '../actions/useShotActions';
import { formatDay, formatPosition } from '../shotLabels';
import { useTodayMs } from '../useTodayMs';
import { ShotFacts } from './ShotFacts';
import { ShotViewer } from './ShotViewer';
import type { LoadedShotWindow } from './useShotWindow';

interface ShotDetailLayoutProps {
  shotWindow: LoadedShotWindow;
  actions: ShotActions;
  onClose: () => void;
}

/** Both orientations share one tree, so that rotating does not restart a video. */
export function ShotDetailLayout({
  shotWindow,
  actions,
  onClose,
}: ShotDetailLayoutProps): ReactElement {
  const { insets, isCompact, isLandscape } = useScreenLayout();
  const todayMs = useTodayMs();
  const { shot, index } = shotWindow.current;
  const header = (
    <ScreenHeader
      title={formatDay(shot.createdAt, todayMs)}
      subtitle={formatPosition(index, shotWindow.totalCount)}
      isModal
      onBack={onClose}
    />
  );

  return (
    <View
      aria-hidden={actions.shotsToDelete !== null}
      style={[
        styles.layout,
        isLandscape && styles.landscapeLayout,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!isLandscape && <View style={!isCompact && styles.tallHeader}>{header}</View>}
      <ShotViewer shotWindow={shotWindow} onDismiss={onClose} />
      <View style={[isLandscape && styles.trailingColumn, { paddingBottom: insets.bottom }]}>
        {isLandscape && header}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.facts, !isCompact && styles.tallFacts]}
        >
          <ShotFacts shot={shot} />
        </ScrollView>
        <View style={[styles.buttons, !isCompact && styles.tallButtons]}>
          <ShotActionButtons shots={[shot]} actions={actions} isStacked={isLandscape} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The z-index keeps the viewer's own below the toast and the sheet.
  layout: { flex: 1, zIndex: 0 },
  landscapeLayout: { flexDirection: 'row' },
  trailingColumn: { width: 272 },
  tallHeader: { paddingBottom: 11 },
  facts: { paddingHorizontal: margins.list, paddingVertical: 12 },
  tallFacts: { paddingTop: 31, paddingBottom: 21 },
  buttons: { paddingHorizontal: margins.list },
  tallButtons: { paddingBottom: 12 },
});
