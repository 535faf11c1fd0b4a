import {
  closingPackageContent,
  missingForClosing,
  repairRecordContent,
  summaryContent,
} from '@deal-workspace/shared'
import FolderCheck from 'lucide-react-native/icons/folder-check'
import type { ReactElement } from 'react'
import { Row, RowCard, Sheet, useSheets } from '@/components/ui'
import { sectionLooks, useDeal } from '@/features/current-deal'
import { ExportDealButton } from '@/features/export'
import { usePrintout } from '@/features/printing'
import { BidRequestChoiceSheet } from './BidRequestChoiceSheet'
import { MissingItemsSheet } from './MissingItemsSheet'

export function GenerateSheet(): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const print = usePrintout()
  const printPackage = (): void => print('Closing package', closingPackageContent)

  return (
    <Sheet title="Generate" subtitle={deal.property.address}>
      <RowCard>
        <Row
          {...sectionLooks.overview}
          title="Summary"
          subtitle="People, terms, deadlines and where the deal stands"
          onPress={() => print('Summary', (fresh, _trail, now) => summaryContent(fresh, now))}
        />
        <Row
          {...sectionLooks.bids}
          title="Bid request"
          subtitle="For contractors, without the price or your client"
          onPress={() => sheets.open(<BidRequestChoiceSheet />)}
        />
        <Row
          {...sectionLooks.repairs}
          title="Repair record"
          subtitle="Findings, bids, approvals and evidence"
          onPress={() => print('Repair record', repairRecordContent)}
        />
        <Row
          icon={FolderCheck}
          tone={sectionLooks.checklist.tone}
          title="Closing package"
          subtitle="The whole file, from offer to checklists and activity"
          onPress={() =>
            missingForClosing(deal).length > 0
              ? sheets.open(<MissingItemsSheet onGenerate={printPackage} />)
              : printPackage()
          }
        />
      </RowCard>
      <ExportDealButton />
    </Sheet>
  )
}
