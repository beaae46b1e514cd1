import { bell, mixInto } from './instruments.mjs';
import { scratchFile } from './scratch.mjs';
import { toFrames, writeSamples } from './tools.mjs';
import { CHIME_SECONDS } from './tracks.mjs';

// A rising chord in the music's key, pitched at 880–1,400 Hz, since small speakers lose low notes.
const STRIKES = [
  { note: 'A5', at: 0, level: 0.24 },
  { note: 'C6', at: 0.18, level: 0.22 },
  { note: 'F6', at: 0.38, level: 0.24 },
];

/** Returns the path of the unmastered WAV. */
export function synthesiseChime() {
  const channel = new Float32Array(toFrames(CHIME_SECONDS));
  for (const { note, at, level } of STRIKES) {
    mixInto(channel, bell(note, CHIME_SECONDS - at), { at, level });
  }
  const file = scratchFile('chime.wav');
  writeSamples(file, [channel]);
  return file;
}
