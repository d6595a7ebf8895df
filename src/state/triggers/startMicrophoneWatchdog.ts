import type { PcmBuffer } from '../../domain/detection';
import type { Services } from '../../services/Services';

/** Ten buffers. A stream can stall, or deliver exact zeros, without reporting an error. */
const STALL_TIMEOUT_MS = 1000;
/** Covers the activation of the audio session. */
const START_TIMEOUT_MS = 5000;
const FIRST_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 8000;
const REPORTED_FAILURE_COUNT = 3;

interface WatchdogListeners {
  onBuffer: (buffer: PcmBuffer) => void;
  onStall: () => void;
  /** True after three consecutive failures, and false once sound arrives again. */
  onFailureChange: (hasFailed: boolean) => void;
}

/** Streams the microphone and restarts it whenever it stalls. Returns a function that stops it. */
export function startMicrophoneWatchdog(
  { microphone, system }: Pick<Services, 'microphone' | 'system'>,
  listeners: WatchdogListeners,
): () => void {
  let failureCount = 0;
  // Incremented when a stream stops, so that its late callbacks are ignored.
  let currentStreamId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCallback(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function stopStream(): void {
    currentStreamId += 1;
    clearTimeout(timer);
    void microphone.stop();
  }

  function handleFailure(): void {
    stopStream();
    listeners.onStall();
    const delayMs = Math.min(FIRST_RESTART_DELAY_MS * 2 ** failureCount, MAX_RESTART_DELAY_MS);
    failureCount += 1;
    if (failureCount === REPORTED_FAILURE_COUNT) listeners.onFailureChange(true);
    scheduleCallback(() => void startStream(), delayMs);
  }

  function handleBuffer(buffer: PcmBuffer): void {
    if (buffer.samples.every((sample) => sample === 0)) return;
    if (failureCount >= REPORTED_FAILURE_COUNT) listeners.onFailureChange(false);
    failureCount = 0;
    scheduleCallback(handleFailure, STALL_TIMEOUT_MS);
    listeners.onBuffer(buffer);
  }

  async function startStream(): Promise<void> {
    const streamId = currentStreamId;
    const isCurrent = (): boolean => streamId === currentStreamId;
    scheduleCallback(handleFailure, START_TIMEOUT_MS);
    try {
      await microphone.start((buffer) => {
        if (isCurrent()) handleBuffer(buffer);
      });
      if (isCurrent()) scheduleCallback(handleFailure, STALL_TIMEOUT_MS);
    } catch (error) {
      system.logError('startMicrophone', error);
      if (isCurrent()) handleFailure();
    }
  }

  void startStream();
  return stopStream;
}
