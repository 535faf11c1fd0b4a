export function tidySpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

// These letters carry their mark in the glyph, so Unicode decomposition leaves them alone.
const plainLetters: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
}

/** Text as a search compares it: no case, accents, apostrophes or extra spaces. */
export function foldForSearch(text: string): string {
  return tidySpaces(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđßæœı]/g, (letter) => plainLetters[letter] ?? letter)
}

export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/[ ,]/).filter(Boolean)
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** "a", "a and b", "a, b and c". */
export function listInWords(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
