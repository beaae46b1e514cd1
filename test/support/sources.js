import { readdirSync, readFileSync } from 'node:fs';

/** The text of every JavaScript file that the app ships. */
export const appSource = [
  'App.js',
  ...readdirSync('src', { recursive: true }).map((path) => `src/${path}`),
]
  .filter((path) => path.endsWith('.js'))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');
