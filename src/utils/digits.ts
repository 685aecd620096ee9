/** The code point of zero in Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Replaces other scripts' digits with ASCII digits and leaves all other characters unchanged. */
export function normalizeDigits(text: string): string {
  return Array.from(text, convertDigit).join('');
}

/** Returns only the digits of `text`, in ASCII. */
export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** Converts digits and full-width punctuation to ASCII, and removes the marks that pasting adds. */
export function normalizeTypedNumber(text: string): string {
  return normalizeDigits(text.normalize('NFKC')).replace(INVISIBLE_CHARACTERS, '').trim();
}
