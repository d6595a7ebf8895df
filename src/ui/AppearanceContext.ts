import { createContext, useContext } from 'react';

interface Appearance {
  isReduceMotionEnabled: boolean;
  isReduceTransparencyEnabled: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  isReduceMotionEnabled: false,
  isReduceTransparencyEnabled: false,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}
