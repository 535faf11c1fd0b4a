import type { Finding } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { Button, Row, RowCard } from '@/components/ui'
import { useDealLinks } from '@/features/current-deal'
import { SeverityChip } from './SeverityChip'

const SHOWN_AT_FIRST = 6

export function placeOf({ location, page }: Finding): string {
  return [location, page && `page ${page}`].filter(Boolean).join(' · ')
}

interface FoldedRowsProps {
  findings: readonly Finding[]
  children(finding: Finding): ReactElement
}

/** A card of findings that shows the first few until the rest are asked for. */
export function FoldedRows({ findings, children }: FoldedRowsProps): ReactElement {
  const [isUnfolded, setUnfolded] = useState(false)
  const isFolded = !isUnfolded && findings.length > SHOWN_AT_FIRST + 1
  return (
    <RowCard>
      {(isFolded ? findings.slice(0, SHOWN_AT_FIRST) : findings).map(children)}
      {isFolded && (
        <Button
          variant="text"
          label={`Show all ${findings.length}`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </RowCard>
  )
}

interface FindingRowsProps {
  findings: readonly Finding[]
  /** Without it, a row opens its finding in the Inspection section. */
  onOpen?(findingId: string): void
}

export function FindingRows({ findings, onOpen }: FindingRowsProps): ReactElement {
  const { openRecord } = useDealLinks()
  return (
    <FoldedRows findings={findings}>
      {(finding) => (
        <Row
          key={finding.id}
          title={finding.title}
          subtitle={placeOf(finding)}
          badge={<SeverityChip severity={finding.severity} />}
          onPress={() => (onOpen ? onOpen(finding.id) : openRecord('inspection', finding.id))}
        />
      )}
    </FoldedRows>
  )
}
