// Runs in a worker process.
import type { DetectionConfig } from '../../src/domain/detection';
import { getErrorMessage } from '../detect/commandLine';
import { detectFile, type FileDetection } from '../detect/detectFile';
import type { DatasetItem } from './manifest';

export interface ItemResult extends FileDetection {
  item: DatasetItem;
}

export async function detectItem(item: DatasetItem, config: DetectionConfig): Promise<ItemResult> {
  try {
    return { item, ...(await detectFile(item.filePath, config, item.framesPerSecond)) };
  } catch (cause) {
    throw new Error(`${item.filePath}: ${getErrorMessage(cause)}`, { cause });
  }
}
