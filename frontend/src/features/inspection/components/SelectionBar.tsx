import {
  countOf,
  findingOutcomeLabels,
  setOutcome,
  type PlainOutcome,
} from '@deal-workspace/shared'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import {
  Button,
  choicesFrom,
  IconButton,
  Inline,
  Row,
  RowCard,
  Sheet,
  showDone,
  Stack,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { NewBidRequestSheet } from '@/features/bids'
import { sectionLooks, useDeal, useDealAction } from '@/features/current-deal'
import { makeStyles, space } from '@/theme'
import { useArrangeRepair } from '../hooks/useArrangeRepair'
import type { Selection } from '../hooks/useSelection'

const { credit, ...plainOutcomeLabels } = findingOutcomeLabels

interface DecideSheetProps {
  findingIds: string[]
  onDone(): void
}

function DecideSheet({ findingIds, onDone }: DecideSheetProps): ReactElement {
  const credited = useDeal().findings.filter(
    ({ id, outcome }) => outcome === 'credit' && findingIds.includes(id),
  )
  const { close } = useThisSheet()
  const save = useDealAction(setOutcome)
  const arrangeRepair = useArrangeRepair(onDone)
  const subject = countOf(findingIds.length, 'finding')
  async function choose(outcome: PlainOutcome): Promise<void> {
    if (!(await save({ findingIds, outcome })).ok) return
    close()
    onDone()
    showDone(`${subject}: ${findingOutcomeLabels[outcome]}`)
  }

  return (
    <Sheet title="Set outcome" subtitle={subject}>
      <RowCard>
        {choicesFrom(plainOutcomeLabels).map(({ value, label }) => (
          <Row edits key={value} title={label} badge={false} onPress={() => choose(value)} />
        ))}
      </RowCard>
      <Text variant="small" tone={credited.length > 0 ? 'warning' : undefined}>
        {credited.length > 0
          ? `This removes ${countOf(credited.length, 'agreed credit')}.`
          : 'A credit has its own amount, so it is set on each finding.'}
      </Text>
      <RowCard>
        <Row
          edits
          {...sectionLooks.repairs}
          title="Repair without a bid"
          subtitle="The seller arranges the work"
          onPress={() => arrangeRepair(findingIds)}
        />
      </RowCard>
    </Sheet>
  )
}

interface SelectionBarProps {
  selection: Selection
  /** The findings that the filters let through. */
  shownIds: string[]
}

export function SelectionBar({ selection, shownIds }: SelectionBarProps): ReactElement {
  const styles = useStyles()
  const sheets = useSheets()
  const findingIds = [...selection.ids]
  const hasAll = shownIds.every((id) => selection.ids.has(id))
  const isEmpty = findingIds.length === 0
  return (
    <Stack gap="xs" style={styles.bar}>
      <Inline gap="xs">
        <Text variant="strong" aria-live="polite" style={styles.count}>
          {findingIds.length} selected
        </Text>
        <Button
          compact
          variant="text"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => selection.select(hasAll ? [] : [...findingIds, ...shownIds])}
        />
        <IconButton label="Stop selecting" icon={X} onPress={selection.stop} />
      </Inline>
      <Inline wrap>
        <Button
          edits
          grow
          variant="outline"
          label="Set outcome"
          disabled={isEmpty}
          onPress={() =>
            sheets.open(<DecideSheet findingIds={findingIds} onDone={selection.stop} />)
          }
        />
        <Button
          edits
          grow
          label="Request bids"
          disabled={isEmpty}
          onPress={() =>
            sheets.open(<NewBidRequestSheet findingIds={findingIds} onCreated={selection.stop} />)
          }
        />
      </Inline>
    </Stack>
  )
}

const useStyles = makeStyles((palette) => ({
  bar: {
    padding: space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: palette.cardOutline,
    backgroundColor: palette.card,
  },
  count: { flexGrow: 1 },
}))
