import type { PaperSize } from '../printouts'

export const MAX_SCAN_PAGES = 40

/** The long side of a Letter page, in points. */
const PAGE_LONG_SIDE = 792

/** One photo of an unfinished scan. The photo itself is turned only when the PDF is made. */
export interface ScanPage {
  id: string
  fileKey: string
  width: number
  height: number
  /** Clockwise, 0 to 3. */
  quarterTurns: number
}

export function turnedSize({ width, height, quarterTurns }: ScanPage): PaperSize {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width }
}

/** A page of the photo's own shape, so that nothing is cropped or stretched. */
export function paperFitting({ width, height }: PaperSize): PaperSize {
  const scale = PAGE_LONG_SIDE / Math.max(width, height)
  return { width: Math.ceil(width * scale - 0.01), height: Math.ceil(height * scale - 0.01) }
}

export function withPageTurned(pages: readonly ScanPage[], id: string): ScanPage[] {
  return pages.map((page) =>
    page.id === id ? { ...page, quarterTurns: (page.quarterTurns + 1) % 4 } : page,
  )
}

export function withPageMoved(pages: readonly ScanPage[], id: string, by: -1 | 1): ScanPage[] {
  const from = pages.findIndex((page) => page.id === id)
  const moved = [...pages]
  if (from >= 0) moved.splice(Math.max(0, from + by), 0, ...moved.splice(from, 1))
  return moved
}

/** A retake goes in the place of the page that it replaces. Any other photo goes last. */
export function withPageAdded(
  pages: readonly ScanPage[],
  added: ScanPage,
  replacesId?: string,
): ScanPage[] {
  if (pages.some(({ id }) => id === replacesId))
    return pages.map((page) => (page.id === replacesId ? added : page))
  if (pages.length >= MAX_SCAN_PAGES)
    throw new Error(`A scan holds ${MAX_SCAN_PAGES} pages. Save this one, then scan the rest.`)
  return [...pages, added]
}
