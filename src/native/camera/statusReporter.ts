import type { CameraStatus } from '../../services/camera';

/** Reports the status changes of one mounted preview, until `missing`, `failed` or `close`. */
export interface StatusReporter {
  report: (status: CameraStatus) => void;
  close: () => void;
}

export function createStatusReporter(
  onStatusChange: (status: CameraStatus) => void,
): StatusReporter {
  let currentStatus: CameraStatus | null = null;
  let isClosed = false;

  return {
    report(status) {
      if (isClosed || status === currentStatus) return;
      currentStatus = status;
      isClosed = status === 'missing' || status === 'failed';
      onStatusChange(status);
    },
    close() {
      isClosed = true;
    },
  };
}
