/** The digit zero of Arabic, Persian and the scripts of India. One to nine follow each. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function normalizeCharacter(character: string): string {
  if (character === ARABIC_DECIMAL_SEPARATOR) return '.';
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits to ASCII, because the iOS number pads type those of the keyboard's language. */
export function normalizeDigits(text: string): string {
  return Array.from(text, normalizeCharacter).join('');
}
