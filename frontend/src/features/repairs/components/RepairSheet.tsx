import {
  attachmentsOf,
  bidOfRepair,
  formatInstant,
  formatMoney,
  repairStatusLabels,
  repairWarning,
  setRepairStatus,
  sideLabels,
  whoRepairs,
  workDays,
  type Repair,
  type RepairStatus,
} from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Card,
  Choices,
  choicesFrom,
  Figure,
  Inline,
  Notice,
  Sheet,
  Text,
  useSheets,
} from '@/components/ui'
import { Attachments } from '@/features/attachments'
import { useDeal } from '@/features/current-deal'
import { useNow, useWrite } from '@/features/workspace'
import { EditRepairSheet } from './EditRepairSheet'
import { RepairLinks } from './RepairLinks'
import { DeleteRepairSheet, ReopenRepairSheet } from './RepairQuestions'

const unfinishedStatuses = choicesFrom(repairStatusLabels).filter(
  ({ value }) => value !== 'complete',
)

function RepairFacts({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const bid = bidOfRepair(deal, repair)
  const payer = sideLabels[repair.payer]
  return (
    <Card>
      <Inline wrap alignTop gap="md">
        <Figure label="Work date" value={workDays(deal, repair) ?? 'Not set'} />
        {bid ? (
          <Figure
            label={`${payer} pays`}
            value={formatMoney(bid.amountCents, deal.workspace.country)}
          />
        ) : (
          <Figure label="Who pays" value={payer} />
        )}
      </Inline>
      {repair.notes ? <Text selectable>{repair.notes}</Text> : null}
    </Card>
  )
}

function RepairDetailsSheet({ repair }: { repair: Repair }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const write = useWrite()
  const warning = repairWarning(deal, repair, useNow().date)
  const { id: repairId, transactionId, completedAt } = repair
  const evidenceCount = attachmentsOf(deal, { repairId }).length
  // A refusal is shown only until the evidence changes, which is what it usually asks for.
  const [refusal, setRefusal] = useState<{ text: string; evidenceCount: number }>()
  const edit = (): void => sheets.open(<EditRepairSheet repair={repair} />)

  async function setStatus(status: RepairStatus): Promise<void> {
    if (status === 'scheduled' && !repair.scheduledDate) return edit()
    const outcome = await write(setRepairStatus, { transactionId, repairId, status })
    setRefusal(outcome.ok ? undefined : { text: outcome.refusal.message, evidenceCount })
  }

  const footer = (
    <>
      {refusal?.evidenceCount === evidenceCount && <Notice tone="bad" text={refusal.text} />}
      <Inline wrap>
        <Button
          edits
          grow
          variant="outline"
          label={repair.status === 'pending' ? 'Schedule' : 'Edit'}
          onPress={edit}
        />
        {completedAt ? (
          <Button
            edits
            grow
            variant="outline"
            label="Reopen"
            onPress={() => sheets.open(<ReopenRepairSheet repair={repair} />)}
          />
        ) : (
          <Button edits grow label="Mark complete" onPress={() => setStatus('complete')} />
        )}
      </Inline>
    </>
  )

  return (
    <Sheet tall title={repair.title} subtitle={whoRepairs(deal, repair)} footer={footer}>
      {completedAt ? (
        <Notice
          tone="good"
          text={`Completed ${formatInstant(completedAt, deal.workspace.timeZone)}`}
        />
      ) : (
        <Choices
          edits
          label="Status"
          choices={unfinishedStatuses}
          value={repair.status}
          onChange={setStatus}
        />
      )}
      {warning && <Notice tone="warning" text={warning.text} />}
      <RepairFacts repair={repair} />
      <Attachments
        owner={{ repairId }}
        title="Evidence"
        hint="A photo of the finished work, or the paid invoice."
      />
      <RepairLinks repair={repair} />
      {!completedAt && (
        <Button
          edits
          variant="text"
          label="Delete this repair"
          onPress={() => sheets.open(<DeleteRepairSheet repair={repair} />)}
        />
      )}
    </Sheet>
  )
}

export function RepairSheet({ repairId }: { repairId: string }): ReactElement {
  const repair = useDeal().repairs.find(({ id }) => id === repairId)
  return repair ? <RepairDetailsSheet repair={repair} /> : <ClosesItself />
}
