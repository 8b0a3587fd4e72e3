// Checks what a phone build would contain, without a native SDK: the Hermes bundles, and the
// settings of the projects that `expo prebuild` generates. It writes only to a temporary directory.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|__tests__|server)\/|node_modules\/(maplibre-gl|react-native-web)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];
// The local network entry belongs to the development client, which removes it from release builds.
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runExpo(args: string[], cwd: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findFile(pattern: string): string {
  const [file] = globSync(pattern);
  assert(file, `No file matches ${pattern}`);
  return file;
}

function checkBundles(outputDirectory: string): void {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], '.');
  for (const platform of ['ios', 'android']) {
    const bundle = findFile(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`);
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
    const { size } = statSync(bundle);
    assert(
      sources.some((source) => source.includes('adapters/native/')),
      `The ${platform} source map lists no native adapter`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
      `The ${platform} bundle holds development code`,
    );
    assert(
      size < MAX_BUNDLE_BYTES,
      `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
    console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB, no development code`);
  }
}

function checkProjects(projectDirectory: string): void {
  for (const entry of ['package.json', 'app.config.ts', 'assets/icons']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const manifest = readFileSync(
    `${projectDirectory}/android/app/src/main/AndroidManifest.xml`,
    'utf8',
  );
  const androidPermissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ]
    .filter(([, , attributes]) => !attributes?.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const infoPlist = readFileSync(`${projectDirectory}/ios/Vernimap/Info.plist`, 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription\w*/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);

  assert.match(manifest, /android:supportsRtl="false"/);
  assert.match(infoPlist, /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
  console.log('Android and iOS permissions and layout direction are as expected');
}

const workDirectory = mkdtempSync(path.join(tmpdir(), 'vernimap-native-'));
try {
  checkProjects(path.join(workDirectory, 'project'));
  checkBundles(path.join(workDirectory, 'export'));
} finally {
  rmSync(workDirectory, { recursive: true });
}
