import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {SAMPLE_RATE, type Signal} from './signal';

const FIRST_CHANNEL = 'pan=mono|c0=c0';

interface Loudness {
  integratedLufs: number;
  truePeakDecibels: number;
}

function runFfmpeg(args: string[], input?: Buffer): SpawnSyncReturns<Buffer> {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-y', ...args], {
    input,
    maxBuffer: Infinity,
  });
  if (result.error) {
    throw new Error('Cannot run ffmpeg: install it and add it to PATH.', {
      cause: result.error,
    });
  }
  if (result.status !== 0) {
    throw new Error(`ffmpeg ${args.join(' ')} failed:\n${result.stderr}`);
  }
  return result;
}

/** Encodes `channels`, multiplied by `gain`, with the codec that `outputArgs` select. */
export function encodeFile(
  path: string,
  channels: Signal[],
  gain: number,
  outputArgs: string[],
): void {
  const interleaved = new Float32Array(
    channels.reduce((total, channel) => total + channel.length, 0),
  );
  channels.forEach((channel, channelIndex) =>
    channel.forEach((sample, index) => {
      interleaved[index * channels.length + channelIndex] = sample * gain;
    }),
  );
  runFfmpeg(
    [
      ...['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', `${channels.length}`],
      ...['-i', '-', ...outputArgs, '-bitexact', path],
    ],
    Buffer.from(interleaved.buffer),
  );
}

/** Returns the first channel at `SAMPLE_RATE`. */
export function decodeFile(path: string): Signal {
  const {stdout} = runFfmpeg([
    ...['-i', path, '-af', FIRST_CHANNEL],
    ...['-ar', `${SAMPLE_RATE}`, '-f', 'f32le', '-'],
  ]);
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

/** Measures by EBU R 128. */
export function measureLoudness(path: string): Loudness {
  const summary = runFfmpeg([
    ...['-i', path, '-af', 'ebur128=peak=true:framelog=verbose'],
    ...['-f', 'null', '-'],
  ]).stderr.toString();
  return {
    integratedLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDecibels: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}

export function drawSpectrogram(path: string, imagePath: string): void {
  const filter = `${FIRST_CHANNEL},showspectrumpic=s=800x256:fscale=log:drange=80`;
  // With several threads this filter takes minutes per file.
  runFfmpeg([
    ...['-filter_complex_threads', '1'],
    ...['-i', path, '-lavfi', filter, imagePath],
  ]);
}
