import {
  attachmentsOf,
  countOf,
  moveChecklistItem,
  repairStatusLabels,
  setChecklistState,
  type ChecklistItem,
} from '@deal-workspace/shared'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactElement } from 'react'
import { Checkbox, IconButton, Row, RowCard, Text } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { PendingSync } from '@/features/sync'
import { whoAndWhen } from '../describeItem'

interface ChecklistRowProps {
  item: ChecklistItem
  /** While reordering, the ways that it can go. */
  moves?: { up: boolean; down: boolean }
  onOpen(): void
}

const arrows = [
  ['up', ArrowUp],
  ['down', ArrowDown],
] as const

export function ChecklistRow({ item, moves, onOpen }: ChecklistRowProps): ReactElement {
  const deal = useDeal()
  const setState = useDealAction(setChecklistState)
  const move = useDealAction(moveChecklistItem)
  const { id: itemId, text, state } = item

  if (moves) {
    const buttons = arrows.map(([direction, icon]) => (
      <IconButton
        key={direction}
        edits
        label={`Move ${direction}: ${text}`}
        icon={icon}
        tone="accent"
        disabled={!moves[direction]}
        onPress={() => move({ itemId, direction })}
      />
    ))
    return (
      <RowCard>
        <Row title={text} after={buttons} />
      </RowCard>
    )
  }

  const repair = deal.repairs.find(({ id }) => id === item.repairId)
  const files = attachmentsOf(deal, { checklistItemId: itemId }).length + (item.documentId ? 1 : 0)
  const control =
    state === 'not_applicable' ? (
      <IconButton
        edits
        label={`Applies after all: ${text}`}
        icon={Minus}
        tone="secondary"
        onPress={() => setState({ itemId, state: 'open' })}
      />
    ) : (
      <Checkbox
        edits
        label={text}
        checked={state === 'done'}
        onChange={(isDone) => setState({ itemId, state: isDone ? 'done' : 'open' })}
      />
    )
  return (
    <RowCard>
      <Row
        title={text}
        subtitle={whoAndWhen(item, deal.workspace)}
        before={control}
        onPress={onOpen}
      >
        {repair && (
          <Text variant="small" tone={repair.status === 'complete' ? 'good' : 'warning'}>
            {`Repair ${repairStatusLabels[repair.status].toLowerCase()}`}
          </Text>
        )}
        {files > 0 && <Text variant="small">{countOf(files, 'attachment')}</Text>}
        <PendingSync alone id={itemId} />
      </Row>
    </RowCard>
  )
}
