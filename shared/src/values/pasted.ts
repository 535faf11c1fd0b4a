import { tidySpaces } from './text'

/** Text without what a copy brings along: invisible marks, wide digits, a sentence's last comma or stop. */
export function tidyPasted(text: string): string {
  const visible = text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
  return tidySpaces(visible).replace(/ ?[,;.]$/, '')
}
