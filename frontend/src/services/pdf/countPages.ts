import type { Bytes } from '../files'
import { countByParsing } from './countByParsing'

/** Parsing more than this can hold a phone's only thread for seconds. */
const MOST_BYTES_PARSED = 8 * 1024 * 1024

/** Null where the viewer will have to count. It throws for a file that cannot be read. */
export async function countPages(bytes: Bytes): Promise<number | null> {
  return bytes.byteLength > MOST_BYTES_PARSED ? null : countByParsing(bytes)
}

/** Loads the parser, so that a failure to load it is never taken for a damaged file. */
export async function prepareToCount(): Promise<void> {
  await import('@cantoo/pdf-lib')
}
