import { readFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadLiteRt } from '@litertjs/core';
import initializeCanvasKit from 'canvaskit-wasm';
import { createSkiaApi } from '../../dev/vision/createSkiaApi';
import { loadLiteRtModels } from '../../dev/vision/loadLiteRtModels';
import type { SkiaApi } from '../../src/detection/vision/frameImage';
import type { VisionModels } from '../../src/detection/vision/models';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const WASM_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm');
const MODEL_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/models');

export interface VisionRuntime {
  skia: SkiaApi;
  models: VisionModels;
}

/** LiteRT expects a Web Worker, where this call defines the global `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  // The script is CommonJS inside an ES module package, so Node cannot import it.
  // eslint-disable-next-line @typescript-eslint/no-implied-eval, @typescript-eslint/no-unsafe-call
  new Function('require', '__dirname', source)(require, WASM_DIRECTORY);
}

/** Omits LiteRT's start-up messages about the accelerators that it looked for. */
function printLiteRtError(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) console.error(message);
}

async function loadVisionRuntime(): Promise<VisionRuntime> {
  const skia = createSkiaApi(await initializeCanvasKit());
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { printErr: printLiteRtError },
  });
  // Loading warns, with a stack trace, that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => undefined;
  await loadLiteRt(WASM_DIRECTORY).finally(() => (console.warn = warn));
  const models = await loadLiteRtModels(
    async (name) => new Uint8Array(await readFile(path.join(MODEL_DIRECTORY, `${name}.tflite`))),
  );
  return { skia, models };
}

let runtime: Promise<VisionRuntime> | undefined;

/** Returns the models and Skia, as WebAssembly. LiteRT can be loaded only once per process. */
export function getVisionRuntime(): Promise<VisionRuntime> {
  runtime ??= loadVisionRuntime();
  return runtime;
}
