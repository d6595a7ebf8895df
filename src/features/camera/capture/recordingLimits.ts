import type { CaptureDependencies } from './captureTypes';

export const MAX_RECORDING_DURATION_SEC = 600;
const MIN_FREE_SPACE_BYTES = 200_000_000;

/** Returns the free space above the reserved 200 MB, or null when it is unknown. */
export function getRecordableBytes({ fileStorage }: CaptureDependencies): number | null {
  const freeSpaceBytes = fileStorage.getFreeSpaceBytes();
  return freeSpaceBytes === null ? null : freeSpaceBytes - MIN_FREE_SPACE_BYTES;
}

export function isStorageLow(dependencies: CaptureDependencies): boolean {
  const recordableBytes = getRecordableBytes(dependencies);
  return recordableBytes !== null && recordableBytes <= 0;
}
