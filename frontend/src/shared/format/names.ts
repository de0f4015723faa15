const TITLE_PATTERN = /^(dr|prof|mr|mrs|ms|miss|mx)\.?\s+/i;

function splitName(fullName: string): string[] {
  return fullName.trim().replace(TITLE_PATTERN, '').split(/\s+/);
}

/** Returns the first word of a name, without a title such as "Dr". */
export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? '';
}

/** Returns the initials of the first and last words of a name, without its title. */
export function getInitials(fullName: string): string {
  const [firstWord = '', ...otherWords] = splitName(fullName);
  const lastWord = otherWords.pop() ?? '';
  // Array.from splits by code point, so a surrogate pair stays whole.
  return [firstWord, lastWord]
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Removes case, accents and outer spaces, for comparing search text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
