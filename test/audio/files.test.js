import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROUTINES } from '../../src/constants/routines';

const TRACKS = [...Object.keys(ROUTINES), 'music'].map((name) => `audio/${name}.m4a`);
const CHIME = 'sounds/chime.wav';

const readAsset = (name) => readFileSync(join(__dirname, '../../assets', name));

/** The contents of each MP4 box by its type, in the order of the file. */
function readBoxes(bytes) {
  if (bytes.length === 0) return {};
  const size = bytes.readUInt32BE(0);
  const type = bytes.toString('latin1', 4, 8);
  return { [type]: bytes.subarray(8, size), ...readBoxes(bytes.subarray(size)) };
}

describe.each(TRACKS)('%s', (name) => {
  const boxes = readBoxes(readAsset(name));

  test('lasts 300 seconds, give or take half of one', () => {
    const { mvhd } = readBoxes(boxes.moov);
    // These offsets are those of version 0 of the box.
    expect(mvhd.readUInt8(0)).toBe(0);
    const [ticksPerSecond, ticks] = [mvhd.readUInt32BE(12), mvhd.readUInt32BE(16)];
    expect(Math.abs(ticks / ticksPerSecond - 300)).toBeLessThanOrEqual(0.5);
  });

  test('has its index before its sound, so a player can seek while it loads', () => {
    const order = Object.keys(boxes).filter((type) => ['moov', 'mdat'].includes(type));
    expect(order).toEqual(['moov', 'mdat']);
  });
});

test('the chime is about two seconds of 16-bit PCM', () => {
  const wav = readAsset(CHIME);
  const format = wav.subarray(wav.indexOf('fmt ') + 8);
  const bytesPerSecond = format.readUInt32LE(8);

  expect({
    container: wav.toString('latin1', 0, 4) + wav.toString('latin1', 8, 12),
    isPcm: format.readUInt16LE(0) === 1,
    bits: format.readUInt16LE(14),
    seconds: Math.round(wav.readUInt32LE(wav.indexOf('data') + 4) / bytesPerSecond),
  }).toEqual({ container: 'RIFFWAVE', isPcm: true, bits: 16, seconds: 2 });
});

test('all the audio together is at most 4.5 MB', () => {
  const bytes = [...TRACKS, CHIME].reduce((sum, name) => sum + readAsset(name).length, 0);
  expect(bytes).toBeLessThanOrEqual(4_500_000);
});
