import type { Bytes } from '../files'

/** Encryption leaves the list of pages readable, unless that list is compressed as well. */
export async function countByParsing(bytes: Bytes): Promise<number | null> {
  const { PDFDocument } = await import('@cantoo/pdf-lib')
  const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false })
  try {
    return pdf.getPageCount()
  } catch (error) {
    if (pdf.isEncrypted) return null
    throw error
  }
}
