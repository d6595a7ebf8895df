// Exports the iOS and Android release bundles, and checks what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MODEL_NAMES } from '../src/detection/vision/models';
import { SOUND_CUES } from '../src/domain/soundCues';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const OUTPUT_DIRECTORY = 'dist';

const DEVELOPMENT_MODULE = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const STAND_IN_PACKAGE = /node_modules\/(@litertjs|canvaskit-wasm|sql\.js|react-native-web)\//;
const REPORTING_PACKAGE =
  /node_modules\/(expo-(updates|insights|observe)(\/|$)|(@[^/]+\/)?[^/]*(amplitude|analytics|appcenter|bugsnag|code-push|datadog|firebase|mixpanel|ml-?kit|posthog|sentry))/;

const REQUIRED_ASSET_PATHS = [
  ...MODEL_NAMES.map((name) => `assets/models/${name}.tflite`),
  ...Object.keys(SOUND_CUES).map((cue) => `assets/sounds/${cue}.wav`),
];

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

function assertNoMatch(paths: string[], pattern: RegExp, problem: string): void {
  const matches = paths.filter((path) => pattern.test(path));
  assert.equal(matches.length, 0, `${problem}:\n${matches.join('\n')}`);
}

function checkPlatform(platform: Platform): void {
  const metadata = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(join(OUTPUT_DIRECTORY, `${bundle}.map`));

  // This also shows that the paths have the form that the patterns expect.
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} bundle lacks /src/App.tsx`);
  assertNoMatch(sources, DEVELOPMENT_MODULE, `The ${platform} bundle contains development code`);
  assertNoMatch(sources, STAND_IN_PACKAGE, `The ${platform} bundle contains a browser stand-in`);
  assertNoMatch(
    sources,
    REPORTING_PACKAGE,
    `The ${platform} bundle contains an update or analytics client`,
  );

  const assetHashes = assets.map(({ path }) => hashFile(join(OUTPUT_DIRECTORY, path)));
  for (const assetPath of REQUIRED_ASSET_PATHS) {
    assert.ok(
      assetHashes.includes(hashFile(assetPath)),
      `The ${platform} export lacks ${assetPath}`,
    );
  }
  console.log(`${platform}: checked ${sources.length} modules and ${assets.length} assets`);
}

// Autolinking adds an installed package's native code even when no module imports it.
const { packages } = readJson<{ packages: object }>('package-lock.json');
assertNoMatch(
  Object.keys(packages),
  REPORTING_PACKAGE,
  'An update or analytics client is installed',
);

// The Hermes compiler has no Linux Arm binary. Native builds compile the bytecode themselves.
const exportOptions = `--platform ios --platform android --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
execFileSync('npx', ['expo', 'export', ...exportOptions.split(' ')], { stdio: 'inherit' });
checkPlatform('ios');
checkPlatform('android');
