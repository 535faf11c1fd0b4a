import { severityLabels } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Row, RowCard } from '@/components/ui'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'

/** Each row opens its finding. */
export function FindingRows({ findingIds }: { findingIds: readonly string[] }): ReactElement {
  const { findings } = useDeal()
  const { openRecord } = useDealLinks()
  return (
    <RowCard>
      {findings
        .filter(({ id }) => findingIds.includes(id))
        .map(({ id, title, severity, location, page }) => (
          <Row
            key={id}
            {...sectionLooks.inspection}
            title={title}
            subtitle={[`${severityLabels[severity]} finding`, location, page && `Page ${page}`]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => openRecord('inspection', id)}
          />
        ))}
    </RowCard>
  )
}
