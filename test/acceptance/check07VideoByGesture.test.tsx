import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createClap } from '../fakes/pcm';
import { emitObservations, emitSound, performGesture, SAMPLE_RATE } from '../support/emitInput';
import { openTab, renderApp } from '../support/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({
    plan: 'monthly',
    bindings: {
      thumbsUp: { enabled: true, action: 'startVideo' },
      clap: { enabled: true, action: 'stopVideo' },
    },
  });
  await performGesture(services, 'thumbsUp');
});

test('recording starts after the countdown', async () => {
  await emitObservations(services, 2000);
  expect(services.camera.activeRecording).toBeNull();
  await emitObservations(services, 1000);

  expect(services.camera.activeRecording).not.toBeNull();
});

test('recording stops on the clap', async () => {
  await emitObservations(services, 6500);
  expect(screen.getByText('Recording 00:04')).toBeOnTheScreen();

  await emitSound(services, createClap(SAMPLE_RATE));

  expect(services.camera.activeRecording).toBeNull();
});

test('the video tile shows its duration', async () => {
  await emitObservations(services, 6500);
  await emitSound(services, createClap(SAMPLE_RATE));
  await emitObservations(services, 2500);

  await openTab('Gallery');

  expect(screen.getByRole('button', { name: /^Video, thumbs up/ })).toHaveTextContent('0:04');
});
