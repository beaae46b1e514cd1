import { scratchFile } from './scratch.mjs';
import { readSamples, run, toFrames, writeSamples } from './tools.mjs';
import { TRACK_SECONDS } from './tracks.mjs';

const MIN_PAUSE_SECONDS = 0.5;

// Takes out rumble, and evens the syllables so that the target loudness leaves headroom.
const POLISH = 'highpass=f=80,acompressor=threshold=-26dB:ratio=2.5:attack=3:release=90';

function speak(text) {
  const file = scratchFile('line.wav');
  run('text2wave', ['-eval', '(voice_cmu_us_slt_arctic_hts)', '-o', file], text);
  return readSamples(file);
}

/** Speaks each line at its time, and returns the path of the unmastered WAV. */
export function synthesiseVoice(lines) {
  const track = new Float32Array(toFrames(TRACK_SECONDS));
  lines.forEach(({ at, text }, index) => {
    const speech = speak(text);
    const nextAt = lines[index + 1]?.at ?? TRACK_SECONDS;
    if (speech.length > toFrames(nextAt - at - MIN_PAUSE_SECONDS)) {
      throw new Error(`"${text}" does not fit between ${at} s and ${nextAt} s.`);
    }
    track.set(speech, toFrames(at));
  });

  const file = scratchFile('voice.wav');
  writeSamples(file, [track], POLISH);
  return file;
}
