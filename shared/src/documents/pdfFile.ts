export const MAX_PDF_BYTES = 52_428_800

const KILOBYTE = 1024
const MEGABYTE = KILOBYTE * KILOBYTE
/** Readers accept a header anywhere in a file's first kilobyte. */
const HEADER_WINDOW = KILOBYTE
const TRAILER_MARK = 'startxref'

export type PdfFault = 'empty' | 'tooLarge' | 'notPdf' | 'cutShort' | 'damaged' | 'unreadable'

/** Rounds up, so that a file just over the limit never reads as the limit. */
export function formatByteSize(bytes: number): string {
  return bytes < MEGABYTE
    ? `${Math.ceil(bytes / KILOBYTE)} KB`
    : `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`
}

export function describePdfFault(fault: PdfFault, fileName: string, byteSize: number): string {
  const causes: Record<PdfFault, string> = {
    empty: 'is empty. Download it again.',
    tooLarge: `is ${formatByteSize(byteSize)}. A PDF can be at most ${formatByteSize(MAX_PDF_BYTES)}.`,
    notPdf: 'is not a PDF. Save or export it as one first.',
    cutShort: 'is damaged: its end is missing. Download it again.',
    damaged: 'is damaged: its pages cannot be read. Ask for a new copy.',
    unreadable: 'could not be read. Download it to this device, then try again.',
  }
  return `"${fileName}" ${causes[fault]}`
}

export function faultInSize(byteSize: number): PdfFault | null {
  return byteSize === 0 ? 'empty' : byteSize > MAX_PDF_BYTES ? 'tooLarge' : null
}

function textAt(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length))
}

/**
 * A PDF ends with a trailer. One that was signed or saved for the web has earlier trailers too, and
 * a reader would show what is left of it as if it were whole.
 */
function isCutShort(bytes: Uint8Array): boolean {
  const initial = TRAILER_MARK.charCodeAt(0)
  for (let at = bytes.lastIndexOf(initial); at > 0; at = bytes.lastIndexOf(initial, at - 1)) {
    if (textAt(bytes, at, TRAILER_MARK.length) !== TRAILER_MARK) continue
    return /^startxref\s+\d+\s+%%EOF\s*\d+\s+\d+\s+obj/.test(textAt(bytes, at, 4 * KILOBYTE))
  }
  return true
}

/** What can be told without parsing the file. Its name and reported type count for nothing. */
export function faultInContent(bytes: Uint8Array): PdfFault | null {
  const sizeFault = faultInSize(bytes.byteLength)
  if (sizeFault) return sizeFault
  const head = textAt(bytes, 0, HEADER_WINDOW)
  const isZip = head.startsWith('PK\u0003\u0004')
  if (isZip || !head.includes('%PDF-')) return 'notPdf'
  return isCutShort(bytes) ? 'cutShort' : null
}
