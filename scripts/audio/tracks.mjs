import { fileURLToPath } from 'node:url';

import { ROUTINES } from '../../src/constants/routines.js';
import { movements } from '../../src/i18n/routine.js';

const asset = (name) => fileURLToPath(new URL(`../../assets/${name}`, import.meta.url));

export const TRACK_SECONDS = 300;
export const CHIME_SECONDS = 2;

export const VOICE_LUFS = -18;
// The app plays both tracks at full volume, so the balance is set here.
export const MUSIC_LUFS = -35;
export const CHIME_LUFS = -14;

export const MUSIC_FILE = asset('audio/music.m4a');
export const CHIME_FILE = asset('sounds/chime.wav');

/** Each routine's file, and its spoken lines with `at` in seconds from the start. */
export const VOICE_TRACKS = Object.entries(ROUTINES).map(([name, cues]) => ({
  name,
  file: asset(`audio/${name}.m4a`),
  lines: cues.flatMap(({ at, movement }) =>
    movements[movement].speech.map(({ offset, text }) => ({ at: at + offset, text })),
  ),
}));
