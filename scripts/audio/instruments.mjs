import { SAMPLE_RATE, toFrames } from './tools.mjs';

const SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, Bb: 10 };

// The upper partials die first, which is what makes a tone sound struck.
const BELL_PARTIALS = [
  { ratio: 1, level: 1, damping: 1 },
  { ratio: 2, level: 0.28, damping: 1.8 },
  { ratio: 3.01, level: 0.09, damping: 3.2 },
  { ratio: 4.16, level: 0.04, damping: 7 },
];
const BELL_ATTACK_SECONDS = 0.008;

/** A note such as 'A4' or 'Bb2', in radians per second. */
function angularFrequency(note, cents = 0) {
  const fromA4 = SEMITONES[note.slice(0, -1)] - 9 + (Number(note.at(-1)) - 4) * 12;
  return 2 * Math.PI * 440 * 2 ** ((fromA4 + cents / 100) / 12);
}

const sample = (seconds, wave) =>
  new Float32Array(toFrames(seconds)).map((_, frame) => wave(frame / SAMPLE_RATE));

// A quarter sine, so that one note fading into another keeps a constant power.
const ramp = (progress) => (progress >= 1 ? 1 : Math.sin((progress * Math.PI) / 2));

export function bell(note, seconds) {
  const frequency = angularFrequency(note);
  return sample(seconds, (time) => {
    const tone = BELL_PARTIALS.reduce(
      (sum, { ratio, level, damping }) =>
        sum +
        level * Math.sin(frequency * ratio * time) * Math.exp((-4 * damping * time) / seconds),
      0,
    );
    return tone * ramp(time / BELL_ATTACK_SECONDS) * ramp((4 * (seconds - time)) / seconds);
  });
}

/** A held tone that grows brighter towards its middle and darkens again, like a breath. */
export function pad(note, { seconds, fadeSeconds, cents }) {
  const frequency = angularFrequency(note, cents);
  return sample(seconds, (time) => {
    const phase = frequency * time;
    const brightness = 0.4 + 0.6 * Math.sin((Math.PI * time) / seconds);
    const overtones =
      0.32 * Math.sin(2 * phase) + 0.12 * Math.sin(3 * phase) + 0.05 * Math.sin(4 * phase);
    const envelope = ramp(time / fadeSeconds) * ramp((seconds - time) / fadeSeconds);
    return (Math.sin(phase) + brightness * overtones) * envelope;
  });
}

export function mixInto(channel, sound, { at, level }) {
  const start = toFrames(at);
  const length = Math.min(sound.length, channel.length - start);
  for (let frame = 0; frame < length; frame += 1) channel[start + frame] += sound[frame] * level;
}
