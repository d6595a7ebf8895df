import { createDeferred } from '../../../test/mocks/mockUtilities';
import { createOperationQueue } from './operationQueue';

const TIMEOUT_MS = 1000;

jest.useFakeTimers();

async function blockQueue(durationMs) {
  const enqueue = createOperationQueue(TIMEOUT_MS);
  const slowOperation = createDeferred();
  const slowResult = enqueue(() => slowOperation.promise);
  const nextOperation = jest.fn();
  enqueue(nextOperation);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { slowOperation, slowResult, nextOperation };
}

test('does not start an operation while another is in progress', async () => {
  const { nextOperation } = await blockQueue(TIMEOUT_MS - 1);

  expect(nextOperation).not.toHaveBeenCalled();
});

test('starts the next operation at the timeout', async () => {
  const { nextOperation } = await blockQueue(TIMEOUT_MS);

  expect(nextOperation).toHaveBeenCalledTimes(1);
});

test('delivers a result that arrives after the timeout', async () => {
  const { slowOperation, slowResult } = await blockQueue(TIMEOUT_MS);

  slowOperation.resolve('photo');

  expect(await slowResult).toBe('photo');
});
