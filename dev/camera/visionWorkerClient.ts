import type { FrameObservation } from '../../src/domain/observation';

export interface AnalysisRequest {
  image: ImageData;
  timestampMs: number;
  isHandDetectionEnabled: boolean;
}

export type AnalysisResponse = { observation: FrameObservation } | { errorMessage: string };

/** Metro bundles any project file that is requested in this form. */
const WORKER_URL = '/dev/camera/visionWorker.bundle?platform=web&dev=true&hot=false';

let worker: Worker | undefined;
let isBusy = false;

export function isWorkerBusy(): boolean {
  return isBusy;
}

/** Runs the real models on one frame. Send the next frame only when the worker is not busy. */
export function analyzeInWorker(request: AnalysisRequest): Promise<FrameObservation> {
  const activeWorker = (worker ??= new Worker(WORKER_URL));
  isBusy = true;
  return new Promise<FrameObservation>((resolve, reject) => {
    activeWorker.onmessage = ({ data }: MessageEvent<AnalysisResponse>) =>
      'observation' in data ? resolve(data.observation) : reject(new Error(data.errorMessage));
    activeWorker.onerror = (event) => reject(new Error(`${WORKER_URL} failed: ${event.message}`));
    activeWorker.postMessage(request, [request.image.data.buffer]);
  }).finally(() => {
    isBusy = false;
  });
}
