import { capitalize, citationsOf } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Group, Row, RowCard } from '@/components/ui'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'

interface CitationsProps {
  documentId: string
  title?: string
}

/** The records that refer to a document. Each line opens its record. */
export function Citations({ documentId, title = 'Cited by' }: CitationsProps): ReactElement | null {
  const citations = citationsOf(useDeal(), documentId)
  const { openRecord } = useDealLinks()
  if (citations.length === 0) return null
  return (
    <Group title={title}>
      <RowCard>
        {citations.map(({ recordId, section, noun, label, page }) => (
          <Row
            key={recordId}
            {...sectionLooks[section]}
            title={label}
            subtitle={capitalize(page ? `${noun} · page ${page}` : noun)}
            onPress={() => openRecord(section, recordId)}
          />
        ))}
      </RowCard>
    </Group>
  )
}
