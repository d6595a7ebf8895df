import type { Builder } from 'flatbuffers';
import { FIELD_INDEX } from './tfliteReader';

const SCHEMA_VERSION = 3;
const MAX_FIELD_COUNT = 5;
const TENSOR_TYPE = { float32: 0, int32: 2, uint8: 3 } as const;
export const BUILTIN_CODE = {
  dequantize: 6,
  multiply: 18,
  reshape: 22,
  gather: 36,
  slice: 65,
  sum: 74,
} as const;

type TensorType = keyof typeof TENSOR_TYPE;

/** A byte maps to `(byte - zeroPoint) * scale`. */
export interface Quantization {
  scale: number;
  zeroPoint: number;
}

/** Builder offsets of the output model's tables. */
export interface ModelTables {
  tensors: number[];
  operators: number[];
  operatorCodes: number[];
  buffers: number[];
}

/** Appends to a model's graph. Tensors are identified by their indices. */
export interface GraphWriter {
  addTensor: (shape: number[], type: TensorType, quantization?: Quantization) => number;
  addConstant: (integers: number[]) => number;
  /** The operator has default options. */
  addOperator: (
    name: keyof typeof BUILTIN_CODE,
    inputIndices: number[],
    outputIndex: number,
  ) => void;
}

export function createGraphWriter(builder: Builder, tables: ModelTables): GraphWriter {
  function addTensor(
    shape: number[],
    type: TensorType,
    quantization?: Quantization,
    bufferIndex = 0,
  ): number {
    const quantizationOffset = quantization ? writeQuantization(builder, quantization) : 0;
    const shapeOffset = writeIntegerVector(builder, shape);
    const nameOffset = builder.createString(`preprocess_${String(tables.tensors.length)}`);
    builder.startObject(MAX_FIELD_COUNT);
    builder.addFieldOffset(FIELD_INDEX.tensor.shape, shapeOffset, 0);
    builder.addFieldInt8(FIELD_INDEX.tensor.type, TENSOR_TYPE[type], 0);
    builder.addFieldInt32(FIELD_INDEX.tensor.buffer, bufferIndex, 0);
    builder.addFieldOffset(FIELD_INDEX.tensor.name, nameOffset, 0);
    builder.addFieldOffset(FIELD_INDEX.tensor.quantization, quantizationOffset, 0);
    return tables.tensors.push(builder.endObject()) - 1;
  }

  return {
    addTensor,
    addConstant(integers) {
      const dataOffset = builder.createByteVector(new Uint8Array(Int32Array.from(integers).buffer));
      builder.startObject(MAX_FIELD_COUNT);
      builder.addFieldOffset(FIELD_INDEX.buffer.data, dataOffset, 0);
      const bufferIndex = tables.buffers.push(builder.endObject()) - 1;
      return addTensor([integers.length], 'int32', undefined, bufferIndex);
    },
    addOperator(name, inputIndices, outputIndex) {
      const codeIndex =
        tables.operatorCodes.push(writeOperatorCode(builder, BUILTIN_CODE[name])) - 1;
      const inputsOffset = writeIntegerVector(builder, inputIndices);
      const outputsOffset = writeIntegerVector(builder, [outputIndex]);
      builder.startObject(MAX_FIELD_COUNT);
      builder.addFieldInt32(FIELD_INDEX.operator.operatorCodeIndex, codeIndex, 0);
      builder.addFieldOffset(FIELD_INDEX.operator.inputs, inputsOffset, 0);
      builder.addFieldOffset(FIELD_INDEX.operator.outputs, outputsOffset, 0);
      tables.operators.push(builder.endObject());
    },
  };
}

function writeQuantization(builder: Builder, { scale, zeroPoint }: Quantization): number {
  builder.startVector(4, 1, 4);
  builder.addFloat32(scale);
  const scaleOffset = builder.endVector();
  builder.startVector(8, 1, 8);
  builder.addInt64(BigInt(zeroPoint));
  const zeroPointOffset = builder.endVector();
  builder.startObject(MAX_FIELD_COUNT);
  builder.addFieldOffset(FIELD_INDEX.quantization.scale, scaleOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.quantization.zeroPoint, zeroPointOffset, 0);
  return builder.endObject();
}

export function writeOperatorCode(builder: Builder, builtinCode: number): number {
  builder.startObject(MAX_FIELD_COUNT);
  builder.addFieldInt8(FIELD_INDEX.operatorCode.deprecatedBuiltinCode, builtinCode, 0);
  builder.addFieldInt32(FIELD_INDEX.operatorCode.builtinCode, builtinCode, 0);
  return builder.endObject();
}

export function writeModel(
  builder: Builder,
  tables: ModelTables,
  inputIndices: number[],
  outputIndices: number[],
): Uint8Array {
  const tensorsOffset = writeOffsetVector(builder, tables.tensors);
  const inputsOffset = writeIntegerVector(builder, inputIndices);
  const outputsOffset = writeIntegerVector(builder, outputIndices);
  const operatorsOffset = writeOffsetVector(builder, tables.operators);
  builder.startObject(MAX_FIELD_COUNT);
  builder.addFieldOffset(FIELD_INDEX.subgraph.tensors, tensorsOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.subgraph.inputs, inputsOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.subgraph.outputs, outputsOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.subgraph.operators, operatorsOffset, 0);
  const subgraphsOffset = writeOffsetVector(builder, [builder.endObject()]);

  const operatorCodesOffset = writeOffsetVector(builder, tables.operatorCodes);
  const buffersOffset = writeOffsetVector(builder, tables.buffers);
  builder.startObject(MAX_FIELD_COUNT);
  builder.addFieldInt32(FIELD_INDEX.model.version, SCHEMA_VERSION, 0);
  builder.addFieldOffset(FIELD_INDEX.model.operatorCodes, operatorCodesOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.model.subgraphs, subgraphsOffset, 0);
  builder.addFieldOffset(FIELD_INDEX.model.buffers, buffersOffset, 0);
  builder.finish(builder.endObject(), 'TFL3');
  return builder.asUint8Array();
}

function writeIntegerVector(builder: Builder, values: number[]): number {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) builder.addInt32(value);
  return builder.endVector();
}

function writeOffsetVector(builder: Builder, offsets: number[]): number {
  builder.startVector(4, offsets.length, 4);
  for (const offset of offsets.toReversed()) builder.addOffset(offset);
  return builder.endVector();
}
