import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/format';
import type { Shot } from '../../../domain/shot';
import { useAppearance } from '../../../ui/AppearanceContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { SelectionMark } from '../../../ui/SelectionMark';
import { colors, getTranslucentColor, maxFontScales, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { describeShot } from '../shotLabels';
import { ShotThumbnail } from '../ShotThumbnail';
import { useTodayMs } from '../useTodayMs';
import type { Selection } from './useSelection';

const BADGE_SIZE = 28;
const BADGE_INSET = 6;

interface GalleryTileProps {
  shot: Shot;
  width: number;
  selection: Selection;
  onOpen: (shot: Shot) => void;
}

export function GalleryTile({ shot, width, selection, onOpen }: GalleryTileProps): ReactElement {
  const todayMs = useTodayMs();
  const isSelected = selection.isSelected(shot);
  const toggleSelected = (): void => selection.setSelected([shot], !isSelected);
  // Unlike `Overlay`, a badge has no blur: dozens of blur views would slow scrolling.
  const badgeStyle = [styles.badge, useAppearance().isReduceTransparencyEnabled && styles.opaque];

  return (
    <PressableScale
      role={selection.isActive ? 'checkbox' : 'button'}
      aria-label={describeShot(shot, todayMs)}
      aria-checked={selection.isActive ? isSelected : undefined}
      onPress={selection.isActive ? toggleSelected : () => onOpen(shot)}
      onLongPress={toggleSelected}
      style={[styles.tile, { width }]}
    >
      <ShotThumbnail shot={shot} style={StyleSheet.absoluteFill} />
      {isSelected && <View style={styles.selectionBorder} />}
      <View testID={`${shot.trigger}-badge`} style={badgeStyle}>
        <Icon glyph={TRIGGER_GLYPHS[shot.trigger]} size={16} />
      </View>
      {shot.durationSec !== null && (
        <View style={[badgeStyle, styles.durationBadge]}>
          <Icon glyph={Play} size={10} isFilled />
          <AppText variant="footnote" weight="medium" maxFontSizeMultiplier={maxFontScales.compact}>
            {formatDuration(shot.durationSec)}
          </AppText>
        </View>
      )}
      {selection.isActive && (
        <View style={styles.selectionMark}>
          <SelectionMark isSelected={isSelected} isOverImage />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 4 / 5,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: BADGE_INSET,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: getTranslucentColor('background', 0.74),
  },
  opaque: { backgroundColor: colors.surface },
  durationBadge: { gap: 4, paddingHorizontal: 9 },
  selectionBorder: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: getTranslucentColor('black', 0.2),
  },
  selectionMark: { position: 'absolute', top: 8, right: 8 },
});
