interface CanvasRecording {
  stop: () => void;
  file: Promise<Blob>;
}

/** Records the frames that `drawFrame` draws, with `audioTracks`, as a WebM file. */
export function recordCanvas(
  drawFrame: (canvas: HTMLCanvasElement) => void,
  frameIntervalMs: number,
  audioTracks: MediaStreamTrack[],
): CanvasRecording {
  const canvas = document.createElement('canvas');
  drawFrame(canvas);
  const timer = setInterval(() => drawFrame(canvas), frameIntervalMs);

  const stream = new MediaStream([...canvas.captureStream().getTracks(), ...audioTracks]);
  const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
  const file = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  recorder.start();

  function stop(): void {
    clearInterval(timer);
    recorder.stop();
  }

  return { stop, file };
}
