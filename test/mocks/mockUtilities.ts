/** Resolves after every promise callback that is already queued, and those that they queue. */
export { setImmediate as flushPromises } from 'node:timers/promises';

export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Returns the names of `mocks`, once per call, in the order of the calls. */
export function getCallOrder(mocks: Record<string, jest.Mock>) {
  return Object.entries(mocks)
    .flatMap(([name, { mock }]) => mock.invocationCallOrder.map((order) => ({ name, order })))
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);
}

/** Hides the warnings that `logError` writes for the failures that a test injects. */
export function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}
