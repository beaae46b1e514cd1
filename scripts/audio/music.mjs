import { bell, mixInto, pad } from './instruments.mjs';
import { scratchFile } from './scratch.mjs';
import { run, toFrames, writeSamples } from './tools.mjs';
import { TRACK_SECONDS } from './tracks.mjs';

const BAR_SECONDS = 12;
const BEAT_SECONDS = 1;
const CROSSFADE_SECONDS = 3;
const BELL_SECONDS = 5;
const LEVELS = { bass: 0.035, pad: 0.028, bell: 0.075 };

// In F major. A bar is a chord, bass first, and the bell's beats, where a dot is a rest. Above the
// bass every note is pentatonic, so no semitones rub while one chord fades into the next.
const THEME = [
  ['F2 A3 C4 G4', 'C5 . G5 A5 . . . .'],
  ['D3 A3 F4 C5', '. . F5 . . D5 . .'],
  ['Bb2 F3 D4 A4', 'D5 . F5 C6 . . . .'],
  ['C3 G3 D4 G4', '. . G5 . . . . .'],
];
const ANSWER = [
  ['F2 A3 F4 C5', 'A5 . . G5 F5 . . .'],
  ['A2 G3 C4 A4', '. . C6 . . G5 . .'],
  ['Bb2 F3 D4 C5', 'A5 . . F5 . . D5 .'],
  ['C3 G3 C4 G4', '. . . C5 . . . .'],
];
const BRIDGE = [
  ['D3 A3 F4 A4', '. D6 . . A5 . . .'],
  ['Bb2 D4 F4 C5', '. C6 . . F5 . . .'],
  ['G2 D4 F4 A4', '. A5 . . D5 . . .'],
  ['C3 G3 D4 G4', '. . D5 G5 . . . .'],
];
const ENDING = [['F2 A3 C4 F4', '. F5 . . . . . .']];
const SCORE = [THEME, ANSWER, BRIDGE, THEME, BRIDGE, ANSWER, ENDING].flat();

function playChord(channels, chord, at) {
  const shape = { seconds: BAR_SECONDS + CROSSFADE_SECONDS, fadeSeconds: CROSSFADE_SECONDS };
  const [bass, ...upperNotes] = chord.split(' ');
  channels.forEach((channel, side) => {
    mixInto(channel, pad(bass, shape), { at, level: LEVELS.bass });
    for (const note of upperNotes) {
      mixInto(channel, pad(note, shape), { at, level: LEVELS.pad });
      // A quiet, detuned copy on each side adds width without cancelling on a mono speaker.
      const shimmer = pad(note, { ...shape, cents: side ? 4 : -3 });
      mixInto(channel, shimmer, { at, level: LEVELS.pad * 0.3 });
    }
  });
}

function playMelody(channels, melody, at) {
  melody.split(' ').forEach((note, beat) => {
    if (note === '.') return;
    const sound = bell(note, BELL_SECONDS);
    channels.forEach((channel, side) => {
      const pan = side === beat % 2 ? 1 : 0.65;
      mixInto(channel, sound, { at: at + beat * BEAT_SECONDS, level: LEVELS.bell * pan });
    });
  });
}

/** Plays the score, and returns the path of the unmastered stereo WAV. */
export function synthesiseMusic() {
  const channels = [0, 1].map(() => new Float32Array(toFrames(TRACK_SECONDS)));
  SCORE.forEach(([chord, melody], bar) => {
    playChord(channels, chord, bar * BAR_SECONDS);
    playMelody(channels, melody, bar * BAR_SECONDS + CROSSFADE_SECONDS);
  });

  const [dry, wet] = ['dry.wav', 'music.wav'].map(scratchFile);
  writeSamples(dry, channels);
  const hall = ['reverb', 80, 60, 100, 100, 30, -3];
  const fades = ['fade', 'h', 5, TRACK_SECONDS, 8];
  run('sox', ['-R', dry, wet, hall, fades]);
  return wet;
}
