import { readSamples, SAMPLE_RATE, toFrames } from './tools.mjs';
import { TRACK_SECONDS } from './tracks.mjs';

// −40 dBFS: under the quietest consonants, and over the noise of a quiet room.
const isAudible = (sample) => Math.abs(sample) > 0.01;

/** When the sound between each line's time and the next line's starts and ends, in seconds. */
export function findSpeech(file, lines) {
  const samples = readSamples(file);
  return lines.map(({ at, text }, index) => {
    const slot = samples.subarray(toFrames(at), toFrames(lines[index + 1]?.at ?? TRACK_SECONDS));
    if (!slot.some(isAudible)) throw new Error(`${file} is silent at ${at} s, for "${text}"`);
    return {
      start: at + slot.findIndex(isAudible) / SAMPLE_RATE,
      end: at + slot.findLastIndex(isAudible) / SAMPLE_RATE,
    };
  });
}
