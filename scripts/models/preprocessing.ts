// Operators that run before a model, in place of loops that would be too slow in JavaScript.
import { FEATURE_MAP, SAMPLE_COUNT, TAP_COUNT } from '../../src/detection/vision/featureSampling';
import type { Quantization } from './tfliteTables';
import type { Preprocess } from './tfliteWriter';

const TAP_AXIS = 1;

/** Replaces a float RGB input with a uint8 RGBA input. */
export function createRgbaInput(normalization: Quantization): Preprocess {
  return ({ addTensor, addConstant, addOperator }, inputs) =>
    inputs.map(({ index, shape }) => {
      const rgbaShape = [...shape.slice(0, 3), 4];
      const bytes = addTensor(rgbaShape, 'uint8', normalization);
      const floats = addTensor(rgbaShape, 'float32');
      addOperator('dequantize', [bytes], floats);
      addOperator('slice', [floats, addConstant([0, 0, 0, 0]), addConstant(shape)], index);
      return bytes;
    });
}

/**
 * Computes each input as weighted sums of the cells of one feature map. The new inputs are that
 * map, then the cell indices and the weights for each original input.
 */
export const addFeatureSampling: Preprocess = ({ addTensor, addConstant, addOperator }, inputs) => {
  const { size, channelCount } = FEATURE_MAP;
  const featureMap = addTensor([size * size, channelCount], 'float32');
  const samplingInputs = inputs.flatMap(({ index, shape }) => {
    const cellIndices = addTensor([SAMPLE_COUNT, TAP_COUNT], 'int32');
    const weights = addTensor([SAMPLE_COUNT, TAP_COUNT, 1], 'float32');
    const cells = addTensor([SAMPLE_COUNT, TAP_COUNT, channelCount], 'float32');
    const weightedCells = addTensor([SAMPLE_COUNT, TAP_COUNT, channelCount], 'float32');
    const samples = addTensor([SAMPLE_COUNT, channelCount], 'float32');
    addOperator('gather', [featureMap, cellIndices], cells);
    addOperator('multiply', [cells, weights], weightedCells);
    addOperator('sum', [weightedCells, addConstant([TAP_AXIS])], samples);
    addOperator('reshape', [samples, addConstant(shape)], index);
    return [cellIndices, weights];
  });
  return [featureMap, ...samplingInputs];
};
