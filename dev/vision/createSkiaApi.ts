import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '../../src/detection/vision/frameImage';

/** Returns React Native Skia's API, implemented on CanvasKit. */
export function createSkiaApi(canvasKit: CanvasKit): SkiaApi {
  return JsiSkApi(canvasKit);
}
