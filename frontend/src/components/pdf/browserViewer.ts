import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs'
import { loadPdfjs, loadPdfjsViewer, openPdf, PDFJS_ROOT } from '@/vendor/pdfjs'

interface ViewerOptions {
  uri: string
  password: string | undefined
  /** Closes the document. */
  signal: AbortSignal
  onReady(viewer: PDFViewer): void
  onPageShown(page: number): void
}

/** Shows a PDF in `container` with pdf.js's own viewer, which draws only the pages in view. */
export async function mountViewer(
  container: HTMLDivElement,
  { uri, password, signal, onReady, onPageShown }: ViewerOptions,
): Promise<void> {
  const [{ AnnotationEditorType, AnnotationMode }, components, task] = await Promise.all([
    loadPdfjs(),
    loadPdfjsViewer(),
    openPdf({ url: uri, password }),
  ])
  if (signal.aborted) return task.destroy()

  const eventBus = new components.EventBus()
  const linkService = new components.PDFLinkService({
    eventBus,
    externalLinkTarget: components.LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  })
  const options = {
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    removePageBorders: true,
    imageResourcesPath: `${PDFJS_ROOT}/images/`,
    // Filled fields are drawn, and cannot be typed in: a stored file never changes.
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
  }
  const viewer = new components.PDFViewer(options)
  linkService.setViewer(viewer)
  eventBus.on('pagesinit', () => onReady(viewer), { signal })
  eventBus.on('pagechanging', () => onPageShown(viewer.currentPageNumber), { signal })
  signal.addEventListener('abort', () => {
    // Null is how the viewer is emptied, though its types leave that out.
    viewer.setDocument(null as never)
    void task.destroy()
  })

  const pdf = await task.promise
  linkService.setDocument(pdf)
  viewer.setDocument(pdf)
}

export function zoomViewer(viewer: PDFViewer, zoom: number): void {
  viewer.currentScaleValue = 'page-width'
  if (zoom !== 1) viewer.currentScale *= zoom
}
