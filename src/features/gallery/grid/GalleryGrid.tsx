import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Shot } from '../../../domain/shot';
import { useStores } from '../../../state/StoresContext';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import type { GalleryFeed } from './createGalleryFeed';
import { DayHeader } from './DayHeader';
import { GalleryTile } from './GalleryTile';
import { buildGridRows, COLUMN_COUNT, getDayRange, type DayRow, type GridRow } from './gridRows';
import { SELECTION_BAR_SIZE } from './SelectionBar';
import type { Selection } from './useSelection';

const TILE_GAP = 2;

interface GalleryGridProps {
  feed: GalleryFeed;
  selection: Selection;
  onSelectionError: (error: unknown) => void;
}

export function GalleryGrid({ feed, selection, onSelectionError }: GalleryGridProps): ReactElement {
  const navigation = useNavigation();
  const { listShots } = useStores().shots;
  const { width, insets } = useScreenLayout();
  const { trigger, shots, unloadedDayShotCount } = useStore(feed.state);
  const rows = useMemo(
    () => buildGridRows(shots, unloadedDayShotCount),
    [shots, unloadedDayShotCount],
  );
  const tileWidth = (width - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const listRef = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(listRef);

  function openShot(shot: Shot): void {
    navigation.navigate('ShotDetail', { shotId: shot.id, trigger });
  }

  // The day can continue on pages that are not loaded yet.
  function selectDay(day: DayRow, isSelected: boolean): void {
    listShots({ ...getDayRange(day.startsAt), trigger }).then(
      (dayShots) => selection.setSelected(dayShots, isSelected),
      onSelectionError,
    );
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'day') {
      return <DayHeader day={row} selection={selection} onSelectDay={selectDay} />;
    }
    return (
      <View style={styles.tiles}>
        {row.shots.map((shot, columnIndex) => (
          // A key by column lets a recycled row reuse its tiles.
          <GalleryTile
            key={columnIndex}
            shot={shot}
            width={tileWidth}
            selection={selection}
            onOpen={openShot}
          />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      // Each filter starts at the top.
      key={trigger}
      ref={listRef}
      testID="gallery-grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={() => void feed.loadNextPage()}
      onEndReachedThreshold={2}
      // By default, the list would keep a new day's shots above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: SELECTION_BAR_SIZE + insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
