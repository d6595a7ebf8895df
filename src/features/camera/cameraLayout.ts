import type { ViewStyle } from 'react-native';
import type { Box, Rotation } from '../../domain/geometry';
import type { TabBarEdge } from '../../ui/TabBarContext';
import { margins, MIN_TARGET_SIZE, radii } from '../../ui/theme';
import { TAB_COLUMN_PADDING, TAB_COLUMN_WIDTH, type ScreenLayout } from '../../ui/useScreenLayout';

export const SHUTTER_SIZE = 76;
export const THUMBNAIL_SIZE = 52;
export const ROW_HEIGHT = MIN_TARGET_SIZE;
export const ROW_GAP = 16;
const SHUTTER_TAB_GAP = 12;
const SCREEN_LIGHT_INSET = 36;
/** Safe areas at least this deep belong to displays with a cutout and rounded corners. */
const MIN_CUTOUT_INSET = 40;

/** For each `controlEdge`, the horizontal alignment of content: away from the controls. */
export const LEADING_ALIGNMENTS = {
  bottom: 'center',
  left: 'flex-end',
  right: 'flex-start',
} as const;

/** Every box is in points from the screen's top-left corner. */
export interface CameraLayout {
  screen: ScreenLayout;
  contentRotation: Rotation;
  isScreenLightOn: boolean;
  /** The phone's physical bottom edge, which holds the shutter and the tabs. */
  controlEdge: TabBarEdge;
  chipRow: Box;
  /** Holds banners, toasts and the large element. It extends over `modeRow`. */
  stage: Box;
  modeRow: Box;
  shutterRow: Box;
  preview: Box;
  previewRadius: number;
}

type Regions = Pick<CameraLayout, 'controlEdge' | 'chipRow' | 'stage' | 'modeRow' | 'shutterRow'>;

function getPortraitRegions({ width, height, insets, tabBarHeight }: ScreenLayout): Regions {
  const shutterY = height - tabBarHeight - SHUTTER_TAB_GAP - SHUTTER_SIZE;
  const column = { x: margins.camera, width: width - 2 * margins.camera };
  const chipY = Math.max(insets.top + 4, 24);
  const stageY = chipY + ROW_HEIGHT + 12;
  return {
    controlEdge: 'bottom',
    chipRow: { ...column, y: chipY, height: ROW_HEIGHT },
    stage: { ...column, y: stageY, height: shutterY - ROW_GAP - stageY },
    modeRow: { x: 0, y: shutterY - ROW_GAP - ROW_HEIGHT, width, height: ROW_HEIGHT },
    shutterRow: { x: 0, y: shutterY, width, height: SHUTTER_SIZE },
  };
}

function getLandscapeRegions(screen: ScreenLayout, controlEdge: 'left' | 'right'): Regions {
  const { width, height, insets } = screen;
  const shutterInset = insets[controlEdge] + TAB_COLUMN_WIDTH;
  const controlsWidth = shutterInset + SHUTTER_SIZE + ROW_GAP;
  const leadingInset = Math.max(insets[controlEdge === 'right' ? 'left' : 'right'] + 8, 24);
  const column = {
    x: controlEdge === 'right' ? leadingInset : controlsWidth,
    width: width - leadingInset - controlsWidth,
  };
  const chipY = insets.top + 8;
  const stageY = chipY + ROW_HEIGHT + 12;
  const modeY = height - insets.bottom - 8 - ROW_HEIGHT;
  const shutterX = controlEdge === 'right' ? width - shutterInset - SHUTTER_SIZE : shutterInset;
  return {
    controlEdge,
    chipRow: { ...column, y: chipY, height: ROW_HEIGHT },
    stage: { ...column, y: stageY, height: modeY + ROW_HEIGHT - stageY },
    modeRow: { ...column, y: modeY, height: ROW_HEIGHT },
    shutterRow: { x: shutterX, y: 0, width: SHUTTER_SIZE, height },
  };
}

/** No API reports the display's corner radius. On iPhones it is close to the cutout's inset. */
function estimateDisplayRadius({ insets }: ScreenLayout): number {
  const cutoutInset = Math.max(insets.top, insets.left, insets.right);
  return cutoutInset >= MIN_CUTOUT_INSET ? cutoutInset - 4 : 0;
}

function getInsetPreview(screen: ScreenLayout, { chipRow, modeRow }: Regions): Box {
  const y = chipRow.y + ROW_HEIGHT + ROW_GAP;
  const height = modeRow.y - ROW_GAP - y;
  // A wider landscape preview would crop most of the frame's height.
  const width = screen.isLandscape
    ? Math.min((height * 16) / 9, chipRow.width)
    : screen.width - 2 * SCREEN_LIGHT_INSET;
  return { x: chipRow.x + (chipRow.width - width) / 2, y, width, height };
}

export function computeCameraLayout(
  screen: ScreenLayout,
  rotations: { interfaceRotation: Rotation; contentRotation: Rotation },
  isScreenLightOn: boolean,
): CameraLayout {
  const regions = screen.isLandscape
    ? getLandscapeRegions(screen, rotations.interfaceRotation === 90 ? 'left' : 'right')
    : getPortraitRegions(screen);
  const fullScreen = { x: 0, y: 0, width: screen.width, height: screen.height };
  return {
    ...regions,
    screen,
    contentRotation: rotations.contentRotation,
    isScreenLightOn,
    preview: isScreenLightOn ? getInsetPreview(screen, regions) : fullScreen,
    previewRadius: isScreenLightOn ? radii.sheet : estimateDisplayRadius(screen),
  };
}

export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Positions and clips a layer of the preview. A full-screen one is clipped by the display. */
export function getPreviewStyle(layout: CameraLayout): ViewStyle {
  return {
    ...getBoxStyle(layout.preview),
    borderRadius: layout.isScreenLightOn ? layout.previewRadius : 0,
    overflow: 'hidden',
  };
}

/** The latest shot's button is beside the first tab in portrait, and the last in landscape. */
export function getThumbnailBox({ screen, shutterRow }: CameraLayout): Box {
  const columnHeight = screen.height - 2 * TAB_COLUMN_PADDING;
  const center = screen.isLandscape
    ? { x: shutterRow.x + SHUTTER_SIZE / 2, y: TAB_COLUMN_PADDING + (columnHeight * 5) / 6 }
    : { x: screen.width / 6, y: shutterRow.y + SHUTTER_SIZE / 2 };
  return {
    x: center.x - THUMBNAIL_SIZE / 2,
    y: center.y - THUMBNAIL_SIZE / 2,
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
  };
}
