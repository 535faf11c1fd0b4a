import { wordStageAndParties } from '@deal-workspace/shared'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import type { ReactElement } from 'react'
import { Group, Loaded, Row, RowCard, useSheets } from '@/components/ui'
import { listPropertyDeals } from '@/database/queries/propertyDeals'
import { useRead } from '@/features/workspace'
import { ExportSheet } from './ExportSheet'

/** Offers the file of each of a property's deals. */
export function PropertyExports({ propertyId }: { propertyId: string }): ReactElement {
  const sheets = useSheets()
  const deals = useRead({ key: ['exports', propertyId] }, ({ db }) =>
    listPropertyDeals(db, propertyId),
  )
  return (
    <Group title="Keep a copy first">
      <Loaded query={deals}>
        {(cards) => (
          <RowCard>
            {cards.map((card) => (
              <Row
                key={card.transactionId}
                icon={FolderArchive}
                title="Export deal file"
                subtitle={wordStageAndParties(card)}
                onPress={() => sheets.open(<ExportSheet transactionId={card.transactionId} />)}
              />
            ))}
          </RowCard>
        )}
      </Loaded>
    </Group>
  )
}
