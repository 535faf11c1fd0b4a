import { countOf, formatDate, type DateMove } from '@deal-workspace/shared'
import { useEffect, type ReactElement } from 'react'
import { Button, Group, Inline, Row, RowCard, Sheet, Text, useThisSheet } from '@/components/ui'

const MOST_SHOWN = 100

const groupTitles: [DateMove['outcome'], string][] = [
  ['moves', 'Moving'],
  ['goes', 'Removed'],
  ['stays', 'Staying'],
]

export function wordMove(from: string, to: string | null): string {
  const style = to === null || from.slice(0, 4) === to.slice(0, 4) ? 'weekday' : 'full'
  return `${formatDate(from, style)} → ${to ? formatDate(to, style) : 'no date'}`
}

function MoveRow({ move, namesDeal }: { move: DateMove; namesDeal: boolean }): ReactElement {
  return (
    <Row title={move.title} subtitle={namesDeal ? move.address : null}>
      {move.outcome === 'moves' ? (
        <Text variant="strong" tone="accent">
          {wordMove(move.from, move.to)}
        </Text>
      ) : (
        <Text>{formatDate(move.from, 'weekday')}</Text>
      )}
      <Text variant="small">{move.reason}</Text>
    </Row>
  )
}

interface DateMovesSheetProps {
  moves: readonly DateMove[]
  /** The change is to the workspace, so each line says which deal it is in. */
  namesDeals: boolean
  /** Only its first call counts. Closing the sheet in any other way answers no. */
  onAnswer(isConfirmed: boolean): void
}

export function DateMovesSheet({ moves, namesDeals, onAnswer }: DateMovesSheetProps): ReactElement {
  const { close } = useThisSheet()
  useEffect(() => () => onAnswer(false), [onAnswer])
  function confirm(): void {
    onAnswer(true)
    close()
  }
  const changing = moves.filter(({ outcome }) => outcome !== 'stays').length
  return (
    <Sheet
      title={changing === 0 ? 'No dates will move' : `${countOf(changing, 'date')} will change`}
      subtitle="Nothing is saved until you confirm."
      footer={
        <Inline wrap>
          <Button label="Go back" variant="outline" onPress={close} />
          <Button edits grow label="Confirm dates" onPress={confirm} />
        </Inline>
      }
    >
      {groupTitles.map(([outcome, title]) => {
        const group = moves.filter((move) => move.outcome === outcome)
        return (
          group.length > 0 && (
            <Group key={outcome} title={title}>
              <RowCard>
                {group.slice(0, MOST_SHOWN).map((move) => (
                  <MoveRow key={move.deadlineId} move={move} namesDeal={namesDeals} />
                ))}
              </RowCard>
              {group.length > MOST_SHOWN && (
                <Text variant="small">{`And ${group.length - MOST_SHOWN} later ones.`}</Text>
              )}
            </Group>
          )
        )
      })}
    </Sheet>
  )
}
