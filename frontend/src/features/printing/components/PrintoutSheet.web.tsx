import { browserPage, portableFileName, type Printout } from '@deal-workspace/shared'
import { useQuery } from '@tanstack/react-query'
import Printer from 'lucide-react-native/icons/printer'
import { useId, useRef, useState, type ReactElement } from 'react'
import { Button, Loaded, Sheet, useThisSheet } from '@/components/ui'
import { radius, usePalette } from '@/theme'
import type { PrintoutSheetProps } from '../types'
import { LacksNotice } from './LacksNotice'

/** A browser names the saved PDF after the outer page, not the frame. */
function printFrame(frame: HTMLIFrameElement | null, { title }: Printout): void {
  const pageTitle = document.title
  document.title = portableFileName(`${title}.pdf`).replace(/\.pdf$/, '')
  frame?.contentWindow?.print()
  document.title = pageTitle
}

/** A browser has no share sheet, so it previews the same HTML and opens the print dialog. */
export function PrintoutSheet({ title, compose, onHandedOver }: PrintoutSheetProps): ReactElement {
  const { paper } = usePalette()
  const { close } = useThisSheet()
  const frame = useRef<HTMLIFrameElement>(null)
  const [isDrawn, setDrawn] = useState(false)
  const query = useQuery({ queryKey: ['printout', useId()], queryFn: compose, gcTime: 0 })

  async function print(): Promise<void> {
    if (!query.data) return
    printFrame(frame.current, query.data)
    await onHandedOver?.()
    close()
  }
  return (
    <Sheet
      title={title}
      footer={
        <Button icon={Printer} label="Print or save as PDF" disabled={!isDrawn} onPress={print} />
      }
    >
      <Loaded query={query}>
        {(printout) => (
          <>
            <LacksNotice printout={printout} onRetry={() => query.refetch()} />
            <iframe
              ref={frame}
              title="Preview"
              sandbox="allow-same-origin allow-modals"
              srcDoc={browserPage(printout)}
              onLoad={() => setDrawn(true)}
              style={{ height: '68vh', border: 0, borderRadius: radius.input, background: paper }}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  )
}
