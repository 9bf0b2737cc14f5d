import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import german from '../src/i18n/locales/de.json';
import withIncomingText from './withIncomingText';

const PROJECT_FILES = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'src/i18n',
];

let projectDirectory;
let manifest;

function readProjectFile(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

function runPrebuild(...options) {
  return promisify(execFile)(
    path.resolve('node_modules/.bin/expo'),
    ['prebuild', '--no-install', ...options],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function listIncomingActivities() {
  return manifest.application[0].activity.filter(
    activity => activity.$['android:name'] === '.IncomingTextActivity',
  );
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'tolka-prebuild-'));
  for (const name of PROJECT_FILES) {
    await cp(name, path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runPrebuild();
  // The second run applies the plugins to their own output.
  await runPrebuild('--platform', 'android', '--no-clean');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ));
}, 300_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('incoming text', () => {
  it('declares its activity once, however often the plugin runs', () => {
    expect(listIncomingActivities()).toHaveLength(1);
  });

  it('takes plain text from the share menu and the selection menu', () => {
    const filters = listIncomingActivities()[0]['intent-filter'].map(filter => [
      filter.action[0].$['android:name'],
      filter.data[0].$['android:mimeType'],
    ]);
    expect(filters).toEqual([
      ['android.intent.action.SEND', 'text/plain'],
      ['android.intent.action.PROCESS_TEXT', 'text/plain'],
    ]);
  });

  it("writes the activity's source with the app's package and scheme", async () => {
    const source = await readProjectFile(
      'android/app/src/main/java/app/tolka/IncomingTextActivity.kt',
    );
    expect(source).toMatch(
      /^package app\.tolka\n[^]*"tolka:\/\/incoming\?payload=/,
    );
  });

  it('localizes the menu label', async () => {
    expect(
      await readProjectFile('android/app/src/main/res/values-b+de/strings.xml'),
    ).toContain(german.native.translateMenuLabel);
  });

  it('fails on a config without a package', () => {
    expect(() =>
      withIncomingText({ scheme: 'tolka' }, { label: 'Translate' }),
    ).toThrow('android.package');
  });
});

describe('the native projects', () => {
  it('ask Android only for the permissions that Tolka uses', () => {
    const permissions = manifest['uses-permission']
      .filter(permission => permission.$['tools:node'] !== 'remove')
      .map(permission => permission.$['android:name'].split('.').at(-1));
    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('keep the data out of Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("raise the size of AsyncStorage's database", async () => {
    expect(await readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=200',
    );
  });

  it("localize iOS's permission texts", async () => {
    expect(
      await readProjectFile('ios/Tolka/Supporting/de.lproj/InfoPlist.strings'),
    ).toContain(german.native.cameraPermission);
  });
});
