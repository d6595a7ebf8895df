import { Mutex } from 'async-mutex';

type Enqueue = <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs operations one at a time. An operation that takes longer than
 * `timeoutMs` stops blocking the queue, and its caller still receives its result.
 */
export function createOperationQueue(timeoutMs: number): Enqueue {
  const mutex = new Mutex();
  return async (operation) => {
    const release = await mutex.acquire();
    const timer = setTimeout(release, timeoutMs);
    try {
      return await operation();
    } finally {
      clearTimeout(timer);
      release();
    }
  };
}
