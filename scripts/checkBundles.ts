// Builds both release bundles, and fails if one contains development code or Android exceeds its size limit.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

type Platform = 'android' | 'ios';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');

const MAX_TOTAL_BYTES = 6_300_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|^src\/.*\.test\.tsx?$/;
const AUDIO_FILE_PATTERN = /\.(m4a|wav)$/;

/** The executables that React Native's Gradle plugin selects. */
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Bundle {
  bundlePath: string;
  sourceMapPath: string;
  assetDirectory: string;
}

function buildBundle(platform: Platform): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const assetDirectory = path.join(directory, 'assets');
  mkdirSync(assetDirectory, {recursive: true});
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave optimization to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetDirectory}`,
    ],
    {cwd: ROOT_DIRECTORY},
  );
  return {bundlePath, sourceMapPath, assetDirectory};
}

/** Returns the bundled modules, relative to the project root. */
function listSources({sourceMapPath}: Bundle): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

function checkSources(platform: Platform, bundle: Bundle): void {
  const sources = listSources(bundle);
  // Without this, paths in an unexpected form would pass the check below.
  if (!sources.includes('src/createApp.tsx')) {
    throw new Error(`The ${platform} source map lacks src/createApp.tsx.`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${developmentSources.join(', ')}.`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/`,
  );
}

/** Returns the path of the bytecode. */
function compileBytecode({bundlePath}: Bundle): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-O',
      '-output-source-map',
      '-w',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return bytecodePath;
}

function sumFileBytes(
  directory: string,
  isIncluded: (file: string) => boolean,
): number {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(isIncluded)
    .map(file => statSync(path.join(directory, file)))
    .filter(stats => stats.isFile())
    .reduce((sum, stats) => sum + stats.size, 0);
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function checkAndroidSize(bundle: Bundle): void {
  const bytecodeBytes = statSync(compileBytecode(bundle)).size;
  const fontBytes = sumFileBytes(FONT_DIRECTORY, file => file.endsWith('.ttf'));
  const assetBytes = sumFileBytes(
    bundle.assetDirectory,
    file => !AUDIO_FILE_PATTERN.test(file),
  );
  const totalBytes = bytecodeBytes + fontBytes + assetBytes;
  console.log(
    `android: bytecode ${formatMegabytes(bytecodeBytes)}` +
      ` + fonts ${formatMegabytes(fontBytes)}` +
      ` + non-audio assets ${formatMegabytes(assetBytes)}` +
      ` = ${formatMegabytes(totalBytes)}`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `The Android total of ${totalBytes} bytes exceeds the limit of ${MAX_TOTAL_BYTES}.`,
    );
  }
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
checkSources('ios', buildBundle('ios'));
const androidBundle = buildBundle('android');
checkSources('android', androidBundle);
checkAndroidSize(androidBundle);
