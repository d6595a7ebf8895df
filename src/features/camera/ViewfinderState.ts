import type { Hold } from '../../state/triggers/useHold';
import type { CameraLayout } from './cameraLayout';
import type { Capture } from './capture/useCapture';
import type { Hint } from './guidance/hints';

/** The props of the viewfinder's layers. Nothing here changes on every frame. */
export interface ViewfinderState extends Capture {
  layout: CameraLayout;
  hold: Hold | null;
  hint: Hint | null;
  isSubjectInFrame: boolean;
  hasModeRow: boolean;
}
