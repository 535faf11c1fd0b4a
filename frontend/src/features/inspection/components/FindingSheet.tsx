import {
  chainOf,
  deleteFinding,
  findingOutcomeLabels,
  formatMoney,
  setOutcome,
  type Finding,
  type FindingOutcome,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Choices,
  choicesFrom,
  Group,
  Inline,
  Row,
  RowCard,
  Sheet,
  Text,
  useSheets,
} from '@/components/ui'
import { Attachments } from '@/features/attachments'
import { NewBidRequestSheet } from '@/features/bids'
import { sectionLooks, useDeal, useDealAction, useDealLinks } from '@/features/current-deal'
import { DeleteRecordSheet, RecordTools, SeverityChip } from '@/features/findings'
import { useArrangeRepair } from '../hooks/useArrangeRepair'
import { CreditSheet } from './CreditSheet'
import { EditFindingSheet } from './EditFindingSheet'

function Outcome({ finding }: { finding: Finding }): ReactElement {
  const { country } = useDeal().workspace
  const sheets = useSheets()
  const save = useDealAction(setOutcome)
  const choose = (outcome: FindingOutcome): unknown =>
    outcome === 'credit'
      ? sheets.open(<CreditSheet findingId={finding.id} />)
      : save({ findingIds: [finding.id], outcome })
  const credit = finding.creditCents ? `Credit ${formatMoney(finding.creditCents, country)}` : null
  return (
    <Group title="Outcome">
      <Choices
        edits
        label="Outcome"
        choices={choicesFrom({ ...findingOutcomeLabels, ...(credit && { credit }) })}
        value={finding.outcome}
        onChange={choose}
      />
    </Group>
  )
}

/** From the page of the report to the repair, each row opening its record. */
function Chain({ finding }: { finding: Finding }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const { openDocument, openRecord } = useDealLinks()
  const arrangeRepair = useArrangeRepair()
  const source = deal.documents.find(({ id }) => id === finding.documentId)
  const links = chainOf(deal, finding.id)
  const hasRepair = links.some(({ section }) => section === 'repairs')
  return (
    <Group title="From report to repair">
      {(source || links.length > 0) && (
        <RowCard>
          {source && (
            <Row
              {...sectionLooks.documents}
              title={finding.page ? `Page ${finding.page}` : 'Source document'}
              subtitle={source.title}
              onPress={() => openDocument(source.id, finding.page ?? undefined)}
            />
          )}
          {links.map(({ section, recordId, title, standing }) => (
            <Row
              key={recordId}
              {...sectionLooks[section]}
              title={standing}
              subtitle={title}
              onPress={() => openRecord(section, recordId)}
            />
          ))}
        </RowCard>
      )}
      {!hasRepair && (
        <Inline wrap>
          <Button
            edits
            compact
            grow
            variant="outline"
            label="Request bids"
            onPress={() => sheets.open(<NewBidRequestSheet findingIds={[finding.id]} />)}
          />
          <Button
            edits
            compact
            grow
            variant="outline"
            label="Repair without a bid"
            onPress={() => arrangeRepair([finding.id])}
          />
        </Inline>
      )}
    </Group>
  )
}

export function FindingSheet({ findingId }: { findingId: string }): ReactElement {
  const finding = useDeal().findings.find(({ id }) => id === findingId)
  if (!finding) return <ClosesItself />

  return (
    <Sheet title={finding.title}>
      <RecordTools
        noun="finding"
        editSheet={<EditFindingSheet findingId={findingId} />}
        deleteSheet={
          <DeleteRecordSheet
            type="finding"
            id={findingId}
            action={deleteFinding}
            whenHeld="Deleting it would leave a gap in these records. Mark it Declined or Accepted as is instead, or remove them first."
          />
        }
      >
        <SeverityChip severity={finding.severity} />
        {finding.location ? <Text variant="small">{finding.location}</Text> : null}
      </RecordTools>
      {finding.notes ? <Text selectable>{finding.notes}</Text> : null}
      <Outcome finding={finding} />
      <Chain finding={finding} />
      <Attachments owner={{ findingId }} />
    </Sheet>
  )
}
