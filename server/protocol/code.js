export const CODE_LENGTH = 6;

// U+30FC is what the hyphen key types on a Japanese keyboard.
const SEPARATORS = /[\s\p{Dash}\p{Cf}\u30FC]/gu;
const BARE_CODE = new RegExp(`^([A-Z0-9]{${CODE_LENGTH}})$`);
const CODE_IN_MESSAGE = new RegExp(`CODE:\\s*([A-Z0-9]{${CODE_LENGTH}})\\b`);

/** The code that was typed, or the one in a pasted share message; otherwise null. */
export function readCode(typed) {
  const text = typed.normalize('NFKC').toUpperCase();
  const match = text.replace(SEPARATORS, '').match(BARE_CODE) ?? text.match(CODE_IN_MESSAGE);
  return match ? match[1] : null;
}
