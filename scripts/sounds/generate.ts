import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createSilence} from './alarmTones';
import {
  PCM_ARGS,
  SOUNDS,
  SOUNDS_DIRECTORY,
  type SoundDefinition,
} from './catalog';
import {encodeFile, measureLoudness} from './ffmpeg';
import {convertDecibelsToGain, createRandom} from './signal';

/** Brings the raw mix into the range of the loudness meter. */
const DRAFT_GAIN = 0.05;

function generateSound(sound: SoundDefinition, draftPath: string): void {
  const channels = sound.synthesize(createRandom(sound.seed));
  encodeFile(draftPath, channels, DRAFT_GAIN, ['-c:a', 'pcm_f32le']);
  const {integratedLufs} = measureLoudness(draftPath);
  encodeFile(
    join(SOUNDS_DIRECTORY, sound.fileName),
    channels,
    DRAFT_GAIN * convertDecibelsToGain(sound.targetLufs - integratedLufs),
    sound.outputArgs,
  );
}

const draftDirectory = mkdtempSync(join(tmpdir(), 'bedward-sounds-'));
try {
  encodeFile(
    join(SOUNDS_DIRECTORY, 'alarm_silent.wav'),
    createSilence(),
    1,
    PCM_ARGS,
  );
  for (const sound of SOUNDS) {
    generateSound(sound, join(draftDirectory, 'draft.wav'));
    console.log(`Wrote ${sound.fileName}`);
  }
} finally {
  rmSync(draftDirectory, {recursive: true});
}
