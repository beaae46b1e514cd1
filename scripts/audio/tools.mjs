import { spawnSync } from 'node:child_process';

// The voice's own rate, so that speech is never resampled.
export const SAMPLE_RATE = 32000;

export const toFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);

export function run(command, args, input) {
  const result = spawnSync(command, args.flat().map(String), { input, maxBuffer: Infinity });
  if (result.error) throw result.error;
  if (result.status !== 0) throw new Error(`${command} failed:\n${result.stderr}`);
  return result;
}

export const ffmpeg = (args, input) =>
  run('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], input);

/** Reads a sound file as mono samples. */
export function readSamples(file) {
  const { stdout } = ffmpeg(['-i', file, '-ac', 1, '-ar', SAMPLE_RATE, '-f', 'f32le', '-']);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Writes one array of samples per channel as a floating-point WAV. */
export function writeSamples(file, channels, filter = 'anull') {
  const count = channels.length;
  const interleaved = new Float32Array(channels[0].length * count).map(
    (_, index) => channels[index % count][Math.floor(index / count)],
  );
  const source = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', count, '-i', '-'];
  ffmpeg([source, '-af', filter, '-c:a', 'pcm_f32le', file], interleaved);
}

/** EBU R128 integrated loudness, which leaves out the silences, and true peak in dBTP. */
export function measureLoudness(file) {
  const log = ffmpeg(['-i', file, '-af', 'ebur128=peak=true', '-f', 'null', '-']).stderr;
  const [, lufs, peak] = String(log).match(/Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s);
  return { lufs: Number(lufs), peak: Number(peak) };
}
