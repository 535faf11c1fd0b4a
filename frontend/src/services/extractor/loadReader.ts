import type { PDFDocumentLoadingTask } from 'pdfjs-dist'
import type { Bytes } from '../files'

/** Loads unpdf's build of pdf.js, which needs no worker, once Hermes has what it calls. */
export async function loadReader(): Promise<(data: Bytes) => Promise<PDFDocumentLoadingTask>> {
  await import('./hermesPolyfills')
  const { getDocument, VerbosityLevel } = await import('unpdf/pdfjs')
  const options = { useSystemFonts: true, useWasm: false, verbosity: VerbosityLevel.ERRORS }
  // It is a later pdf.js than the browser's, and the same in all that is read here.
  return async (data) => getDocument({ data, ...options }) as unknown as PDFDocumentLoadingTask
}
