import {userDefaultsSet} from 'react-native-device-activity';
import {
  SELECTION_ID,
  SHIELD_TITLE_KEY,
  WINDOWS_KEY,
} from '../../src/services/native/screenTime/appGroup';
import {createAppLocker} from '../../src/services/native/screenTime/appLocker.ios';
import {readText} from './iosProjectFiles';

jest.mock('react-native-device-activity', () => ({userDefaultsSet: jest.fn()}));

const JSON_TYPES_BY_SWIFT_TYPE = {Date: 'number', String: 'string'};

const appGroupSource = readText('ios/Shared/AppGroup.swift');
const librarySource = readText(
  'node_modules/react-native-device-activity/ios/Shared.swift',
);

function readSwiftConstant(source, name) {
  return source.match(`let ${name} = "(.+)"`)[1];
}

it.each([
  ['windowsKey', WINDOWS_KEY],
  ['shieldTitleKey', SHIELD_TITLE_KEY],
  ['selectionId', SELECTION_ID],
])('AppGroup.%s is the value that TypeScript writes', (name, expected) => {
  expect(readSwiftConstant(appGroupSource, name)).toBe(expected);
});

it('reads selections from the key that the library writes', () => {
  expect(readSwiftConstant(appGroupSource, 'selectionsKey')).toBe(
    readSwiftConstant(librarySource, 'FAMILY_ACTIVITY_SELECTION_ID_KEY'),
  );
});

it('finds the app group under the same Info.plist key as the library', () => {
  const [lookup] = librarySource.match(/forInfoDictionaryKey: "\w+"/);

  expect(appGroupSource).toContain(lookup);
});

it('decodes the fields and types of a stored window', () => {
  const swiftFields = [
    ...readText('ios/LockMonitor/LockWindow.swift').matchAll(
      /^ {2}let (\w+): (\w+)$/gm,
    ),
  ].map(([, name, type]) => [name, JSON_TYPES_BY_SWIFT_TYPE[type]]);

  createAppLocker().storeWindows([
    {
      startAt: '2027-01-15T22:30:00.000Z',
      endAt: '2027-01-16T06:30:00.000Z',
      shieldTitle: 'Bedtime — locked until 06:30',
    },
  ]);

  const [storedWindow] = JSON.parse(
    jest.mocked(userDefaultsSet).mock.lastCall[1],
  );
  expect(
    Object.entries(storedWindow).map(([name, value]) => [name, typeof value]),
  ).toEqual(swiftFields);
});
