import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { isPasswordError } from '@/vendor/pdfjs'
import { mountViewer, zoomViewer } from './browserViewer'
import type { PdfViewProps } from './types'

export function PdfView({
  uri,
  page,
  jumpCount,
  zoom = 1,
  password,
  onLoaded,
  onPageShown,
  onFailed,
}: PdfViewProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null)
  const [viewer, setViewer] = useState<PDFViewer>()
  const [width, setWidth] = useState(0)

  const start = useEffectEvent((ready: PDFViewer) => {
    // At once and in this order, or the first page is drawn on the way to the wanted one.
    ready.currentPageNumber = Math.min(page, ready.pagesCount)
    zoomViewer(ready, zoom)
    setViewer(ready)
    onLoaded?.(ready.pagesCount)
  })
  const report = useEffectEvent((shown: number) => onPageShown?.(shown))
  const fail = useEffectEvent((error: unknown) =>
    onFailed?.(isPasswordError(error) ? 'password' : 'unreadable'),
  )

  useEffect(() => {
    if (!scroller.current) return undefined
    const closing = new AbortController()
    const { signal } = closing
    mountViewer(scroller.current, {
      uri,
      password,
      signal,
      onReady: (ready) => start(ready),
      onPageShown: (shown) => report(shown),
    }).catch((error: unknown) => signal.aborted || fail(error))
    return () => closing.abort()
  }, [uri, password])

  useEffect(() => {
    if (viewer && width > 0) zoomViewer(viewer, zoom)
  }, [viewer, width, zoom])

  useEffect(() => {
    if (viewer?.pdfDocument)
      viewer.scrollPageIntoView({ pageNumber: Math.min(page, viewer.pagesCount) })
  }, [viewer, page, jumpCount])

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <div
        ref={scroller}
        role="group"
        aria-label="Pages"
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto scroll' }}
      >
        <div className="pdfViewer" />
      </div>
    </View>
  )
}
