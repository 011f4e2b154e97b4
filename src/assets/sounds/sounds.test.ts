import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {ALARM_SOUNDS} from '../../domain/types';
import {LOOP_SECONDS} from '../../domain/windDown/timeline';

const fileNames = readdirSync(__dirname);

function readWavHeader(fileName: string) {
  const file = readFileSync(join(__dirname, fileName));
  const formatOffset = file.indexOf('fmt ') + 8;
  const byteRate = file.readUInt32LE(formatOffset + 8);
  return {
    isPcm: file.readUInt16LE(formatOffset) === 1,
    channelCount: file.readUInt16LE(formatOffset + 2),
    durationSeconds: file.readUInt32LE(file.indexOf('data') + 4) / byteRate,
  };
}

/** Reads the edit list, which excludes the encoder's delay. */
function readM4aSeconds(fileName: string) {
  const file = readFileSync(join(__dirname, fileName));
  const timescale = file.readUInt32BE(file.lastIndexOf('mvhd') + 16);
  return file.readUInt32BE(file.lastIndexOf('elst') + 12) / timescale;
}

it.each([...ALARM_SOUNDS, 'silent'])(
  'alarm_%s.wav is valid as an iOS notification sound',
  sound => {
    const header = readWavHeader(`alarm_${sound}.wav`);

    expect(header).toMatchObject({isPcm: true, channelCount: 1});
    expect(header.durationSeconds).toBeLessThan(30);
  },
);

it.each(fileNames.filter(name => name.endsWith('.m4a')))(
  '%s lasts one loop',
  fileName => {
    expect(readM4aSeconds(fileName)).toBe(LOOP_SECONDS);
  },
);

it('keeps all audio under 20 MB', () => {
  const byteCount = fileNames.reduce(
    (total, name) => total + statSync(join(__dirname, name)).size,
    0,
  );

  expect(byteCount).toBeLessThan(20_000_000);
});
