import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import {
  MODEL_NAMES,
  type ModelName,
  type VisionModel,
  type VisionModels,
} from '../../detection/vision/models';

async function loadModel(name: ModelName, assetId: number): Promise<VisionModel> {
  // fast-tflite cannot read an Android release build's resources. This copies one to a local file.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The asset of model ${name} has no localUri`);
  // No delegates: the library's GPU and Core ML paths have no fallback to the CPU.
  return loadTensorflowModel({ url: localUri }, []);
}

export async function loadModels(assetIds: Record<ModelName, number>): Promise<VisionModels> {
  const entries = await Promise.all(
    MODEL_NAMES.map(async (name) => [name, await loadModel(name, assetIds[name])] as const),
  );
  return Object.fromEntries(entries) as VisionModels;
}
