// Fails if a phone bundle, as exported to dist/ with source maps, holds anything but the app.
import { readdirSync, readFileSync } from 'node:fs';

const STRAY = /^\/?(dev|test|e2e|bench|scripts|server\/(?!protocol))|MaterialCommunityIcons\.json/;

for (const system of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${system}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`));

  if (!sources.includes('/src/platform/phone.js')) throw new Error(`${system}: no phone platform`);
  const strays = sources.filter((source) => STRAY.test(source));
  if (strays.length > 0) throw new Error(`${system} ships ${strays.join(', ')}`);
  console.log(`${system}: ${sources.length} modules, none from dev/`);
}
