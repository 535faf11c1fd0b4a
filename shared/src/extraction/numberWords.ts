const ones =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  )
const tens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const scales: Record<string, number> = { thousand: 1e3, million: 1e6 }

const WORD = `(?:${[...tens, ...ones, 'hundred', ...Object.keys(scales)].join('|')})\\b`

/** The source of a pattern for a whole number in words. */
export const NUMBER_IN_WORDS = String.raw`\b${WORD}(?:,?[\s-]{1,2}(?:and\s)?${WORD}){0,12}`

/** Reads words that `NUMBER_IN_WORDS` matched. */
export function numberFromWords(words: string): number {
  let total = 0
  let group = 0
  for (const word of words.toLowerCase().split(/[^a-z]+/)) {
    const scale = scales[word]
    if (scale) {
      total += group * scale
      group = 0
    } else if (word === 'hundred') group *= 100
    else if (tens.includes(word)) group += (tens.indexOf(word) + 2) * 10
    else if (ones.includes(word)) group += ones.indexOf(word)
  }
  return total + group
}
