import type { PDFDocumentLoadingTask } from 'pdfjs-dist'
import { loadPdfjs, openPdf } from '@/vendor/pdfjs'
import type { Bytes } from '../files'

export async function loadReader(): Promise<(data: Bytes) => Promise<PDFDocumentLoadingTask>> {
  await loadPdfjs()
  return (data) => openPdf({ data })
}
