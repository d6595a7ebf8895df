import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Fade } from '../../ui/Fade';
import { getTranslucentColor } from '../../ui/theme';
import type { CameraLayout } from './cameraLayout';
import type { CaptureView } from './capture/captureView';

type Edge = 'top' | 'bottom' | 'left' | 'right';

const DIRECTIONS: Record<Edge, Pick<LinearGradientProps, 'start' | 'end'>> = {
  top: { start: [0, 0], end: [0, 1] },
  bottom: { start: [0, 1], end: [0, 0] },
  left: { start: [0, 0], end: [1, 0] },
  right: { start: [1, 0], end: [0, 0] },
};

interface ScrimProps {
  edge: Edge;
  size: DimensionValue;
  /** At the edge, and at the fraction `middle` of `size`. The far end is transparent. */
  opacities: [number, number];
  middle: number;
}

function Scrim({ edge, size, opacities, middle }: ScrimProps): ReactElement {
  const isSideEdge = edge === 'left' || edge === 'right';
  const dimensions = isSideEdge
    ? ({ width: size, height: '100%' } as const)
    : ({ width: '100%', height: size } as const);
  return (
    <LinearGradient
      {...DIRECTIONS[edge]}
      colors={[
        getTranslucentColor('background', opacities[0]),
        getTranslucentColor('background', opacities[1]),
        getTranslucentColor('background', 0),
      ]}
      locations={[0, middle, 1]}
      style={[{ position: 'absolute', [edge]: 0 }, dimensions]}
    />
  );
}

/** Darkens the preview behind the status bar, the tabs and the countdown digit. */
export function Scrims({
  view,
  layout,
}: {
  view: CaptureView;
  layout: CameraLayout;
}): ReactElement {
  const { controlEdge, isScreenLightOn } = layout;
  const digitEdge = ({ bottom: 'bottom', left: 'right', right: 'left' } as const)[controlEdge];
  const digitExtent = layout.screen.isLandscape && !isScreenLightOn ? 0.38 : 0.85;

  return (
    <>
      <Fade style={StyleSheet.absoluteFill}>
        {!view.isBusy && !isScreenLightOn && (
          <>
            <Scrim edge="top" size={130} opacities={[0.8, 0.4]} middle={0.45} />
            <Scrim
              edge={controlEdge}
              size={layout.screen.isLandscape ? 340 : 260}
              opacities={[0.9, 0.78]}
              middle={0.34}
            />
          </>
        )}
      </Fade>
      <Fade style={StyleSheet.absoluteFill}>
        {view.phase === 'countdown' && (
          <Scrim edge={digitEdge} size="100%" opacities={[0.58, 0.5]} middle={digitExtent} />
        )}
      </Fade>
    </>
  );
}
