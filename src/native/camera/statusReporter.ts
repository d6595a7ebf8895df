import type { CameraStatus } from '../../services/camera';

/** Reports the status changes of one mounted preview. */
export interface StatusReporter {
  report: (status: CameraStatus) => void;
  /** Reports `running`, unless the session has already sent a status of its own. */
  reportStarted: () => void;
}

export function createStatusReporter(
  onStatusChange: (status: CameraStatus) => void,
): StatusReporter {
  let currentStatus: CameraStatus | null = null;

  function report(status: CameraStatus): void {
    const isFinal = currentStatus === 'missing' || currentStatus === 'failed';
    if (isFinal || status === currentStatus) return;
    currentStatus = status;
    onStatusChange(status);
  }

  return { report, reportStarted: () => report(currentStatus ?? 'running') };
}
