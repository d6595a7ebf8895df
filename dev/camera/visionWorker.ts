// The entry point of the Web Worker that takes the place of the phone's frame worklet.
import { loadLiteRt } from '@litertjs/core';
import initializeCanvasKit from 'canvaskit-wasm';
import { analyzeFrame } from '../../src/detection/vision/analyzeFrame';
import { createVisionContext, type VisionContext } from '../../src/detection/vision/visionContext';
import { getAssetUrl } from '../getAssetUrl';
import { createSkiaApi } from '../vision/createSkiaApi';
import { loadLiteRtModels } from '../vision/loadLiteRtModels';
import type { AnalysisRequest, AnalysisResponse } from './visionWorkerClient';

const LITE_RT_DIRECTORY = 'node_modules/@litertjs/core/wasm';

async function loadContext(): Promise<VisionContext> {
  const canvasKit = await initializeCanvasKit({
    locateFile: (fileName) => getAssetUrl(`node_modules/canvaskit-wasm/bin/${fileName}`),
  });
  // LiteRT passes the global `Module` to Emscripten, and Metro serves its script as source text.
  const locateFile = (fileName: string): string => getAssetUrl(`${LITE_RT_DIRECTORY}/${fileName}`);
  Object.assign(self, { Module: { locateFile, printErr: console.debug } });
  await loadLiteRt(`/[metro-project]/${LITE_RT_DIRECTORY}`);

  const models = await loadLiteRtModels(async (name) => {
    const response = await fetch(getAssetUrl(`assets/models/${name}.tflite`));
    return new Uint8Array(await response.arrayBuffer());
  });
  return createVisionContext(createSkiaApi(canvasKit), models);
}

const context = loadContext();

async function analyzeImage(request: AnalysisRequest): Promise<AnalysisResponse> {
  const { image, timestampMs, isHandDetectionEnabled } = request;
  const { width, height } = image;
  const pixels = new Uint8Array(image.data.buffer);
  const frame = {
    pixels,
    width,
    height,
    bytesPerRow: 4 * width,
    pixelFormat: 'rgba',
    timestampMs,
  } as const;
  try {
    return { observation: analyzeFrame(await context, frame, { isHandDetectionEnabled }) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<AnalysisRequest>) =>
  self.postMessage(await analyzeImage(data));
