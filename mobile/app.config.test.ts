import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { APP_NAME, LANGUAGES } from '@scanner/domain';

function expo(args, address) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: address,
    },
  });
}

/** The native files as every config plugin leaves them. */
function introspect(address) {
  const config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], address).stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const filters = application.activity[0]['intent-filter'].filter((filter) => filter.data);
  return { config, ...ios, manifest, application, filters, gradle: android.gradleProperties };
}

const linksOf = (filter) =>
  filter.data.map(
    ({ $ }) => `${$['android:scheme']}://${$['android:host'] ?? ''}${$['android:pathPrefix'] ?? ''}`,
  );

describe('a build for https://scanner.example', () => {
  let built;
  beforeAll(() => void (built = introspect('https://scanner.example')));

  test('asks iOS for the camera and photos, in every language, and for nothing else', () => {
    const prompts = Object.keys(built.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(built.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(built.infoPlist.CFBundleDisplayName).toBe(APP_NAME);
    for (const language of LANGUAGES) {
      const { ios } = JSON.parse(readFileSync(join(__dirname, built.config.locales[language]), 'utf8'));
      expect(Object.keys(ios)).toEqual(prompts);
      // Expo copies these between straight quotes without escaping them.
      expect(Object.values(ios).join()).not.toContain('"');
    }
  });

  test('asks Android for what scanning needs, and removes what libraries would add', () => {
    const permissions = built.manifest['uses-permission'].map(({ $ }) =>
      [$['android:name'].replace('android.permission.', ''), $['tools:node'] ?? $['android:maxSdkVersion']]
        .join(' ')
        .trim(),
    );
    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE remove',
      'RECORD_AUDIO remove',
      'SYSTEM_ALERT_WINDOW remove',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE 28',
      'com.google.android.c2dm.permission.RECEIVE remove',
    ]);
    expect(built.application.service).toBeUndefined();
  });

  test('keeps its data out of Android backups, with room for it', () => {
    expect(built.application.$['android:allowBackup']).toBe('false');
    expect(built.gradle).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test("opens its own scheme and its server's links", () => {
    expect(built.filters.map(linksOf)).toEqual([
      ['productscanner://'],
      ['https://scanner.example/s/', 'https://scanner.example/app/'],
    ]);
    expect(built.filters[1].$['android:autoVerify']).toBe('true');
    expect(built.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('productscanner');
    expect(built.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:scanner.example'],
    });
  });
});

test('a development build claims no host, so a free Apple account can sign it', () => {
  const { filters, entitlements } = introspect('http://scanner.example:8080');
  expect(filters.map(linksOf)).toEqual([['productscanner://']]);
  expect(entitlements).toEqual({});
});

test.each([
  ['ios', undefined],
  ['android', 'http://scanner.example'],
])('a release for %s is refused when the address is %s', (platform, address) => {
  const folder = mkdtempSync(join(tmpdir(), 'scanner-release-'));
  // The command that Xcode and Gradle run.
  const bundling = ['export:embed', '--platform', platform, '--dev', 'false', '--entry-file', __filename];
  const { status, stderr } = expo([...bundling, '--bundle-output', join(folder, 'bundle')], address);
  rmSync(folder, { recursive: true });
  expect(stderr).toContain("A release build needs the server's https address");
  expect(status).toBe(1);
});
