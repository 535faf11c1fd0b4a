export const TICKED = '☒'
export const UNTICKED = '☐'

/**
 * Gives a page one spelling for each thing that forms print many ways. A tab then marks a wide gap
 * or a row of dots, and a lone `_` marks a blank that nobody filled.
 */
export function tidyPage(page: string): string {
  return (
    page
      .normalize('NFKC')
      .replace(/[\u00ad\u200b-\u200f\ufeff]/g, '')
      .replace(/\r\n?/g, '\n')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[‐-―−]/g, '-')
      .replace(/\s+/g, tidyGap)
      .replace(/ ?\.(?: ?\.){2,} ?/g, '\t')
      .replace(/_(?:[ \t]?_)*/g, '_')
      // What is typed on a blank leaves the ends of the blank showing.
      .replace(/_ ?(?=[$£]?\d)|_(?=[a-z]{3})/gi, ' ')
      .replace(/(\d(?:st|nd|rd|th)?) ?_|([a-z]{3})_/gi, '$1$2 ')
      .replace(/[☑⊠✓✔✗✘\uf0fe\uf0fd\uf078]|\[ ?x ?\]|\( ?X ?\)|_ ?x ?_/gi, TICKED)
      .replace(/[□❏❑◻\uf06f\uf071\uf0a8]|\[[ _]?\]|\( \)/g, UNTICKED)
      // A field or a typed mark stands over the printed box, which symbol fonts spell as a letter.
      .replace(/\b[qo] ?(?=[☐☒])|([☐☒]) ?[qo]\b/g, '$1')
      .replace(/☐ ?(?:☒|[xX]\b)|(?:☒|\b[xX]) ?☐/g, TICKED)
      .replace(/\s+/g, tidyGap)
  )
}

function tidyGap(gap: string): string {
  if (gap.includes('\n')) return '\n'
  return gap.includes('\t') || gap.length > 3 ? '\t' : ' '
}
