import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {LOOP_SECONDS} from '../../src/domain/windDown/timeline';
import {SOUNDS, SOUNDS_DIRECTORY, type SoundDefinition} from './catalog';
import {decodeFile, drawSpectrogram, measureLoudness} from './ffmpeg';
import {getRms, SAMPLE_RATE, type Signal} from './signal';

const SPECTROGRAM_DIRECTORY = join(__dirname, '../../build/spectrograms');
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_SEAM_STEP_RATIO = 1;
const MAX_LULL_DECIBELS = -2;

interface Seam {
  /** The step from the last sample to the first, over the largest step in the second around it. */
  stepRatio: number;
  /** The level of that second, relative to the whole file. */
  lullDecibels: number;
}

function measureSeam(signal: Signal): Seam {
  const halfLength = SAMPLE_RATE / 2;
  const window = Float32Array.from([
    ...signal.subarray(-halfLength),
    ...signal.subarray(0, halfLength),
  ]);
  const steps = Array.from(window.subarray(1), (sample, index) =>
    Math.abs(sample - (window[index] ?? 0)),
  );
  const [seamStep = 0] = steps.splice(halfLength - 1, 1);
  return {
    stepRatio: seamStep / Math.max(...steps),
    lullDecibels: 20 * Math.log10(getRms(window) / getRms(signal)),
  };
}

/** Returns the measurements of `sound` and the names of the checks that it fails. */
function checkSound(sound: SoundDefinition): Record<string, string> {
  const path = join(SOUNDS_DIRECTORY, sound.fileName);
  const {integratedLufs, truePeakDecibels} = measureLoudness(path);
  const signal = decodeFile(path);
  const durationSeconds = signal.length / SAMPLE_RATE;
  const seam = sound.isLoop ? measureSeam(signal) : null;
  drawSpectrogram(path, join(SPECTROGRAM_DIRECTORY, `${sound.fileName}.png`));

  const results = {
    loudness:
      Math.abs(integratedLufs - sound.targetLufs) <= LOUDNESS_TOLERANCE_LU,
    peak: truePeakDecibels < sound.maxPeakDecibels,
    duration: !sound.isLoop || durationSeconds === LOOP_SECONDS,
    seamStep: !seam || seam.stepRatio <= MAX_SEAM_STEP_RATIO,
    lull: !seam || seam.lullDecibels <= MAX_LULL_DECIBELS,
  };
  return {
    file: sound.fileName,
    seconds: durationSeconds.toFixed(2),
    lufs: integratedLufs.toFixed(1),
    peakDb: truePeakDecibels.toFixed(1),
    seamStep: seam?.stepRatio.toFixed(2) ?? '',
    lullDb: seam?.lullDecibels.toFixed(1) ?? '',
    failures: Object.entries(results)
      .filter(([, hasPassed]) => !hasPassed)
      .map(([name]) => name)
      .join(', '),
  };
}

mkdirSync(SPECTROGRAM_DIRECTORY, {recursive: true});
const rows = SOUNDS.map(checkSound);
console.table(rows);
console.log(`Spectrograms are in ${SPECTROGRAM_DIRECTORY}`);
process.exitCode = rows.some(row => row.failures) ? 1 : 0;
