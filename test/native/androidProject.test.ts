import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ALARM_SOUNDS} from '../../src/domain/types';
import {CHANNEL_IDS} from '../../src/services/native/notificationChannels';
import {colors} from '../../src/theme/colors';
import {typography} from '../../src/theme/typography';

const ROOT = path.join(__dirname, '../..');
const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/app/bedward`;
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const exists = file => existsSync(path.join(ROOT, file));
const readText = file => readFileSync(path.join(ROOT, file), 'utf8');
const listFiles = directory =>
  readdirSync(path.join(ROOT, directory), {recursive: true})
    .filter(file => path.extname(file))
    .map(file => `${directory}/${file}`);
const findAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const sourceFiles = listFiles(MAIN).filter(file => !file.endsWith('.png'));
const appGradle = readText('android/app/build.gradle');

describe('resources', () => {
  const resourceFiles = listFiles(`${MAIN}/res`);
  const valuesText = resourceFiles
    .filter(file => file.includes('/values'))
    .map(readText)
    .join();

  function isDefined(reference) {
    const [type, name] = reference.split(/[/.]/);
    if (type === 'raw') {
      return exists(`src/assets/sounds/${name}.wav`);
    }
    return (
      valuesText.includes(`<${type} name="${name}"`) ||
      resourceFiles.some(file =>
        new RegExp(`/${type}[^/]*/${name}\\.`).test(file),
      )
    );
  }

  it('has only well-formed XML', () => {
    const malformedFiles = sourceFiles.filter(
      file =>
        file.endsWith('.xml') && XMLValidator.validate(readText(file)) !== true,
    );

    expect(malformedFiles).toEqual([]);
  });

  it('defines every resource that XML or Kotlin references', () => {
    const text = sourceFiles.map(readText).join('\n');
    const references = [
      ...findAll(text, /[">]@(\w+\/\w+)["<]/g),
      ...findAll(text, /\bR\.(\w+\.\w+)/g),
    ];

    // AppCompat defines the abc_ resources.
    const missing = references.filter(
      reference => !reference.includes('/abc_') && !isDefined(reference),
    );

    expect(references).toContain('mipmap/ic_launcher');
    expect(missing).toEqual([]);
  });

  it.each([
    ['mipmap', 'ic_launcher_background'],
    ['mipmap', 'ic_launcher_foreground'],
    ['mipmap', 'ic_launcher_monochrome'],
    ['drawable', 'ic_notification'],
    ['drawable', 'splash_icon'],
  ])('has %s/%s at every density', (type, name) => {
    const missing = DENSITIES.filter(
      density => !exists(`${MAIN}/res/${type}-${density}/${name}.png`),
    );

    expect(missing).toEqual([]);
  });

  it("keeps the tones and the notifier's icon from resource shrinking", () => {
    const payloadSource = readText(
      'src/services/native/notificationPayload.ts',
    );
    const [iconName] = findAll(payloadSource, /smallIcon: '(\w+)'/g);

    expect(readText(`${MAIN}/res/raw/app_bedward_keep.xml`)).toContain(
      `tools:keep="@raw/alarm_*,@drawable/${iconName}"`,
    );
  });

  it("uses the theme's colours", () => {
    const {resources} = new XMLParser({ignoreAttributes: false}).parse(
      readText(`${MAIN}/res/values/colors.xml`),
    );

    for (const color of resources.color) {
      expect(color['#text']).toBe(colors[color['@_name']]);
    }
  });
});

describe('shared assets', () => {
  /** Returns the files that syncSharedAssets copies into `destination`. */
  function listCopiedFiles(destination) {
    const [, directory, glob] = [
      ...appGradle.matchAll(
        /from\("\$sharedAssetsDirectory\/(\w+)"\) \{\s+include '(.+)'[^}]+into '(.+)'/g,
      ),
    ].find(match => match[3] === destination);
    const [prefix, suffix] = glob.split('*');
    return readdirSync(path.join(ROOT, 'src/assets', directory)).filter(
      file => file.startsWith(prefix) && file.endsWith(suffix),
    );
  }

  it('copies every font that the theme names', () => {
    const expectedFiles = Object.values(typography).map(
      ({style}) => `${style.fontFamily}.ttf`,
    );

    expect(listCopiedFiles('assets/fonts')).toEqual(
      expect.arrayContaining(expectedFiles),
    );
  });

  it.each(ALARM_SOUNDS)('copies the %s tone', sound => {
    expect(listCopiedFiles('res/raw')).toContain(`alarm_${sound}.wav`);
  });
});

describe('notification channels', () => {
  const channelsSource = readText(`${KOTLIN}/NotificationChannels.kt`);

  it('creates exactly the channels that the notifier uses', () => {
    const createdIds = findAll(channelsSource, /Channel\(context, "(\w+)"/g);

    expect(createdIds.sort()).toEqual(Object.values(CHANNEL_IDS).sort());
  });

  it.each([
    ...ALARM_SOUNDS.map(sound => [sound, `R.raw.alarm_${sound}`]),
    ['vibration', 'null'],
  ])('gives the %s channel the sound %s', (alert, expected) => {
    const pattern = new RegExp(`"${CHANNEL_IDS[alert]}", .+, (.+)\\)`, 'g');

    expect(findAll(channelsSource, pattern)).toEqual([expected]);
  });
});

describe('application', () => {
  it('opens the component that index.js registers', () => {
    const [name] = findAll(readText('index.js'), /registerComponent\('(\w+)'/g);

    expect(readText(`${KOTLIN}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${name}"`,
    );
  });

  it('loads the phone debug entry from Metro', () => {
    const source = readText(`${KOTLIN}/MainApplication.kt`);
    const [entry] = findAll(source, /jsMainModulePath = "(.+)"/g);

    expect(exists(`${entry}.ts`)).toBe(true);
  });

  it('implements every method of the AlarmSupport specification', () => {
    const specification = readText(
      'src/services/native/specs/NativeAlarmSupportAndroid.ts',
    );
    const implementation = readText(`${KOTLIN}/AlarmSupportModule.kt`);

    expect(findAll(implementation, /override fun (\w+)/g)).toEqual(
      findAll(specification, /^ {2}(\w+)\(/gm),
    );
  });

  it('has the identifier app.bedward', () => {
    expect(appGradle).toContain("applicationId = 'app.bedward'");
  });

  it('reads every signing value from a Gradle property', () => {
    const signingValues = findAll(
      appGradle,
      /(?:storeFile|storePassword|keyAlias|keyPassword) = (.+)/g,
    );

    expect(signingValues).toEqual(
      Array(4).fill(expect.stringContaining("project.property('BEDWARD_")),
    );
  });

  it('keeps no template name', () => {
    const files = [...sourceFiles, 'android/settings.gradle'];

    const text = [appGradle, ...files, ...files.map(readText)].join();

    expect(text).not.toMatch(/hello ?(world|app)/i);
  });
});
