import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import { createStore } from 'zustand';
import { createVideoPlayer } from './videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderVideo({ isInputActive = false, isPlaying = true } = {}) {
  const player = Object.assign(new EventEmitter(), { play: jest.fn(), pause: jest.fn() });
  useVideoPlayer.mockReset().mockImplementation((_uri, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
  const audioSession = { isInputActive: createStore(() => isInputActive) };
  const { VideoView } = createVideoPlayer(audioSession);
  const props = { ref: createRef(), onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  render(<VideoView uri="file:///shot.mov" isPlaying={isPlaying} isMuted={false} {...props} />);
  return { player, audioSession, ...props };
}

test('creates no player while an audio input is open', () => {
  renderVideo({ isInputActive: true });

  expect(useVideoPlayer).not.toHaveBeenCalled();
});

test('starts playing once the audio input has closed', () => {
  const { player, audioSession } = renderVideo({ isInputActive: true });

  act(() => audioSession.isInputActive.setState(false));

  expect(player.play).toHaveBeenCalledTimes(1);
});

test("mixes with other apps' audio", () => {
  expect(renderVideo().player.audioMixingMode).toBe('mixWithOthers');
});

test('seeks through its ref', () => {
  const { player, ref } = renderVideo();

  ref.current.seekTo(4.5);

  expect(player.currentTime).toBe(4.5);
});

test.each([
  [true, [[2]]],
  [false, []],
])('reports progress only during playback (isPlaying %s)', (isPlaying, expectedCalls) => {
  const { player, onProgress } = renderVideo({ isPlaying });

  player.emit('timeUpdate', { currentTime: 2 });

  expect(onProgress.mock.calls).toEqual(expectedCalls);
});

test('reports a playback error', () => {
  const { player, onError } = renderVideo();

  player.emit('statusChange', { status: 'loading' });
  player.emit('statusChange', { status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});
