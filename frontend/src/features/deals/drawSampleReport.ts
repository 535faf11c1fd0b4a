import { SAMPLE_ADDRESS, sampleDefects, severityLabels } from '@deal-workspace/shared'
import type { Bytes } from '@/services/files'

const LETTER_PAGE: [number, number] = [612, 792]
const MARGIN = 64

export async function drawSampleReport(): Promise<Bytes> {
  const { PDFDocument, StandardFonts } = await import('@cantoo/pdf-lib')
  const pdf = await PDFDocument.create()
  const regular = await pdf.embedFont(StandardFonts.Helvetica)
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold)

  for (const { title, severity, location, notes } of sampleDefects) {
    const page = pdf.addPage(LETTER_PAGE)
    page.drawText(`Sample inspection report: ${SAMPLE_ADDRESS}`, {
      x: MARGIN,
      y: 720,
      size: 14,
      font: regular,
    })
    page.drawLine({ start: { x: MARGIN, y: 706 }, end: { x: page.getWidth() - MARGIN, y: 706 } })
    page.drawText(title, { x: MARGIN, y: 650, size: 26, font: bold })
    page.drawText(`${location}. ${severityLabels[severity]}.\n${notes}`, {
      x: MARGIN,
      y: 612,
      size: 17,
      lineHeight: 28,
      font: regular,
    })
  }
  return new Uint8Array(await pdf.save())
}
