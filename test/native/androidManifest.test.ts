import {XMLParser} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const MAIN_DIRECTORY = path.join(ROOT, 'android/app/src/main');

/** notifee's core library is a prebuilt archive. These are the permissions in its source at 9.1.8. */
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function parseManifest(directory) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission',
  });
  return parser.parse(readFileSync(path.join(directory, 'AndroidManifest.xml')))
    .manifest;
}

function listPermissions(parsedManifest) {
  return (parsedManifest['uses-permission'] ?? []).map(permission => ({
    ...permission,
    name: permission.name.replace('android.permission.', ''),
  }));
}

function runAutolinking(command) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', 'android', '--json'],
    {cwd: ROOT},
  );
  return JSON.parse(output);
}

/** Returns the source directories of the libraries that Gradle links. */
function listLibraryDirectories() {
  const {dependencies} = runAutolinking('react-native-config');
  const {modules} = runAutolinking('resolve');
  return [
    ...Object.values(dependencies).map(({platforms}) => platforms.android),
    ...modules.flatMap(({projects}) => projects),
  ].map(({sourceDir}) => path.join(sourceDir, 'src/main'));
}

const manifest = parseManifest(MAIN_DIRECTORY);
const permissions = listPermissions(manifest);
const {activity} = manifest.application;

it('requests exactly the permissions that the app uses', () => {
  const requestedNames = permissions
    .filter(({node}) => node !== 'remove')
    .map(({name}) => name);

  expect(requestedNames.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('declares or removes every permission that a linked library merges in', () => {
  const libraryNames = listLibraryDirectories()
    .filter(directory => existsSync(`${directory}/AndroidManifest.xml`))
    .flatMap(directory => listPermissions(parseManifest(directory)))
    .map(({name}) => name);

  expect(libraryNames).toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
  expect(permissions.map(({name}) => name)).toEqual(
    expect.arrayContaining([...libraryNames, ...NOTIFEE_CORE_PERMISSIONS]),
  );
});

it('requests the revocable exact alarm permission only up to API 32', () => {
  expect(permissions).toContainEqual(
    expect.objectContaining({
      name: 'SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
    }),
  );
});

it('can find a speech engine', () => {
  expect(manifest.queries.intent.action.name).toBe(
    'android.intent.action.TTS_SERVICE',
  );
});

it('is portrait only', () => {
  expect(activity.screenOrientation).toBe('portrait');
});

it('does not show every screen over the lock screen', () => {
  expect(activity.showWhenLocked).toBeUndefined();
});

it.each([manifest.application.name, activity.name])(
  'has a Kotlin class for %s',
  name => {
    const className = name.slice(1);
    const file = path.join(MAIN_DIRECTORY, `java/app/bedward/${className}.kt`);

    expect(readFileSync(file, 'utf8')).toContain(`class ${className} :`);
  },
);
