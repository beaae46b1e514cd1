// Writes subsets of the fonts, with only the glyphs in use, to assets/fonts. Runs on postinstall.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/fonts/', import.meta.url);
const ICONS_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ROBOTO_STYLES = { Regular: '400Regular', Medium: '500Medium', Bold: '700Bold' };
const COPYRIGHT_AND_LICENCE_NAME_IDS = [0, 13, 14];

const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

// Latin with diacritics, and punctuation. Other scripts fall back to the system font.
const LATIN_CODE_POINTS = [
  ...createRange(0x20, 0x17f),
  ...createRange(0x1a0, 0x1b0),
  ...createRange(0x218, 0x21b),
  ...createRange(0x1ea0, 0x1ef9),
  ...createRange(0x2010, 0x2026),
];

/** Android looks a font up by file name and iOS by PostScript name, so the two must be equal. */
async function writeSubset(sourcePath, postScriptName, codePoints) {
  const font = await readFile(require.resolve(sourcePath));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'sfnt',
    preserveNameIds: COPYRIGHT_AND_LICENCE_NAME_IDS,
  });
  await writeFile(new URL(`${postScriptName}.ttf`, OUTPUT_DIRECTORY), subset);
}

const fullGlyphMap = require(`${ICONS_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`);
const glyphMap = Object.fromEntries(
  require('../src/constants/glyphNames.json').map((name) => [name, fullGlyphMap[name]]),
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('glyphs.json', OUTPUT_DIRECTORY), JSON.stringify(glyphMap));
await writeSubset(
  `${ICONS_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`,
  'MaterialDesignIcons',
  Object.values(glyphMap),
);
for (const [style, sourceName] of Object.entries(ROBOTO_STYLES)) {
  const sourcePath = `@expo-google-fonts/roboto/${sourceName}/Roboto_${sourceName}.ttf`;
  await writeSubset(sourcePath, `Roboto-${style}`, LATIN_CODE_POINTS);
}
