import { useSheets } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { PrintoutSheet } from '../components/PrintoutSheet'
import { composePrintout, type ContentOf } from '../composePrintout'

type Print = (title: string, contentOf: ContentOf, onHandedOver?: () => unknown) => void

/** Makes a printout of the current deal, and hands it to the share sheet or the print dialog. */
export function usePrintout(): Print {
  const open = useOpenWorkspace()
  const { transactionId } = useDealPlace()
  const sheets = useSheets()
  return (title, contentOf, onHandedOver) =>
    sheets.open(
      <PrintoutSheet
        title={title}
        compose={() => composePrintout(open, transactionId, contentOf)}
        onHandedOver={onHandedOver}
      />,
    )
}
