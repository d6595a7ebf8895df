import { useState } from 'react';
import { useStore } from 'zustand';
import type { Rotation } from '../../domain/geometry';
import { getContentRotation, isQuarterTurn } from '../../domain/previewMapping';
import { useServices } from '../../services/ServicesContext';

interface Rotations {
  interfaceRotation: Rotation;
  /** See `getContentRotation`. */
  contentRotation: Rotation;
}

export function useRotation(isLandscape: boolean): Rotations {
  const deviceRotation = useStore(useServices().deviceRotation);

  // A landscape interface faces the side that the phone was last turned to. iOS does not report
  // an interface rotation that a tab change causes, so it is derived here.
  const [landscapeRotation, setLandscapeRotation] = useState<Rotation>(270);
  if (isQuarterTurn(deviceRotation) && deviceRotation !== landscapeRotation) {
    setLandscapeRotation(deviceRotation);
  }

  const interfaceRotation = isLandscape ? landscapeRotation : 0;
  return {
    interfaceRotation,
    contentRotation: getContentRotation(deviceRotation, interfaceRotation),
  };
}
