import { describeDocument, type DealDocument } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Row, RowCard, type RowProps } from '@/components/ui'
import { sectionLooks, useDealLinks } from '@/features/current-deal'

interface DocumentCardProps extends Pick<RowProps, 'after' | 'children'> {
  document: DealDocument
}

/** Names a document, and opens it in the reader. */
export function DocumentCard({ document, ...slots }: DocumentCardProps): ReactElement {
  const { openDocument } = useDealLinks()
  return (
    <RowCard>
      <Row
        {...sectionLooks.documents}
        title={document.title}
        subtitle={describeDocument(document)}
        onPress={() => openDocument(document.id)}
        {...slots}
      />
    </RowCard>
  )
}
