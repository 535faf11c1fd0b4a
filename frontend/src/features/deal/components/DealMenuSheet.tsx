import Ban from 'lucide-react-native/icons/ban'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { Row, RowCard, Sheet, useSheets } from '@/components/ui'
import { useDeal, useMayEditProperty } from '@/features/current-deal'
import { DeletePropertySheet, EditPropertySheet } from '@/features/properties'
import { CancelDealSheet } from '@/features/stages'

export function DealMenuSheet(): ReactElement {
  const { property, transaction } = useDeal()
  const mayEditProperty = useMayEditProperty()
  const sheets = useSheets()
  function switchTo(sheet: ReactElement): void {
    sheets.closeAll()
    sheets.open(sheet)
  }

  return (
    <Sheet title={property.address}>
      <RowCard>
        <Row
          edits
          icon={Pencil}
          title="Edit property"
          onPress={() => switchTo(<EditPropertySheet />)}
        />
        {transaction.stage !== 'cancelled' && (
          <Row
            edits
            icon={Ban}
            tone="warning"
            title="Cancel deal"
            onPress={() => switchTo(<CancelDealSheet />)}
          />
        )}
        <Row
          disabled={!mayEditProperty}
          icon={Trash}
          tone="bad"
          title="Delete property"
          onPress={() => switchTo(<DeletePropertySheet />)}
        />
      </RowCard>
    </Sheet>
  )
}
