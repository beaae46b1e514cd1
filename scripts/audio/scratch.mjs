import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'legroom-audio-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

/** The path of a working file, which is deleted when the script ends. */
export const scratchFile = (name) => join(folder, name);
