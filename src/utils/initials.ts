/** Scripts in which two letters from separate words read as initials. */
const ALPHABETIC_LETTER = /^[A-Za-z\u00C0-\u052F\u1E00-\u1EFF]/;
/** A letter with its combining marks. Thai and Lao leading vowels take the consonant after them. */
const FIRST_LETTER = /[\u0E40-\u0E44\u0EC0-\u0EC4]?[\p{L}\p{N}]\p{M}*/u;

export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => FIRST_LETTER.exec(word)?.[0] ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  const lastLetter = otherLetters.at(-1) ?? '';
  const isAlphabetic = ALPHABETIC_LETTER.test(firstLetter) && ALPHABETIC_LETTER.test(lastLetter);

  return (isAlphabetic ? firstLetter + lastLetter : firstLetter).toUpperCase();
}
