import pTimeout from 'p-timeout';
import type { LifecycleState } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';

const ATTEMPT_TIMEOUT_MS = 15_000;

function waitUntilActive(lifecycle: ReadonlyStore<LifecycleState>): Promise<void> {
  if (lifecycle.getState() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Runs `decode` at once, and again in the foreground if it fails or times out while the app is not
 * active. iOS withdraws the video decoder from a background app and then suspends it, so a
 * recording that was stopped by leaving the app would otherwise appear to be corrupt.
 */
export async function retryInForeground<Result>(
  lifecycle: ReadonlyStore<LifecycleState>,
  decode: () => Promise<Result>,
): Promise<Result> {
  let hasStayedActive = lifecycle.getState() === 'active';
  const unsubscribe = lifecycle.subscribe(() => {
    hasStayedActive = false;
  });
  try {
    return await pTimeout(decode(), { milliseconds: ATTEMPT_TIMEOUT_MS });
  } catch (error) {
    if (hasStayedActive) throw error;
    await waitUntilActive(lifecycle);
    return await retryInForeground(lifecycle, decode);
  } finally {
    unsubscribe();
  }
}
