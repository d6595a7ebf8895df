import { getCallOrder, silenceWarnings } from '../../../test/mocks/mockUtilities';
import { renderNativeCamera } from '../../../test/mocks/renderNativeCamera';
import {
  emitSessionEvent,
  getConnectedOutputs,
  nativeCamera,
  resetCamera,
  VisionCamera,
} from '../../../test/mocks/visionCamera';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/mocks/visionCamera'),
);

beforeEach(() => {
  resetCamera();
  silenceWarnings();
});

function getSessionCalls(otherMocks = {}) {
  const { configure, start, stop, dispose } = nativeCamera.session;
  return getCallOrder({ configure, start, stop, dispose, ...otherMocks }).join(' ');
}

describe('outputs', () => {
  test.each([
    ['photo', ['preview', 'frame', 'photo']],
    ['video', ['preview', 'frame', 'video']],
    [null, ['preview', 'frame']],
  ])('outputKind %s connects %j', async (outputKind, expectedTypes) => {
    await renderNativeCamera({ outputKind });

    expect(Object.keys(getConnectedOutputs())).toEqual(expectedTypes);
  });

  test.each([
    ['photo', false, 'off'],
    ['photo', true, 'on'],
    ['video', false, 'off'],
    ['video', true, 'on'],
  ])(
    'only the %s output follows isOutputMirrored %s',
    async (outputKind, isOutputMirrored, mirrorMode) => {
      await renderNativeCamera({ outputKind, isOutputMirrored });

      expect(getConnectedOutputs()).toMatchObject({
        preview: { mirrorMode: 'auto' },
        frame: { mirrorMode: 'off' },
        [outputKind]: { mirrorMode },
      });
    },
  );

  test('requests JPEG photos at the highest resolution', async () => {
    await renderNativeCamera();

    expect(getConnectedOutputs().photo.options).toMatchObject({
      containerFormat: 'jpeg',
      targetResolution: 'HIGHEST_4_3',
    });
  });

  test('lets the video output alone select the device format', async () => {
    await renderNativeCamera({ outputKind: 'video' });

    const [[connection]] = nativeCamera.session.configure.mock.lastCall;
    expect(connection.constraints).toMatchObject([{ resolutionBias: { type: 'video' } }]);
  });

  test.each([true, false])(
    'passes isAudioEnabled %s to the video output',
    async (isAudioEnabled) => {
      await renderNativeCamera({ outputKind: 'video', isAudioEnabled });

      expect(getConnectedOutputs().video.options.enableAudio).toBe(isAudioEnabled);
    },
  );
});

describe('call order', () => {
  test('holds the audio input until the camera has detached the microphone', async () => {
    const { audioSession, unmount } = await renderNativeCamera({
      outputKind: 'video',
      isAudioEnabled: true,
    });

    await unmount();

    expect(getSessionCalls(audioSession)).toBe(
      'acquireInput configure start stop configure dispose releaseInput',
    );
    expect(getConnectedOutputs()).toEqual({});
  });

  test('does not hold the audio input in photo mode', async () => {
    const { audioSession } = await renderNativeCamera({ isAudioEnabled: true });

    expect(getSessionCalls(audioSession)).toBe('acquireInput configure releaseInput start');
  });

  test('disposes of the session of one preview before it creates the next', async () => {
    const { setProps, unmount } = await renderNativeCamera();

    unmount();
    await setProps();

    expect(getSessionCalls({ create: VisionCamera.createCameraSession })).toBe(
      'create configure start stop configure dispose create configure start',
    );
  });

  test('releases the listeners, the session and the audio input when the stop fails', async () => {
    const { audioSession, unmount } = await renderNativeCamera();
    nativeCamera.session.stop.mockRejectedValue(new Error('Cannot stop'));

    await unmount();

    expect(getSessionCalls({ ...audioSession, ...nativeCamera.subscription })).toMatch(
      /stop (remove ){4}dispose releaseInput$/,
    );
  });

  test('uses a new callback without restarting the session or the analysis', async () => {
    const { frameAnalyzer, setProps } = await renderNativeCamera();
    const onObservation = jest.fn();

    await setProps({ onObservation, onStatusChange: jest.fn() });
    frameAnalyzer.start.mock.lastCall[0].onObservation('observation');

    expect(onObservation).toHaveBeenCalledWith('observation');
    expect(getSessionCalls({ analyze: frameAnalyzer.start })).toBe('analyze configure start');
  });
});

describe('status', () => {
  test('stays running across a change of output', async () => {
    const { statuses, setProps } = await renderNativeCamera();

    await setProps({ outputKind: 'video' });
    emitSessionEvent('Started');

    expect(statuses).toEqual(['running']);
  });

  test('is missing without a front camera', async () => {
    nativeCamera.frontCamera = undefined;

    expect((await renderNativeCamera()).statuses).toEqual(['missing']);
  });

  test('is failed when the configuration is rejected', async () => {
    nativeCamera.session.configure.mockRejectedValue(new Error('Unsupported stream combination'));

    expect((await renderNativeCamera()).statuses).toEqual(['failed']);
  });

  test.each(['InterruptionEnded', 'Started'])(
    'recovers from an interruption at %s',
    async (event) => {
      const { statuses } = await renderNativeCamera();

      emitSessionEvent('InterruptionStarted');
      emitSessionEvent(event);

      expect(statuses).toEqual(['running', 'interrupted', 'running']);
    },
  );

  test('is not interrupted by a move to the background', async () => {
    const { statuses } = await renderNativeCamera();

    emitSessionEvent('InterruptionStarted', 'video-device-not-available-in-background');

    expect(statuses).toEqual(['running']);
  });

  test('is never running when the start is interrupted', async () => {
    nativeCamera.session.start.mockImplementation(() => emitSessionEvent('InterruptionStarted'));

    expect((await renderNativeCamera()).statuses).toEqual(['interrupted']);
  });

  test('stays failed after a session error', async () => {
    const { statuses } = await renderNativeCamera();

    emitSessionEvent('Error');
    emitSessionEvent('Started');

    expect(statuses).toEqual(['running', 'failed']);
  });

  test('recovers from a failure at the next mount', async () => {
    const { statuses, setProps, unmount } = await renderNativeCamera();
    emitSessionEvent('Error');

    await unmount();
    await setProps();

    expect(statuses).toEqual(['running', 'failed', 'running']);
  });

  test('is not reported after the preview unmounts', async () => {
    const { statuses, unmount } = await renderNativeCamera();

    await unmount();
    emitSessionEvent('InterruptionStarted');

    expect(statuses).toEqual(['running']);
  });
});
