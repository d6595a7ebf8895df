import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

/** `transparent` is drawn over the camera preview, and `light` over the screen light. */
export type TabBarVariant = 'standard' | 'transparent' | 'light' | 'hidden';
export type TabBarEdge = 'bottom' | 'left' | 'right';

interface TabBarAppearance {
  variant: TabBarVariant;
  edge: TabBarEdge;
}

const DEFAULT_APPEARANCE: TabBarAppearance = { variant: 'standard', edge: 'bottom' };

export const TabBarAppearanceContext = createContext(DEFAULT_APPEARANCE);
const SetAppearanceContext = createContext<((appearance: TabBarAppearance) => void) | null>(null);

export function TabBarProvider({ children }: PropsWithChildren): ReactElement {
  const [appearance, setAppearance] = useState(DEFAULT_APPEARANCE);
  return (
    <SetAppearanceContext value={setAppearance}>
      <TabBarAppearanceContext value={appearance}>{children}</TabBarAppearanceContext>
    </SetAppearanceContext>
  );
}

/** Sets the tab bar's appearance while the calling screen is focused. */
export function useTabBarVariant(variant: TabBarVariant, edge: TabBarEdge = 'bottom'): void {
  const setAppearance = useContext(SetAppearanceContext);
  if (!setAppearance) throw new Error('useTabBarVariant must be called inside a TabBarProvider');
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return;
    setAppearance({ variant, edge });
    return () => setAppearance(DEFAULT_APPEARANCE);
  }, [isFocused, variant, edge, setAppearance]);
}
