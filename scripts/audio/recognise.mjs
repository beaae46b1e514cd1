// Runs each spoken line of the shipped tracks through pocketsphinx, alone and over the music, and
// lists the lines that came back different. See docs/audio.md.
import { readFileSync, writeFileSync } from 'node:fs';

import { scratchFile } from './scratch.mjs';
import { findSpeech } from './speechSpans.mjs';
import { ffmpeg, run } from './tools.mjs';
import { MUSIC_FILE, VOICE_TRACKS } from './tracks.mjs';

const MODEL = '/usr/share/pocketsphinx/model/en-us';
const FRAMES_PER_SECOND = 100;
const MARGIN_SECONDS = 0.25;

const toWords = (text) => text.toLowerCase().match(/[a-z']+/g) ?? [];

/** The fewest insertions, deletions and substitutions that turn one list into the other. */
function editDistance(written, heard) {
  let previous = Array.from({ length: heard.length + 1 }, (_, column) => column);
  for (const word of written) {
    const row = [previous[0] + 1];
    heard.forEach((other, column) => {
      const substitution = previous[column] + (word === other ? 0 : 1);
      row.push(Math.min(substitution, previous[column + 1] + 1, row[column] + 1));
    });
    previous = row;
  }
  return previous.at(-1);
}

/** What is heard in each span when the files play together. */
function recognise(files, spans) {
  const [mix, control, output] = ['mix.raw', 'spans.txt', 'heard.txt'].map(scratchFile);
  const toMono = files.map((_, index) => `[${index}]pan=mono|c0<c0+c1[mono${index}];`).join('');
  const inputs = files.map((_, index) => `[mono${index}]`).join('');
  ffmpeg([
    files.flatMap((file) => ['-i', file]),
    ['-filter_complex', `${toMono}${inputs}amix=inputs=${files.length}:normalize=0`],
    ['-ar', 16000, '-f', 's16le', mix],
  ]);

  const frame = (seconds) => Math.max(0, Math.round(seconds * FRAMES_PER_SECOND));
  const entry = ({ start, end }) =>
    `mix ${frame(start - MARGIN_SECONDS)} ${frame(end + MARGIN_SECONDS)}\n`;
  writeFileSync(control, spans.map(entry).join(''));
  run('pocketsphinx_batch', [
    ['-hmm', `${MODEL}/en-us`, '-lm', `${MODEL}/en-us.lm.bin`],
    ['-dict', `${MODEL}/cmudict-en-us.dict`],
    ['-adcin', 'yes', '-cepdir', scratchFile('.'), '-cepext', '.raw'],
    ['-ctl', control, '-hyp', output],
  ]);
  const rows = readFileSync(output, 'utf8').trimEnd().split('\n');
  return rows.map((row) => row.replace(/ ?\(.*/, ''));
}

function report(label, lines, transcripts) {
  const results = lines.map((line, index) => ({
    ...line,
    heard: transcripts[index],
    errors: editDistance(toWords(line.text), toWords(transcripts[index])),
  }));
  const words = lines.flatMap(({ text }) => toWords(text)).length;
  const wrong = results.reduce((sum, { errors }) => sum + errors, 0);
  console.log(
    `${label}: ${wrong} errors in ${words} words, ${((100 * wrong) / words).toFixed(1)}%`,
  );
  for (const { at, text, heard } of results.filter(({ errors }) => errors > 0)) {
    console.log(`  ${at} s\n    written: ${text}\n    heard:   ${heard}`);
  }
}

for (const { name, file, lines } of VOICE_TRACKS) {
  const spans = findSpeech(file, lines);
  report(`${name} alone`, lines, recognise([file], spans));
  report(`${name} with music`, lines, recognise([file, MUSIC_FILE], spans));
}
