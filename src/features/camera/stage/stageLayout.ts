import type { ViewStyle } from 'react-native';
import type { Box } from '../../../domain/geometry';
import {
  getBoxStyle,
  LEADING_ALIGNMENTS,
  ROW_GAP,
  ROW_HEIGHT,
  type CameraLayout,
} from '../cameraLayout';

/** Fits the widest large element inside the screen light's inset preview. */
const SCREEN_LIGHT_SCALE = 0.84;

export function getBoxAboveModeRow({ stage }: CameraLayout): Box {
  return { ...stage, height: stage.height - ROW_HEIGHT - ROW_GAP };
}

/** Positions a large element, and keeps it upright under rotation lock. */
export function getElementStyle(
  layout: CameraLayout,
  { hasModeRow = false, isCentered = false, sizesItself = false } = {},
): ViewStyle {
  const { controlEdge, contentRotation, isScreenLightOn } = layout;
  const stage = hasModeRow ? getBoxAboveModeRow(layout) : layout.stage;
  const isAboveShutter = controlEdge === 'bottom' && contentRotation === 0 && !isCentered;
  return {
    ...getBoxStyle(isScreenLightOn ? layout.preview : stage),
    alignItems: LEADING_ALIGNMENTS[controlEdge],
    justifyContent: isAboveShutter ? 'flex-end' : 'center',
    transform: [
      { rotate: `${contentRotation}deg` },
      { scale: isScreenLightOn && !sizesItself ? SCREEN_LIGHT_SCALE : 1 },
    ],
  };
}
