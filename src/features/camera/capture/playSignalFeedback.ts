import type { Shot } from '../../../domain/shot';
import type { Feedback } from '../../../state/feedback/createFeedback';
import { NOTICE_TOASTS } from '../notices/noticeToasts';
import type { CaptureSignal } from './captureTypes';

function describeSavedShots(shots: Shot[]): string {
  if (shots.length > 1) return `${shots.length} photos saved.`;
  return shots[0]?.kind === 'video' ? 'Video saved.' : 'Photo saved.';
}

/** Makes each step of a capture perceptible without the screen. */
export function playSignalFeedback(signal: CaptureSignal, feedback: Feedback): void {
  switch (signal.type) {
    case 'countdownTicked':
      feedback.playHaptic('tick');
      feedback.playCue('tick');
      feedback.announce(String(signal.remainingSec));
      break;
    case 'captureCancelled':
      feedback.announce('Canceled.');
      break;
    case 'captureDelayed':
      feedback.announce('Eyes open.');
      break;
    case 'shutterOpened':
      feedback.reportShutterSound();
      break;
    case 'photoTaken':
      feedback.playCue('capture');
      break;
    case 'poseChangeStarted':
      feedback.playCue('changePose');
      feedback.announce('New pose.');
      break;
    case 'recordingStarted':
      feedback.playCue('recordingStart');
      feedback.announce('Recording.');
      break;
    case 'recordingStopped':
      feedback.playCue('recordingStop');
      feedback.announce('Recording stopped.');
      break;
    case 'shotsSaved':
      if (signal.shots.length > 0) feedback.announce(describeSavedShots(signal.shots));
      break;
    case 'noticeRaised': {
      const { title, message, isFailure } = NOTICE_TOASTS[signal.notice];
      if (isFailure) feedback.playCue('failure');
      feedback.announce(`${title}. ${message}`);
      break;
    }
  }
}
