import {
  checklistLabels,
  checklistOf,
  checklistProgress,
  hasReached,
  keysOf,
  type Checklist,
} from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Choices,
  choicesFrom,
  EmptyState,
  Fab,
  Inline,
  ListPage,
  ProgressBar,
  Stack,
  Text,
  useSheets,
} from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal } from '@/features/current-deal'
import { ChecklistRow } from './ChecklistRow'
import { NewItemSheet } from './ItemFormSheets'
import { ItemSheet } from './ItemSheet'

export function ChecklistSection(): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const [chosen, choose] = useState<Checklist>()
  const [isReordering, setReordering] = useState(false)
  const kind = chosen ?? (hasReached(deal.transaction.stage, 'closing') ? 'closing' : 'walkthrough')
  const items = checklistOf(deal, kind)
  const { done, total } = checklistProgress(deal, kind)

  /** A concern names a whole list, and other links name an item. */
  function focus(id: string): void {
    const item = deal.checklistItems.find((candidate) => candidate.id === id)
    choose(item?.kind ?? keysOf(checklistLabels).find((list) => list === id))
    if (item) sheets.open(<ItemSheet itemId={item.id} />)
  }

  const header = (
    <Stack gap="xs">
      <Choices label="List" choices={choicesFrom(checklistLabels)} value={kind} onChange={choose} />
      <Inline spread wrap>
        <Text variant="figure" tone={done === total ? 'good' : 'heading'}>
          {`${done} of ${total} done`}
        </Text>
        <Button
          edits
          compact
          variant="text"
          label={isReordering ? 'Finish' : 'Reorder'}
          disabled={items.length < 2}
          onPress={() => setReordering(!isReordering)}
        />
      </Inline>
      <ProgressBar label={`${checklistLabels[kind]} progress`} done={done} total={total} />
    </Stack>
  )

  return (
    <>
      <OnFocusedRecord section="checklist" onOpen={focus} />
      <ListPage
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={sectionLooks.checklist.icon}
            title="This list is empty"
            text="Add what you want to check."
          />
        }
        renderItem={({ item, index }) => (
          <ChecklistRow
            item={item}
            moves={isReordering ? { up: index > 0, down: index < items.length - 1 } : undefined}
          />
        )}
      />
      {!isReordering && (
        <Fab
          edits
          label="Add item"
          icon={Plus}
          onPress={() => sheets.open(<NewItemSheet kind={kind} />)}
        />
      )}
    </>
  )
}
