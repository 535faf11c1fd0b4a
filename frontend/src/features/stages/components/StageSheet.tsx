import {
  advanceStage,
  contractGap,
  managesAllDeals,
  roleLimits,
  stageLabels,
  stagesAhead,
  stillOpenAt,
  undoStageChange,
  type Stage,
} from '@deal-workspace/shared'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { Button, Choices, Field, Group, Notice, Sheet, Text, useThisSheet } from '@/components/ui'
import { ConcernRows, useDeal, useDealAction, useDealLinks } from '@/features/current-deal'
import { ReadOnlyNote } from '@/features/permissions'
import { useActor, useNow } from '@/features/workspace'

function StillOpen({ stage }: { stage: Stage }): ReactElement {
  const concerns = stillOpenAt(stage, useDeal(), useNow())
  if (concerns.length === 0)
    return <Notice tone="good" text={`Nothing is left open before ${stageLabels[stage]}.`} />
  return (
    <Group title="Still open" aside={<Text variant="small">You can still move on</Text>}>
      <ConcernRows concerns={concerns} />
    </Group>
  )
}

export function StageSheet(): ReactElement {
  const { transaction, terms } = useDeal()
  const actor = useActor()
  const { close } = useThisSheet()
  const { openRecord } = useDealLinks()
  const advance = useDealAction(advanceStage)
  const undo = useDealAction(undoStageChange)
  const ahead = stagesAhead(transaction.stage)
  const [target, setTarget] = useState(ahead[0])
  const previous = transaction.earlierStages.at(-1)
  const gap = target && contractGap(target, terms)
  const closeIfDone = ({ ok }: { ok: boolean }): unknown => ok && close()

  const footer = (
    <>
      {gap && <Button label="Enter terms" onPress={() => openRecord('terms', gap.field)} />}
      {target && !gap && (
        <Button
          edits
          label={`Move to ${stageLabels[target]}`}
          onPress={() => advance({ stage: target }).then(closeIfDone)}
        />
      )}
      {previous && (
        <Button
          variant={target ? 'text' : 'outline'}
          icon={Undo2}
          label={`Undo: back to ${stageLabels[previous]}`}
          disabled={!managesAllDeals(actor)}
          onPress={() => undo({}).then(closeIfDone)}
        />
      )}
    </>
  )

  return (
    <Sheet title="Stage" subtitle={`Now at ${stageLabels[transaction.stage]}`} footer={footer}>
      {target ? (
        <>
          <Field label="Move to" hint="Skip any stage that this deal does not need.">
            <Choices
              label="Move to"
              choices={ahead.map((stage) => ({ value: stage, label: stageLabels[stage] }))}
              value={target}
              onChange={setTarget}
            />
          </Field>
          {gap ? <Notice tone="bad" text={gap.message} /> : <StillOpen stage={target} />}
        </>
      ) : (
        <Text>
          {transaction.cancelReason
            ? `Cancelled: ${transaction.cancelReason}`
            : 'This deal is closed. Its records stay as they are.'}
        </Text>
      )}
      {previous && !managesAllDeals(actor) && <ReadOnlyNote text={roleLimits.undoing} />}
    </Sheet>
  )
}
