import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import { getElement } from '../../src/detection/math';
import {
  MODEL_NAMES,
  type ModelName,
  type VisionModel,
  type VisionModels,
} from '../../src/detection/vision/models';

const TYPED_ARRAYS = { float32: Float32Array, int32: Int32Array, uint8: Uint8Array };

type TensorBuffer = Tensor['liteRtTensorBuffer'];

/**
 * LiteRT's public `run` is asynchronous, and the frame worklet is not. This is the synchronous call
 * under it. The field is private, so the package version is pinned.
 */
interface CompiledModelInternals {
  liteRtCompiledModel: { run(signatureIndex: number, inputs: TensorBuffer[]): TensorBuffer[] };
}

function createVisionModel(model: CompiledModel): VisionModel {
  const { liteRtCompiledModel } = model as unknown as CompiledModelInternals;
  // Each run overwrites these, as react-native-fast-tflite does, so a stale read fails here too.
  const outputs = model
    .getOutputDetails()
    .map(({ shape }) => new Float32Array(shape.reduce((product, size) => product * size, 1)));

  return {
    runSync(inputs) {
      const inputTensors = model.getInputDetails().map(({ dtype, shape, index }) => {
        const input = getElement(inputs, index);
        return new Tensor(new TYPED_ARRAYS[dtype](input), shape);
      });
      try {
        const inputBuffers = inputTensors.map((tensor) => tensor.liteRtTensorBuffer);
        liteRtCompiledModel.run(0, inputBuffers).forEach((outputBuffer, index) => {
          const tensor = new Tensor(outputBuffer);
          getElement(outputs, index).set(tensor.toTypedArray());
          tensor.delete();
        });
        return outputs.map(({ buffer }) => buffer);
      } finally {
        inputTensors.forEach((tensor) => tensor.delete());
      }
    },
  };
}

/** Compiles the five models for LiteRT's WebAssembly runtime. Call `loadLiteRt` first. */
export async function loadLiteRtModels(
  readModelBytes: (name: ModelName) => Promise<Uint8Array>,
): Promise<VisionModels> {
  const entries = await Promise.all(
    MODEL_NAMES.map(async (name) => {
      const model = await loadAndCompile(await readModelBytes(name), { accelerator: 'wasm' });
      return [name, createVisionModel(model)];
    }),
  );
  return Object.fromEntries(entries) as VisionModels;
}
