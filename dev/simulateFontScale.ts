import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops this prop, so it is read from the component that rendered `element`. */
function findMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale !== undefined) return maxFontScale;
  }
  return Infinity;
}

/** Scales text as the phone's text size setting does. A browser has no equivalent. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    // react-native-web sets dir="auto" on each outermost Text.
    for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      text.style.zoom = String(Math.min(fontScale, findMaxFontScale(text)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
