import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

// Exports the Android and iOS bundles to dist/, and checks what they contain.

const MAX_BYTECODE_BYTE_COUNT = 8_000_000;
const EXPECTED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'MaterialCommunityIcons',
];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|benchmarks|scripts)\/|node_modules\/(sql\.js|fflate|idb-keyval|react-native-web)\//;

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(platform: string) {
  const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);

  assert.match(bundlePath, /\.hbc$/, `${bundlePath} is not Hermes bytecode`);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTE_COUNT,
    `byteCount ${byteCount} exceeds ${MAX_BYTECODE_BYTE_COUNT}`,
  );
  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    'sources does not contain src/App.tsx',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  const threeSources = sources.filter((source) => source.includes('node_modules/three/'));
  assert.equal(
    threeSources.length,
    1,
    `Expected one build of three; found ${threeSources.join(', ')}`,
  );
  assert.ok(
    !readFileSync(bundlePath).includes('emitWarning'),
    `${bundlePath} calls process.emitWarning, which React Native lacks`,
  );
}

function checkFonts() {
  const assets = Object.values<{ name: string; type: string }>(readJson('dist/assetmap.json'));
  const fontNames = assets
    .filter(({ type }) => ['ttf', 'otf'].includes(type))
    .map(({ name }) => name);
  assert.deepEqual(fontNames.sort(), EXPECTED_FONT_NAMES);
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--dump-assetmap',
  ],
  { stdio: 'inherit' },
);
checkBundle('android');
checkBundle('ios');
checkFonts();
console.log('The native bundles pass their checks');
