import { paperFitting } from '@deal-workspace/shared'
import type { Bytes } from '../files'
import type { AssemblePdf } from './types'

export const assemblePdf: AssemblePdf = async (files, pages, onProgress) => {
  const { PDFDocument, degrees } = await import('@cantoo/pdf-lib')
  const pdf = await PDFDocument.create({ updateMetadata: false })
  for (const page of pages) {
    const paper = paperFitting(page)
    const sheet = pdf.addPage([paper.width, paper.height])
    sheet.drawImage(await pdf.embedJpg(await files.read(page.fileKey)), paper)
    sheet.setRotation(degrees(90 * page.quarterTurns))
    onProgress(pdf.getPageCount())
  }
  return (await pdf.save()) as Bytes
}
