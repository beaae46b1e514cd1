// Cuts the fonts down to what the app draws, into assets/fonts. Runs after every install.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const OUT = new URL('../assets/fonts/', import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

// Latin with its accents, and punctuation. Names in other scripts use the system's font.
const LATIN = [
  ...range(0x20, 0x17f),
  ...range(0x1a0, 0x1b0),
  ...range(0x218, 0x21b),
  ...range(0x1ea0, 0x1ef9),
  ...range(0x2010, 0x2026),
];

async function cut(source, name, codePoints) {
  const font = await readFile(require.resolve(source));
  // Names 0, 13 and 14 are the copyright and the licence.
  const options = { targetFormat: 'sfnt', preserveNameIds: [0, 13, 14] };
  await writeFile(
    new URL(name, OUT),
    await subsetFont(font, String.fromCodePoint(...codePoints), options),
  );
}

const everyGlyph = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
const glyphs = Object.fromEntries(
  require('../src/constants/glyphNames.json').map((name) => [name, everyGlyph[name]]),
);

await mkdir(OUT, { recursive: true });
await writeFile(new URL('glyphs.json', OUT), JSON.stringify(glyphs));
await cut(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`, 'glyphs.ttf', Object.values(glyphs));
for (const weight of ['400Regular', '500Medium', '700Bold']) {
  const file = `Roboto_${weight}.ttf`;
  await cut(`@expo-google-fonts/roboto/${weight}/${file}`, file, LATIN);
}
