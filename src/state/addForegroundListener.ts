import type { Services } from '../services/Services';

/** Calls `listener` each time the app becomes active. Returns a function that unsubscribes. */
export function addForegroundListener(
  lifecycle: Services['lifecycle'],
  listener: () => void,
): () => void {
  return lifecycle.subscribe((state) => {
    if (state === 'active') listener();
  });
}
