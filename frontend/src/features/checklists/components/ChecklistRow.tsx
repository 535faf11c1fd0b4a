import {
  attachmentsOf,
  countOf,
  moveChecklistItem,
  repairStatusLabels,
  setChecklistState,
  type ChecklistItem,
  type RepairStatus,
} from '@deal-workspace/shared'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Minus from 'lucide-react-native/icons/minus'
import { memo, type ReactElement } from 'react'
import { Checkbox, IconButton, Row, RowCard, Text, useSheets } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { PendingSync } from '@/features/sync'
import { whoAndWhen } from '../describeItem'
import { ItemSheet } from './ItemSheet'

interface ChecklistRowProps {
  item: ChecklistItem
  /** While reordering, the ways that it can go. */
  moves?: { up: boolean; down: boolean }
}

interface ItemRowProps extends ChecklistRowProps {
  subtitle: string | null
  repairStatus?: RepairStatus
  files: number
}

const arrows = [
  ['up', ArrowUp],
  ['down', ArrowDown],
] as const

/** It reads no deal, so a tick draws one row again and not the list. */
const ItemRow = memo(function ItemRow({
  item,
  moves,
  subtitle,
  repairStatus,
  files,
}: ItemRowProps): ReactElement {
  const sheets = useSheets()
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
        subtitle={subtitle}
        before={control}
        onPress={() => sheets.open(<ItemSheet itemId={itemId} />)}
      >
        {repairStatus && (
          <Text variant="small" tone={repairStatus === 'complete' ? 'good' : 'warning'}>
            {`Repair ${repairStatusLabels[repairStatus].toLowerCase()}`}
          </Text>
        )}
        {files > 0 && <Text variant="small">{countOf(files, 'attachment')}</Text>}
        <PendingSync alone id={itemId} />
      </Row>
    </RowCard>
  )
})

export function ChecklistRow({ item, moves }: ChecklistRowProps): ReactElement {
  const deal = useDeal()
  return (
    <ItemRow
      item={item}
      moves={moves}
      subtitle={whoAndWhen(item, deal.workspace)}
      repairStatus={deal.repairs.find(({ id }) => id === item.repairId)?.status}
      files={attachmentsOf(deal, { checklistItemId: item.id }).length + (item.documentId ? 1 : 0)}
    />
  )
}
