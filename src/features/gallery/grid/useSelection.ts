import { useState } from 'react';
import type { Shot } from '../../../domain/shot';
import { useStores } from '../../../state/StoresContext';
import { useHardwareBack } from '../../../ui/useHardwareBack';

export interface Selection {
  isActive: boolean;
  shots: Shot[];
  isSelected: (shot: Shot) => boolean;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts the selection. */
  setSelected: (shots: Shot[], isSelected: boolean) => void;
}

export function useSelection(): Selection {
  const { feedback } = useStores();
  const [shotsById, setShotsById] = useState<ReadonlyMap<string, Shot> | null>(null);
  const endSelection = (): void => setShotsById(null);
  useHardwareBack(shotsById !== null, endSelection);

  function setSelected(shots: Shot[], isSelected: boolean): void {
    feedback.playHaptic('selection');
    setShotsById((current) => {
      const next = new Map(current);
      for (const shot of shots) {
        if (isSelected) next.set(shot.id, shot);
        else next.delete(shot.id);
      }
      return next;
    });
  }

  return {
    isActive: shotsById !== null,
    shots: [...(shotsById?.values() ?? [])],
    isSelected: (shot) => shotsById?.has(shot.id) ?? false,
    startSelection: () => setShotsById(new Map()),
    endSelection,
    setSelected,
  };
}
