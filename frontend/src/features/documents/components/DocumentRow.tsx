import { documentStatusLabels, type DealDocument, type Holdup } from '@deal-workspace/shared'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement } from 'react'
import { Chip, IconButton, Inline, Text, useSheets } from '@/components/ui'
import { PendingSync } from '@/features/sync'
import { space } from '@/theme'
import { documentTones, holdupTones } from '../statusTones'
import { DocumentCard } from './DocumentCard'
import { DocumentSheet } from './DocumentSheet'

interface DocumentRowProps {
  document: DealDocument
  holdup: Holdup | null
}

export function DocumentRow({ document, holdup }: DocumentRowProps): ReactElement {
  const sheets = useSheets()
  return (
    <DocumentCard
      document={document}
      after={
        <IconButton
          label={`Details of ${document.title}`}
          icon={EllipsisVertical}
          onPress={() => sheets.open(<DocumentSheet documentId={document.id} />)}
        />
      }
    >
      <Inline wrap style={{ marginTop: space.xs, rowGap: space.xs }}>
        <Chip label={documentStatusLabels[document.status]} tone={documentTones[document.status]} />
        <PendingSync id={document.id} fileKey={document.fileKey} />
        {holdup && (
          <Text variant="small" tone={holdupTones[holdup.kind]}>
            {holdup.text}
          </Text>
        )}
      </Inline>
    </DocumentCard>
  )
}
