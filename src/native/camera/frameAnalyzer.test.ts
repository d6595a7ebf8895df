import { loadTensorflowModel } from 'react-native-fast-tflite';
import { provider } from 'react-native-vision-camera-worklets';
import { flushPromises } from '../../../test/mocks/mockUtilities';
import { MODEL_NAMES } from '../../detection/vision/models';
import { createFrameAnalyzer } from './frameAnalyzer';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-worklets', () => ({ createSynchronizable: jest.fn() }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: { createRuntimeForThread: jest.fn() },
}));
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/mocks/visionCamera'),
);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}.tflite` }) }),
  },
}));

const runtime = { setOnFrameCallback: jest.fn() };
let analyzer;

beforeEach(() => {
  jest.resetAllMocks();
  provider.createRuntimeForThread.mockReturnValue(runtime);
  analyzer = createFrameAnalyzer(Object.fromEntries(MODEL_NAMES.map((name, id) => [name, id])));
});

async function startAnalysis() {
  const onDetectionError = jest.fn();
  const stopAnalysis = analyzer.start({ onDetectionError });
  await flushPromises();
  return { onDetectionError, stopAnalysis };
}

const getFrameCallback = () => runtime.setOnFrameCallback.mock.lastCall?.[1];

test('loads the models from local files, without delegates', async () => {
  await startAnalysis();

  expect(loadTensorflowModel.mock.calls).toEqual(
    MODEL_NAMES.map((_, id) => [{ url: `file:///${id}.tflite` }, []]),
  );
});

test('reuses the models and the worklet runtime after a restart', async () => {
  (await startAnalysis()).stopAnalysis();

  await startAnalysis();

  expect(loadTensorflowModel).toHaveBeenCalledTimes(MODEL_NAMES.length);
  expect(provider.createRuntimeForThread).toHaveBeenCalledTimes(1);
});

test('removes the frame callback when it stops', async () => {
  (await startAnalysis()).stopAnalysis();

  expect(runtime.setOnFrameCallback).toHaveBeenLastCalledWith(analyzer.frameOutput, undefined);
});

test('installs no frame callback when it stops before the models have loaded', async () => {
  const stopAnalysis = analyzer.start({});

  stopAnalysis();
  await flushPromises();

  expect(getFrameCallback()).toBeUndefined();
});

test('reports one error when the models fail to load', async () => {
  loadTensorflowModel.mockRejectedValue(new Error('Invalid model'));

  const { onDetectionError } = await startAnalysis();

  expect(onDetectionError.mock.calls).toEqual([['Error: Invalid model']]);
});

test('loads the models again at the next start after a failure', async () => {
  loadTensorflowModel.mockRejectedValueOnce(new Error('Invalid model'));
  (await startAnalysis()).stopAnalysis();

  await startAnalysis();

  expect(getFrameCallback()).toBeInstanceOf(Function);
});
