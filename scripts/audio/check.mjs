// Measures the shipped sounds with ffmpeg, and exits non-zero when one is out of range.
import { findSpeech } from './speechSpans.mjs';
import { measureLoudness, readSamples, SAMPLE_RATE } from './tools.mjs';
import {
  CHIME_FILE,
  CHIME_LUFS,
  MUSIC_FILE,
  MUSIC_LUFS,
  TRACK_SECONDS,
  VOICE_LUFS,
  VOICE_TRACKS,
  CHIME_SECONDS,
} from './tracks.mjs';

const MAX_TRUE_PEAK = -1;
const MAX_LATENESS_SECONDS = 1;
const CLOSING_SILENCE_SECONDS = 1;

function expectWithin(label, value, min, max) {
  const passed = value >= min && value <= max;
  const range = min === -Infinity ? `at most ${max}` : `${min} to ${max}`;
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${label}: ${value.toFixed(1)} (${range})`);
  if (!passed) process.exitCode = 1;
}

function checkSound(name, file, seconds, targetLufs) {
  const { lufs, peak } = measureLoudness(file);
  const decodedSeconds = readSamples(file).length / SAMPLE_RATE;
  expectWithin(`${name} length, s`, decodedSeconds, seconds - 0.5, seconds + 0.5);
  expectWithin(`${name} loudness, LUFS`, lufs, targetLufs - 1, targetLufs + 1);
  expectWithin(`${name} true peak, dBTP`, peak, -Infinity, MAX_TRUE_PEAK);
}

function checkTiming(name, file, lines) {
  const spans = findSpeech(file, lines);
  const lateness = Math.max(...spans.map(({ start }, index) => start - lines[index].at));
  expectWithin(`${name} latest start after a cue, s`, lateness, 0, MAX_LATENESS_SECONDS);
  const deadline = TRACK_SECONDS - CLOSING_SILENCE_SECONDS;
  expectWithin(`${name} last word ends, s`, spans.at(-1).end, lines.at(-1).at, deadline);
}

for (const { name, file, lines } of VOICE_TRACKS) {
  checkSound(name, file, TRACK_SECONDS, VOICE_LUFS);
  checkTiming(name, file, lines);
}
checkSound('music', MUSIC_FILE, TRACK_SECONDS, MUSIC_LUFS);
checkSound('chime', CHIME_FILE, CHIME_SECONDS, CHIME_LUFS);
