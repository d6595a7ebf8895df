/** Why a screen shows an explanation in place of the camera preview. */
export type CameraBlocker =
  'permissionRequired' | 'permissionDenied' | 'missing' | 'failed' | 'interrupted' | 'paused';
