import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../../domain/geometry';
import { getAdjustableProps } from '../../../ui/getAdjustableProps';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import { describeShot, formatPosition } from '../shotLabels';
import { useTodayMs } from '../useTodayMs';
import { Pager } from './Pager';
import { ShotPage } from './ShotPage';
import type { LoadedShotWindow } from './useShotWindow';

interface ShotViewerProps {
  shotWindow: LoadedShotWindow;
  onDismiss: () => void;
}

export function ShotViewer({ shotWindow, onDismiss }: ShotViewerProps): ReactElement {
  const { entries, current, totalCount, selectIndex } = shotWindow;
  const todayMs = useTodayMs();
  const { width, height } = useScreenLayout();
  const [viewportSize, setViewportSize] = useState<Size>({ width, height });
  const [isZoomed, setIsZoomed] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportSize({ width: layout.width, height: layout.height });
  }

  const pages = entries
    .filter(({ index }) => Math.abs(index - current.index) <= 1)
    .map(({ shot, index }) => ({
      key: shot.id,
      index,
      content: (
        <ShotPage
          shot={shot}
          isCurrent={index === current.index}
          viewportSize={viewportSize}
          onZoomChange={setIsZoomed}
        />
      ),
    }));

  return (
    <View onLayout={handleLayout} style={styles.viewer}>
      {/* Outside the pages, so that it keeps the screen reader's focus when the page changes. */}
      <View
        {...getAdjustableProps(
          describeShot(current.shot, todayMs),
          formatPosition(current.index, totalCount),
          (direction) => selectIndex(current.index + direction),
        )}
        style={StyleSheet.absoluteFill}
      />
      <Pager
        pages={pages}
        currentIndex={current.index}
        width={viewportSize.width}
        isSwipeEnabled={!isZoomed}
        onSelectIndex={selectIndex}
        onDismiss={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A shot that is dragged down passes over the facts and buttons.
  viewer: { flex: 1, zIndex: 1 },
});
