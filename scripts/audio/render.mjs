// Renders every sound that the app ships. See docs/audio.md.
import { synthesiseChime } from './chime.mjs';
import { synthesiseMusic } from './music.mjs';
import { ffmpeg, measureLoudness } from './tools.mjs';
import {
  CHIME_FILE,
  CHIME_LUFS,
  MUSIC_FILE,
  MUSIC_LUFS,
  VOICE_LUFS,
  VOICE_TRACKS,
} from './tracks.mjs';
import { synthesiseVoice } from './voice.mjs';

// ffmpeg's default coder adds bursts of distortion to held tones; `fast` does not.
const AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '64k', '-movflags', '+faststart'];
const PCM = ['-c:a', 'pcm_s16le', '-ar', 22050];
// With no version tags, an unchanged sound renders to the same bytes.
const UNTAGGED = ['-map_metadata', -1, '-fflags', '+bitexact', '-flags:a', '+bitexact'];

function master(source, file, lufs, encoding) {
  const gain = lufs - measureLoudness(source).lufs;
  ffmpeg(['-i', source, '-af', `volume=${gain.toFixed(1)}dB`, encoding, UNTAGGED, file]);
  console.log(`Rendered ${file}`);
}

master(synthesiseChime(), CHIME_FILE, CHIME_LUFS, PCM);
for (const { file, lines } of VOICE_TRACKS) {
  master(synthesiseVoice(lines), file, VOICE_LUFS, AAC);
}
master(synthesiseMusic(), MUSIC_FILE, MUSIC_LUFS, AAC);
