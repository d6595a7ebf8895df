import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFace, createGestureScene, createHand } from '../fakes/observations';
import { createFaceAtDistance } from '../support/createFaceAtDistance';
import { emitObservations, performGesture, RESTING_PERSON } from '../support/emitInput';
import {
  LANDSCAPE_WINDOW,
  listStoredShots,
  openTab,
  pressControl,
  renderApp,
  resizeWindow,
  setLifecycle,
} from '../support/renderApp';

let services: FakeServices;

describe('outfit photos from 3 m', () => {
  const distantPerson = { faces: [createFaceAtDistance(3)] };

  async function takeBurst() {
    await emitObservations(services, 1000, { ...distantPerson, hands: [createHand('openPalm')] });
    await emitObservations(services, 11_000, distantPerson);
  }

  beforeEach(async () => {
    services = await renderApp();
    await pressControl('Shots per trigger: 1');
    await pressControl('5 shots', 'radio');
  });

  test('the hint asks for a palm', async () => {
    await emitObservations(services, 2000, distantPerson);

    expect(screen.getByText('Show your palm.')).toBeOnTheScreen();
  });

  test('one palm gives five photos', async () => {
    await takeBurst();

    expect(await listStoredShots(services)).toHaveLength(5);
    expect(screen.getByText('5 saved')).toBeOnTheScreen();
  });

  test('four are deleted with one confirmation', async () => {
    await takeBurst();
    await emitObservations(services, 2000, distantPerson);
    await openTab('Gallery');
    await pressControl('Select');
    for (const index of [0, 1, 2, 3]) fireEvent.press(screen.getAllByRole('checkbox')[index]);

    await pressControl('Delete');
    await pressControl('Delete 4 shots');

    expect(await listStoredShots(services)).toHaveLength(1);
  });
});

describe('a family of six, with the phone on its side', () => {
  function createFamily(isLastPersonBlinking: boolean) {
    const faces = [1, 2, 3, 4, 5, 6].map((trackId) => {
      const probability = isLastPersonBlinking && trackId === 6 ? 0.05 : 0.95;
      const box = { x: trackId / 8, y: 0.3, width: 0.06, height: 0.08 };
      return createFace({ trackId, box, eyeOpenProbabilities: [probability, probability] });
    });
    return { faces, frameSize: { width: 1280, height: 960 } };
  }

  beforeEach(async () => {
    services = await renderApp();
    services.camera.photoSize = { width: 4032, height: 3024 };
    act(() => services.deviceRotation.setState(270));
    await resizeWindow(LANDSCAPE_WINDOW);
    await emitObservations(services, 1000, {
      ...createFamily(false),
      hands: [createHand('openPalm')],
    });
    await emitObservations(services, 2400, createFamily(false));
    await emitObservations(services, 500, createFamily(true));
  });

  test('the photo waits while one person is blinking at zero', async () => {
    expect(screen.getByText('Eyes open')).toBeOnTheScreen();
    expect(await listStoredShots(services)).toEqual([]);
  });

  test('the photo is taken, in landscape, when their eyes reopen', async () => {
    await emitObservations(services, 200, createFamily(false));

    expect(await listStoredShots(services)).toMatchObject([
      { trigger: 'openPalm', width: 4032, height: 3024 },
    ]);
  });
});

describe('a workout video', () => {
  const thumbsUp = createGestureScene('thumbsUp', 0);

  beforeEach(async () => {
    services = await renderApp({ plan: 'yearly' });
    await pressControl('Video', 'radio');
    await pressControl('Use thumbs up');
    await emitObservations(services, 4000, thumbsUp);
  });

  test('a gesture starts it', () => {
    expect(services.camera.activeRecording).not.toBeNull();
  });

  test('the same gesture, held, does not stop it', async () => {
    await emitObservations(services, 5000, thumbsUp);

    expect(screen.getByText('Recording 00:05')).toBeOnTheScreen();
  });

  test('the start and the stop are audible', async () => {
    await emitObservations(services, 3000);

    await performGesture(services, 'thumbsUp');

    expect(services.soundPlayer.playedCues).toEqual([
      'tick',
      'tick',
      'tick',
      'recordingStart',
      'recordingStop',
    ]);
  });
});

describe('the screen cannot be seen', () => {
  beforeEach(async () => {
    services = await renderApp();
    act(() => services.accessibility.preferences.setState({ isScreenReaderEnabled: true }));
    await emitObservations(services, 3000, {});
    await emitObservations(services, 3000, {
      faces: [createFace({ box: { x: 0.75, y: 0.4, width: 0.15, height: 0.12 } })],
    });
    await emitObservations(services, 3000);
    await performGesture(services, 'blink');
    await emitObservations(services, 3500);
  });

  test('every step from stepping into frame to "saved" is spoken', () => {
    expect(services.speech.spokenTexts).toEqual([
      'No face in view. Step into frame.',
      '1 face in frame. Move to your right.',
      '1 face in frame. Blink slowly.',
      '3',
      '2',
      '1',
      'Photo saved.',
    ]);
  });

  test('a tone marks the completed hold, each tick and the capture', () => {
    expect(services.soundPlayer.playedCues).toEqual([
      'holdComplete',
      'tick',
      'tick',
      'tick',
      'capture',
    ]);
  });
});

describe('a dim room', () => {
  beforeEach(async () => {
    services = await renderApp();
    await emitObservations(services, 2000, { ...RESTING_PERSON, brightness: 0.06 });
  });

  test('the hint appears', () => {
    expect(screen.getByText('Too dark')).toBeOnTheScreen();
  });

  test('one tap turns the screen light on', async () => {
    await pressControl('Turn on screen light');

    expect(services.display.activeCounts.maximizeBrightness).toBe(1);
  });

  test.each([
    ['leaving', () => openTab('Gallery')],
    ['backgrounding', () => setLifecycle(services, 'background')],
  ])('brightness is restored on %s', async (_description, leaveCamera) => {
    await pressControl('Turn on screen light');

    await leaveCamera();

    expect(services.display.activeCounts.maximizeBrightness).toBe(0);
  });
});
