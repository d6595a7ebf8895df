import path from 'node:path';
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from '../../src/domain/sensitivity';

const FAILURE_EXIT_CODE = 2;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** `npm run` starts a script in the project directory, and records the caller's in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(String(process.env.INIT_CWD ?? ''), argument);
}

export function parseInteger(name: string, text: string, minimum: number, maximum: number): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new Error(`${name} must be an integer from ${minimum} to ${maximum}, received "${text}"`);
  }
  return value;
}

export function parseSensitivity(text: string): number {
  return parseInteger('--sensitivity', text, MIN_SENSITIVITY, MAX_SENSITIVITY);
}

/** Runs a script's `main`. An error prints its message, without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = FAILURE_EXIT_CODE;
  });
}
