import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CameraBlocker } from '../../domain/cameraBlocker';
import type { CameraStatus } from '../../services/camera';
import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../permissions/usePermission';

const START_TIMEOUT_MS = 15_000;

type SessionStatus = CameraStatus | 'starting' | 'paused';

export interface CameraSession {
  blocker: CameraBlocker | null;
  isPreviewMounted: boolean;
  /** The preview's `key`. It changes to restart the camera. */
  previewKey: number;
  /** True while the camera delivers frames to a screen that is in front. */
  isRunning: boolean;
  setStatus: (status: SessionStatus) => void;
  restartCamera: () => void;
  /** Asks for permission or restarts the camera, whichever `blocker` needs. */
  resolveBlocker: () => void;
}

function getBlocker(permission: PermissionStatus, status: SessionStatus): CameraBlocker | null {
  if (permission === 'undetermined') return 'permissionRequired';
  if (permission !== 'granted') return 'permissionDenied';
  return status === 'starting' || status === 'running' ? null : status;
}

/**
 * Decides when a screen's camera runs, and keeps the display awake meanwhile. While
 * `isWritingFile` is true the preview stays mounted, because unmounting it would lose the file.
 */
export function useCameraSession(isWritingFile = false): CameraSession {
  const { display, lifecycle } = useServices();
  const permission = usePermission('camera');
  const isBackgrounded = useStore(lifecycle, (state) => state === 'background');
  const isInFront = useIsFocused() && !isBackgrounded;
  const [status, setStatus] = useState<SessionStatus>('starting');
  const [previewKey, setPreviewKey] = useState(0);

  // Returning to the screen starts a new camera, also after a failure or a pause.
  if (!isInFront && !isWritingFile && status !== 'starting') setStatus('starting');

  const blocker = getBlocker(permission.status, status);
  // An interrupted camera stays mounted, so that it can report when it runs again.
  const canRun = isInFront && (blocker === null || blocker === 'interrupted');
  const isRunning = canRun && status === 'running';

  useEffect(() => (isRunning ? display.keepAwake() : undefined), [isRunning, display]);

  const isStarting = canRun && status === 'starting';
  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  function restartCamera(): void {
    if (isWritingFile) return;
    setStatus('starting');
    setPreviewKey(previewKey + 1);
  }

  return {
    blocker,
    isPreviewMounted: canRun || isWritingFile,
    previewKey,
    isRunning,
    setStatus,
    restartCamera,
    resolveBlocker: permission.status === 'granted' ? restartCamera : permission.requestAccess,
  };
}
