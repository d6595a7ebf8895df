import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import type { Size } from '../domain/geometry';
import { maxFontScales } from './theme';

const MIN_INSET = 16;
const COMPACT_HEIGHT = 700;

/** The tab bar's size without the safe area. It floats over the tab screens. */
export const TAB_BAR_SIZE = 52;
/** In landscape, the tabs form a column. */
export const TAB_COLUMN_WIDTH = 64;
export const TAB_COLUMN_PADDING = 28;

export interface ScreenLayout extends Size {
  /** The safe area, at least 16 at the top and bottom. */
  insets: EdgeInsets;
  /** Including the safe area. */
  tabBarHeight: number;
  isLandscape: boolean;
  /** A small phone, or any phone in landscape. */
  isCompact: boolean;
  /** Text is too large for side-by-side layouts. */
  isLargeText: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const insets = {
    ...safeArea,
    top: Math.max(safeArea.top, MIN_INSET),
    bottom: Math.max(safeArea.bottom, MIN_INSET),
  };
  return {
    width,
    height,
    insets,
    tabBarHeight: TAB_BAR_SIZE + insets.bottom,
    isLandscape: width > height,
    isCompact: height < COMPACT_HEIGHT,
    isLargeText: fontScale > maxFontScales.compact,
  };
}
