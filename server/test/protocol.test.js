import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cleanName, nameProblem, readCode } from '../protocol/index.js';

const MESSAGE =
  'Be my break friend on Legroom. Open Friends, choose Enter code and use this code: ABC234';

test('names in any script pass unchanged', () => {
  for (const name of ['José', '美咲', "D'Arcy", 'علی\u200Cرضا', 'ශ්\u200Dරී', '𠮷'.repeat(30)]) {
    assert.equal(cleanName(name), name);
    assert.equal(nameProblem(name), null);
  }
});

test('cleaning a name trims, composes and drops what pasting brings along', () => {
  assert.equal(cleanName('  Mary\u00A0\tAnn\n'), 'Mary Ann');
  assert.equal(cleanName('Jose\u0301'), 'José');
  assert.equal(cleanName('\u200E Ana\u200B'), 'Ana');
});

const BAD_NAMES = {
  empty: ['', ' \u3000', '\u200D\u200C', '\u3164', '\u2800', '\u0301', '\uFE0F'],
  tooLong: ['a'.repeat(31), '𠮷'.repeat(31)],
  badCharacters: ['A\0na', '\u001B[2J', 'Ana\u202E', '\u2067Ana', 'Ana\uD83D', 'A\u0085na'],
};
for (const [problem, names] of Object.entries(BAD_NAMES)) {
  test(`a name's problem: ${problem}`, () => {
    for (const name of names)
      assert.equal(nameProblem(cleanName(name)), problem, JSON.stringify(name));
  });
}

test('a code is read as people type and paste it', () => {
  const typed = [
    ' abc-234 ',
    'a b c 2 3 4',
    'ABC–234',
    'abc−234',
    'ａｂｃー２３４',
    '\u200EABC234',
  ];
  const pasted = [MESSAGE, `[10:02] Ana: ${MESSAGE}\nSee you`, `"${MESSAGE}".`];
  for (const text of [...typed, ...pasted]) assert.equal(readCode(text), 'ABC234', text);
  assert.equal(readCode('o0il1z'), 'O0IL1Z');
});

test('anything else is not a code', () => {
  for (const text of [
    '',
    'ABC23',
    'ABC2345',
    'ABC23!',
    'АВС234',
    `${MESSAGE}5`,
    MESSAGE.slice(0, -1),
  ]) {
    assert.equal(readCode(text), null, text);
  }
});
