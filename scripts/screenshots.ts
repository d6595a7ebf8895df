// Writes a PNG of every screen and state. Further arguments go to `playwright test`.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (outputDirectory === undefined || outputDirectory.startsWith('-')) {
  console.error(
    'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep PATTERN] [--project DEVICE]',
  );
  process.exit(2);
}

const configPath = path.join(__dirname, 'screenshots/playwright.config.ts');
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', configPath, ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exitCode = status ?? 1;
