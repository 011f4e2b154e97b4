import {readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {ALARM_SOUNDS} from '../../src/domain/types';
import {buildNotification} from '../../src/services/native/notificationPayload';
import {colors} from '../../src/theme/colors';
import {typography} from '../../src/theme/typography';
import {
  APP_TARGET,
  getBuildFilePaths,
  listFiles,
  readInfoPlist,
  readText,
} from './iosProjectFiles';

// The package root loads the native module; the payload needs only its enums.
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const ICON_DIRECTORY = 'ios/Bedward/Images.xcassets/AppIcon.appiconset';
const PNG_RGB_COLOR_TYPE = 2;

const resourceNames = getBuildFilePaths(APP_TARGET, 'Resources').map(path =>
  basename(path),
);

function readCatalogImages(directory) {
  return JSON.parse(readText(join(directory, 'Contents.json'))).images ?? [];
}

function readPngHeader(path) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
}

it.each([...ALARM_SOUNDS, 'vibration'])(
  'bundles the sound of the %s alert',
  alert => {
    const {ios} = buildNotification({id: 'ring', title: '', body: '', alert});

    expect(resourceNames).toContain(ios.sound);
  },
);

it.each([
  ...new Set(Object.values(typography).map(({style}) => style.fontFamily)),
])('bundles and registers the font %s', fontFamily => {
  expect(resourceNames).toContain(`${fontFamily}.ttf`);
  expect(readInfoPlist(APP_TARGET).UIAppFonts).toContain(`${fontFamily}.ttf`);
});

it('bundles the launch storyboard', () => {
  const {UILaunchStoryboardName} = readInfoPlist(APP_TARGET);

  expect(resourceNames).toContain(`${UILaunchStoryboardName}.storyboard`);
});

it('has exactly the images that the asset catalogs list', () => {
  const paths = listFiles('ios');

  const listedPaths = paths
    .filter(path => path.endsWith('Contents.json'))
    .map(path => dirname(path))
    .flatMap(directory =>
      readCatalogImages(directory).map(({filename}) =>
        join(directory, filename),
      ),
    );

  expect(new Set(listedPaths)).toEqual(
    new Set(paths.filter(path => path.endsWith('.png'))),
  );
});

it.each(readCatalogImages(ICON_DIRECTORY))(
  'has an icon without alpha for $size at $scale',
  ({filename, size, scale}) => {
    const sidePixels = parseFloat(size) * parseFloat(scale);

    expect(readPngHeader(join(ICON_DIRECTORY, filename))).toEqual({
      width: sidePixels,
      height: sidePixels,
      colorType: PNG_RGB_COLOR_TYPE,
    });
  },
);

it("draws native screens in the theme's colours", () => {
  const paletteEntries = [
    ...readText('ios/Shared/Palette.swift').matchAll(
      /let (\w+) = makeColor\(rgb: 0x(\w+)\)/g,
    ),
  ].map(([, name, hex]) => [name, `#${hex}`]);

  expect(Object.fromEntries(paletteEntries)).toEqual({
    background: colors.background,
    accent: colors.accent,
    onAccent: colors.onAccent,
    textSecondary: colors.textSecondary,
  });
});
