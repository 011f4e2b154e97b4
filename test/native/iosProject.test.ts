import {existsSync} from 'node:fs';
import {
  ALL_TARGETS,
  APP_TARGET,
  EXTENSION_TARGETS,
  filePathsById,
  getBuildFilePaths,
  getBuildPhases,
  getBuildSettings,
  getTarget,
  listFiles,
  objects,
  readInfoPlist,
  readText,
} from './iosProjectFiles';

const PLUGINS_SUBFOLDER_SPEC = 13;

describe('the project file', () => {
  it('defines every object that it references', () => {
    const referencedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds.filter(id => !(id in objects))).toEqual([]);
  });

  it('references only files that exist', () => {
    // CocoaPods adds references to the files that it generates.
    const paths = [...filePathsById.values()].filter(
      path => !path.startsWith('ios/Pods/'),
    );

    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('compiles every Swift file', () => {
    const swiftPaths = listFiles('ios').filter(path => path.endsWith('.swift'));

    const compiledPaths = ALL_TARGETS.flatMap(target =>
      getBuildFilePaths(target, 'Sources'),
    );

    expect(compiledPaths).toEqual(expect.arrayContaining(swiftPaths));
  });

  it('leaves the team to Bedward.xcconfig', () => {
    expect(JSON.stringify(objects)).not.toMatch(/development_?team/i);
  });

  it('keeps no template name', () => {
    const templateName = /HelloWorld|MyApp|com\.anonymous|SplashScreen/i;

    const matchingPaths = listFiles('ios').filter(path =>
      templateName.test(path + readText(path)),
    );

    expect(matchingPaths).toEqual([]);
  });
});

describe.each(EXTENSION_TARGETS)('the %s extension', extension => {
  it("is embedded in the app's PlugIns directory", () => {
    const embeddedIds = getBuildPhases(APP_TARGET, 'CopyFiles')
      .filter(phase => phase.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC)
      .flatMap(phase => phase.files)
      .map(id => objects[id].fileRef);

    expect(embeddedIds).toContain(getTarget(extension).productReference);
  });

  it('is built before the app', () => {
    const dependencyNames = getTarget(APP_TARGET).dependencies.map(
      id => objects[objects[id].target].name,
    );

    expect(dependencyNames).toContain(extension);
  });

  it("extends the app's bundle identifier and shares its versions", () => {
    const app = getBuildSettings(APP_TARGET);

    expect(getBuildSettings(extension)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${app.PRODUCT_BUNDLE_IDENTIFIER}.${extension}`,
      MARKETING_VERSION: app.MARKETING_VERSION,
      CURRENT_PROJECT_VERSION: app.CURRENT_PROJECT_VERSION,
      IPHONEOS_DEPLOYMENT_TARGET: app.IPHONEOS_DEPLOYMENT_TARGET,
    });
  });
});

it.each([
  [
    'LockMonitor',
    'com.apple.deviceactivity.monitor-extension',
    'DeviceActivityMonitor',
  ],
  [
    'LockShield',
    'com.apple.ManagedSettingsUI.shield-configuration-service',
    'ShieldConfigurationDataSource',
  ],
])('%s serves %s with a subclass of %s', (extension, pointId, superclass) => {
  const source = getBuildFilePaths(extension, 'Sources').map(readText).join('');
  const [, className] = source.match(`class (\\w+): ${superclass} `);

  expect(readInfoPlist(extension).NSExtension).toEqual({
    NSExtensionPointIdentifier: pointId,
    NSExtensionPrincipalClass: `${extension}.${className}`,
  });
});

describe('the app target', () => {
  it('is a dark, portrait-only app named Bedward', () => {
    expect(readInfoPlist(APP_TARGET)).toMatchObject({
      CFBundleDisplayName: 'Bedward',
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      UIUserInterfaceStyle: 'Dark',
    });
  });

  it('targets the iPhone only', () => {
    expect(getBuildSettings(APP_TARGET).TARGETED_DEVICE_FAMILY).toBe(1);
  });

  it('includes stored history in backups', () => {
    expect(readInfoPlist(APP_TARGET).RCTAsyncStorageExcludeFromBackup).toBe(
      false,
    );
  });

  it('loads an existing entry point in debug builds', () => {
    const [, entryPath] = readText('ios/Bedward/AppDelegate.swift').match(
      /forBundleRoot: "(.+)"/,
    );

    const pathsWithoutExtension = listFiles('dev').map(path =>
      path.replace(/\.(js|tsx?)$/, ''),
    );

    expect(pathsWithoutExtension).toContain(entryPath);
  });

  it("bundles release builds with React Native's default entry point and CLI", () => {
    const {shellScript} = getBuildPhases(APP_TARGET, 'ShellScript').find(
      phase => phase.name === 'Bundle React Native code and images',
    );

    expect(shellScript).toContain('react-native-xcode.sh');
    expect(shellScript).not.toMatch(/ENTRY_FILE|CLI_PATH|BUNDLE_COMMAND/);
  });
});
