import { PAGE_MARGIN_POINTS, type Printout } from '@deal-workspace/shared'
import type { Bytes } from '../files'

const WATERMARK_POINTS = 100
const NUMBER_POINTS = 8

/** WebKit draws a fixed element on the first page only, so each finished page is stamped. */
export async function stampPages(printed: Bytes, { title, watermark }: Printout): Promise<Bytes> {
  const { PDFDocument, StandardFonts, degrees, grayscale, rgb } = await import('@cantoo/pdf-lib')
  const pdf = await PDFDocument.load(printed, { parseSpeed: Infinity })
  const plain = pdf.embedStandardFont(StandardFonts.Helvetica)
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold)
  const pages = pdf.getPages()
  pdf.setTitle(title)

  for (const [position, page] of pages.entries()) {
    const { width, height } = page.getSize()
    const number = `Page ${position + 1} of ${pages.length}`
    page.drawText(number, {
      font: plain,
      size: NUMBER_POINTS,
      color: grayscale(0.33),
      x: width - PAGE_MARGIN_POINTS - plain.widthOfTextAtSize(number, NUMBER_POINTS),
      y: PAGE_MARGIN_POINTS / 2,
    })
    if (!watermark) continue
    // The text turns about the start of its baseline, so that point is moved off the centre.
    const along = bold.widthOfTextAtSize(watermark, WATERMARK_POINTS) / 2
    const across = WATERMARK_POINTS / 3
    page.drawText(watermark, {
      font: bold,
      size: WATERMARK_POINTS,
      color: rgb(0.71, 0.14, 0.09),
      opacity: 0.16,
      rotate: degrees(45),
      x: width / 2 - (along - across) * Math.SQRT1_2,
      y: height / 2 - (along + across) * Math.SQRT1_2,
    })
  }
  return (await pdf.save({ objectsPerTick: Infinity, useObjectStreams: false })) as Bytes
}
