export const MAX_NAME_LENGTH = 30;

// Soft hyphens, zero-width spaces and direction marks come along unseen with pasted text.
// The two joiners (U+200C, U+200D) stay: Persian and Indic names are spelled with them.
const PASTE_RESIDUE = /[\u00AD\u061C\u200B\u200E\u200F\u2060\uFEFF]/g;
const FORBIDDEN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/u;
const VISIBLE = /[^\s\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function cleanName(typed) {
  return typed.replace(PASTE_RESIDUE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** What is wrong with a cleaned name: 'badCharacters', 'empty', 'tooLong' or null. */
export function nameProblem(cleaned) {
  if (FORBIDDEN.test(cleaned)) return 'badCharacters';
  if (!VISIBLE.test(cleaned)) return 'empty';
  if (Array.from(cleaned).length > MAX_NAME_LENGTH) return 'tooLong';
  return null;
}
