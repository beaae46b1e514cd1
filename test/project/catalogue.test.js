import glyphs from '../../assets/fonts/glyphs.json';
import { REFUSAL_STATUS, PRONOUNS } from 'legroom-server/protocol';
import { APPEARANCES, POSTURES } from '../../src/constants/settings';
import { words } from '../../src/i18n/en';
import { why } from '../../src/i18n/why';
import { RECORDS } from '../../src/services/storage/table';
import { appSource } from '../support/sources';

const catalogue = { words, why };

// Groups that the code looks into by a variable, and the values that it can take.
const LOOKED_UP = {
  'words.refusal': [...Object.keys(REFUSAL_STATUS), 'offline', 'phone', 'identityLost'],
  'words.notice.records': Object.keys(RECORDS),
  'words.notice.unreadable': ['damaged', 'newer'],
  'words.notification.channels': ['reminder', 'chime', 'friend'],
  'words.invalid.name': ['empty', 'tooLong', 'badCharacters'],
  'words.settings.appearances': APPEARANCES,
  'words.settings.friendsHint': ['on', 'off', 'leaving'],
  'words.settings.postures': POSTURES,
  'words.friends.pronouns': PRONOUNS,
};

const leavesOf = (node, path) =>
  node.constructor === Object
    ? Object.entries(node).flatMap(([key, child]) => leavesOf(child, [...path, key]))
    : [path.join('.')];

const defined = leavesOf(catalogue, []);
const used = appSource
  .match(/(?<![\w./])(words|why)(\.\w+)+/g)
  .map((path) => path.replace(/\.map$/, ''))
  .flatMap((path) => LOOKED_UP[path]?.map((key) => `${path}.${key}`) ?? path);

test('every string that the code asks for is in the catalogue', () => {
  expect(used.filter((path) => !defined.includes(path))).toEqual([]);
});

test('every string in the catalogue is used', () => {
  expect(defined.filter((path) => !used.includes(path))).toEqual([]);
});

test('the icon font holds exactly the glyphs in use', () => {
  const named = appSource
    .match(/[iI]con(="[^"]+"|=\{[^}]+\}|(:| =) '[^']+')/g)
    .flatMap((text) => text.replace(/=== '\w+'/, '').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
  expect(new Set(Object.keys(glyphs))).toEqual(new Set(named));
});
