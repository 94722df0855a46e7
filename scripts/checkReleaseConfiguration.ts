import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Generates the release projects in a temporary directory, and checks their permissions.

/** Android 9 and earlier require storage access for the camera. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

function generateProjects(projectDirectory: string) {
  for (const path of ['package.json', 'app.config.js', 'assets'])
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, APP_VARIANT: 'release' },
    stdio: 'inherit',
  });
}

function checkAndroidManifest(manifest: string) {
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)].map(
    ([element, name]) => ({ name, isRemoved: element.includes('tools:node="remove"') }),
  );
  assert.deepEqual(
    permissions.filter(
      ({ name, isRemoved }) => !isRemoved && !ALLOWED_ANDROID_PERMISSIONS.includes(name),
    ),
    [],
  );
  // Library manifests are merged at build time, so absence is not enough for these two.
  for (const expectedName of ['INTERNET', 'RECORD_AUDIO']) {
    assert.ok(
      permissions.some(({ name, isRemoved }) => name === expectedName && isRemoved),
      `The manifest does not remove ${expectedName}`,
    );
  }
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkInfoPlist(infoPlist: string) {
  assert.doesNotMatch(infoPlist, /NSMicrophone|NSLocation/);
  assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>Markerline uses the camera/);
}

const projectDirectory = mkdtempSync(join(tmpdir(), 'markerline-release-'));
try {
  generateProjects(projectDirectory);
  checkAndroidManifest(
    readFileSync(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
  );
  checkInfoPlist(readFileSync(join(projectDirectory, 'ios/Markerline/Info.plist'), 'utf8'));
  console.log('The release configuration passes its checks');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
