import { createAudioPlayer } from 'expo-audio';
import { flushPromises, getCallOrder } from '../../../test/mocks/mockUtilities';
import { createSoundPlayer } from './soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const TICK_ASSET_ID = 7;

async function playTickTwice() {
  const player = { play: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReset().mockReturnValue(player);
  const soundPlayer = createSoundPlayer({ tick: TICK_ASSET_ID });
  soundPlayer.play('tick');
  soundPlayer.play('tick');
  await flushPromises();
  return player;
}

test('creates one player per cue, which keeps the audio session active', async () => {
  await playTickTwice();

  expect(createAudioPlayer.mock.calls).toEqual([[TICK_ASSET_ID, { keepAudioSessionActive: true }]]);
});

test('rewinds a cue before it plays again', async () => {
  const player = await playTickTwice();

  expect(getCallOrder(player)).toEqual(['play', 'seekTo', 'play']);
});
