import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '@/dev/servers/paths';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const PREBUILD_TIMEOUT_MS = 300_000;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'trailmark-prebuild-'));
const resolveOutputPath = (relativePath) => path.join(projectDirectory, relativePath);
const readOutputFile = (relativePath) => readFileSync(resolveOutputPath(relativePath), 'utf8');

async function readManifest() {
  const manifestPath = resolveOutputPath('android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), resolveOutputPath(input), { recursive: true });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, resolveOutputPath('node_modules'));
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  await promisify(execFile)(
    path.join(modulesDirectory, '.bin/expo'),
    ['prebuild', '--no-install', '--template', templatePath],
    { cwd: projectDirectory, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' } },
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the generated Android project', () => {
  test('raises the AsyncStorage limit', () => {
    expect(readOutputFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  test('disables backup', async () => {
    expect((await readManifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (mode) => {
    const rules = await XML.readXMLAsync({
      path: resolveOutputPath('android/app/src/main/res/xml/data_extraction_rules.xml'),
    });

    const exclusions = rules['data-extraction-rules'][mode][0].exclude.map(({ $ }) => $);

    expect(exclusions).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test('removes the template permissions that the app does not use', async () => {
    const permissions = (await readManifest())['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test('opens trailmark links', () => {
    expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toContain(
      '<data android:scheme="trailmark"/>',
    );
  });
});

describe('the generated iOS project', () => {
  test('opens trailmark links', () => {
    expect(readOutputFile('ios/Trailmark/Info.plist')).toMatch(
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>trailmark</,
    );
  });

  test('permits the background task', () => {
    expect(readOutputFile('ios/Trailmark/Info.plist')).toContain(
      'BGTaskSchedulerPermittedIdentifiers',
    );
  });

  test('requests no protected resource', () => {
    expect(readOutputFile('ios/Trailmark/Info.plist')).not.toContain('UsageDescription');
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readOutputFile('ios/Trailmark/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});
