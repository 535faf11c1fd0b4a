import type * as Pdfjs from 'pdfjs-dist'
import type * as PdfjsViewer from 'pdfjs-dist/web/pdf_viewer.mjs'

// For the browser only. The build copies pdf.js here, so it stays out of the app's bundle and
// nothing is fetched from another host.
export const PDFJS_ROOT = '/vendor/pdfjs'

function importServed<Module>(file: string): Promise<Module> {
  return import(/* @metro-ignore */ `${PDFJS_ROOT}/${file}`)
}

let worker: Pdfjs.PDFWorker | undefined

/** One worker serves every document, since starting it is most of the cost of opening one. */
export async function loadPdfjs(): Promise<typeof Pdfjs> {
  const pdfjs = await importServed<typeof Pdfjs>('pdf.min.mjs')
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_ROOT}/pdf.worker.min.mjs`
  worker ??= new pdfjs.PDFWorker()
  await worker.promise
  return pdfjs
}

let viewerStyles: Promise<unknown> | undefined

export async function loadPdfjsViewer(): Promise<typeof PdfjsViewer> {
  viewerStyles ??= new Promise((onload, onerror) => {
    const href = `${PDFJS_ROOT}/pdf_viewer.css`
    const link = document.createElement('link')
    document.head.prepend(Object.assign(link, { rel: 'stylesheet', href, onload, onerror }))
  })
  // The viewer finds the library through a global that loading it sets.
  await Promise.all([loadPdfjs(), viewerStyles])
  return importServed('pdf_viewer.mjs')
}

export async function openPdf(
  source: { data: Uint8Array } | { url: string; password?: string },
): Promise<Pdfjs.PDFDocumentLoadingTask> {
  const { getDocument } = await loadPdfjs()
  return getDocument({
    ...source,
    worker,
    disableAutoFetch: true,
    cMapUrl: `${PDFJS_ROOT}/cmaps/`,
    iccUrl: `${PDFJS_ROOT}/iccs/`,
    standardFontDataUrl: `${PDFJS_ROOT}/standard_fonts/`,
    wasmUrl: `${PDFJS_ROOT}/wasm/`,
  })
}

export function isPasswordError(error: unknown): boolean {
  return error instanceof Error && error.name === 'PasswordException'
}
