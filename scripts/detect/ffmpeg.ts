import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

type Tool = 'ffmpeg' | 'ffprobe';

/** The `file:` prefix keeps a colon or a leading dash in `filePath` from being interpreted. */
export function getInputArguments(filePath: string): string[] {
  return ['-protocol_whitelist', 'file', '-i', `file:${filePath}`];
}

/** Yields the tool's standard output. Throws its last error message when it fails. */
export async function* streamToolOutput(
  tool: Tool,
  toolArguments: string[],
): AsyncGenerator<Buffer> {
  const child = spawn(tool, ['-v', 'error', ...toolArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error(`${tool} could not be started. Install ffmpeg and add it to PATH.`, { cause });
  });
  const completion = Promise.all([text(child.stderr), once(child, 'close')]);
  try {
    yield* child.stdout;
    const [errorOutput] = await completion;
    if (child.exitCode !== 0) {
      const lastMessage = errorOutput
        .trim()
        .split('\n')
        .at(-1)
        ?.replace(/^file:.*: /, '');
      throw new Error(`${tool} failed: ${lastMessage}`);
    }
  } finally {
    child.kill();
  }
}

export function runTool(tool: Tool, toolArguments: string[]): Promise<string> {
  return text(streamToolOutput(tool, toolArguments));
}

/** Writes the output of `filterGraph` to `outputPath`, and returns that path. */
export async function renderFile(
  inputPaths: string[],
  filterGraph: string,
  outputPath: string,
): Promise<string> {
  await runTool('ffmpeg', [
    ...inputPaths.flatMap(getInputArguments),
    ...['-filter_complex', filterGraph, '-q:v', '2', '-y', `file:${outputPath}`],
  ]);
  return outputPath;
}
