import { fromPromise } from 'xstate';
import type { SaveResult } from '../../../state/shots/types';
import type { CaptureActorInput } from './captureTypes';

/**
 * Takes a photo and starts saving it. The save does not depend on the machine, so a file that
 * arrives after the camera timeout is still saved.
 */
export const photoActor = fromPromise<{ pendingSave: Promise<SaveResult> }, CaptureActorInput>(
  async ({ input: { dependencies, details } }) => {
    const { camera, shots, system } = dependencies;
    try {
      const temporaryUri = await camera.takePhoto();
      return { pendingSave: shots.savePhoto(temporaryUri, details) };
    } catch (error) {
      system.logError('takePhoto', error);
      throw error;
    }
  },
);
