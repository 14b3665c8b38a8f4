// Generates the Android and iOS projects in a scratch folder and reads them. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import app from '../../app.json';
import { version } from '../../package.json';

const root = join(__dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'taxbook-native-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');

/** The permissions that a manifest asks for, or those that it strips from every library. */
const permissions = (manifest: string, kind: 'asked' | 'stripped') =>
  [...read(manifest).matchAll(/<uses-permission [^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === (kind === 'stripped'))
    .map(([tag]) => /android\.permission\.(\w+)/.exec(tag)![1])
    .sort();

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(root, 'scripts/expo.js'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  const main = 'android/app/src/main/AndroidManifest.xml';

  test('a release build has no network permission, and asks only for biometrics', () => {
    expect(permissions(main, 'stripped')).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']),
    );
    expect(permissions(main, 'asked')).toEqual(['USE_BIOMETRIC', 'USE_FINGERPRINT']);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can still reach the development server', (variant) => {
    expect(permissions(`android/app/src/${variant}/AndroidManifest.xml`, 'asked')).toContain('INTERNET');
  });

  test('the books stay out of cloud backup and of transfer to a new phone', () => {
    expect(read(main)).toContain('android:allowBackup="false"');
    expect(read(main)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = rules.slice(rules.indexOf(`<${route}>`), rules.indexOf(`</${route}>`));
      // expo-sqlite keeps its databases under the app's files folder.
      expect(section).toContain('<exclude domain="file" path="." />');
      expect(section).not.toContain('<include');
    }
  });

  test('the app has its own identifier', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'ng.taxbook.offline'");
  });
});

describe('iOS', () => {
  test('the books folder is kept out of iCloud before the app starts', () => {
    expect(read('ios/Taxbook/AppDelegate.swift')).toMatch(
      /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test('Face ID is the only thing asked for, and no update service is set up', () => {
    expect(read('ios/Taxbook/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSFaceIDUsageDescription',
    ]);
    expect(read('ios/Taxbook/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});

test.each(['android', 'apple'])('the native libraries are linked into the %s build', (platform) => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const found = execFileSync(process.execPath, [autolinking, 'resolve', '--platform', platform, '--json'], {
    cwd: root,
    encoding: 'utf8',
  });
  expect(JSON.parse(found).modules.map((module: { packageName: string }) => module.packageName)).toEqual(
    expect.arrayContaining(['expo-sqlite', 'expo-secure-store', 'expo-print', 'expo-sharing']),
  );
});

test('the stores and npm are given the same version', () => {
  expect(app.expo.version).toBe(version);
});
