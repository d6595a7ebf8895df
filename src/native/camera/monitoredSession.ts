import { VisionCamera, type CameraSessionConnection } from 'react-native-vision-camera';
import type { CameraStatus } from '../../services/camera';
import { logError } from '../logError';

/** A native camera session that reports its status until it is closed. */
export interface MonitoredSession {
  configure: (connection: CameraSessionConnection) => Promise<void>;
  /** Does nothing while the session is running. */
  start: () => Promise<void>;
  /** Stops the session and detaches its outputs, which another session can then use. */
  close: () => Promise<void>;
}

// iOS mutes haptics while any input is open, so photo mode needs the second flag too.
const SESSION_CONFIGURATION = {
  allowBackgroundAudioPlayback: true,
  allowHapticsAndSystemSoundsPlayback: true,
};

export async function createMonitoredSession(
  onStatus: (status: CameraStatus) => void,
): Promise<MonitoredSession> {
  const isMultiCam = false;
  const session = await VisionCamera.createCameraSession(isMultiCam);
  let hasReportedStatus = false;

  function reportStatus(status: CameraStatus): void {
    hasReportedStatus = true;
    onStatus(status);
  }

  const subscriptions = [
    session.addOnStartedListener(() => reportStatus('running')),
    session.addOnInterruptionStartedListener((reason) => {
      // iOS interrupts every background app. `lifecycle` reports that, and the camera is not busy.
      if (reason !== 'video-device-not-available-in-background') reportStatus('interrupted');
    }),
    session.addOnInterruptionEndedListener(() => reportStatus('running')),
    session.addOnErrorListener((error) => {
      logError('CameraSession', error);
      reportStatus('failed');
    }),
  ];

  return {
    async configure(connection) {
      await session.configure([connection], SESSION_CONFIGURATION);
    },
    async start() {
      await session.start();
      // Android sends no start event when the camera is still open from the previous session.
      if (!hasReportedStatus) reportStatus('running');
    },
    async close() {
      try {
        await session.stop();
        await session.configure([]);
      } finally {
        for (const subscription of subscriptions) subscription.remove();
        session.dispose();
      }
    },
  };
}
