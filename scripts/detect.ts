// Runs the app's detectors on media files, and prints one JSON line per file.
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { getElement } from '../src/detection/math';
import { GESTURES } from '../src/domain/gestures';
import {
  getErrorMessage,
  parseSensitivity,
  resolveArgumentPath,
  runCommand,
} from './detect/commandLine';
import { detectFile } from './detect/detectFile';

const USAGE = 'Usage: npm run detect -- [--sensitivity 1-5] FILE...';

/** Keeps an existing file whose name starts with a dash from being parsed as an option. */
function escapeFileName(argument: string): string {
  const isFileName = argument.startsWith('-') && existsSync(resolveArgumentPath(argument));
  return isFileName ? `./${argument}` : argument;
}

runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const { values, tokens } = parseArgs({
    args: commandArguments.map(escapeFileName),
    options: {
      sensitivity: { type: 'string', default: '3' },
      help: { type: 'boolean', short: 'h' },
    },
    allowPositionals: true,
    tokens: true,
  });
  if (values.help) return console.log(USAGE);

  const config = { enabledGestures: GESTURES, sensitivity: parseSensitivity(values.sensitivity) };
  const files = tokens
    .filter(({ kind }) => kind === 'positional')
    .map(({ index }) => getElement(commandArguments, index));
  if (files.length === 0) throw new Error(USAGE);

  for (const file of files) {
    try {
      const { events } = await detectFile(resolveArgumentPath(file), config);
      console.log(JSON.stringify({ file, events }));
    } catch (error) {
      console.error(`${file}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
});
