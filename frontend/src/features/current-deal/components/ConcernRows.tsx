import { sectionLabels, type Concern } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Row, RowCard } from '@/components/ui'
import { useDealLinks } from '../hooks/useDealLinks'
import { sectionLooks } from '../sectionLooks'

/** Each line opens its record. */
export function ConcernRows({ concerns }: { concerns: readonly Concern[] }): ReactElement {
  const { openRecord } = useDealLinks()
  return (
    <RowCard>
      {concerns.map(({ text, section, recordId, level }) => (
        <Row
          key={`${recordId}/${text}`}
          icon={sectionLooks[section].icon}
          tone={level === 'open' ? 'secondary' : level}
          title={text}
          subtitle={sectionLabels[section]}
          onPress={() => openRecord(section, recordId)}
        />
      ))}
    </RowCard>
  )
}
