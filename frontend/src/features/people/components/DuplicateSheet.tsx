import type { Person } from '@deal-workspace/shared'
import { useEffect, type ReactElement } from 'react'
import { Button, RowCard, Sheet, Text, useThisSheet } from '@/components/ui'
import { PersonRow } from './PersonRow'

interface DuplicateSheetProps {
  matches: readonly Person[]
  onUseExisting?(person: Person): void
  /** True to save anyway. Any other way of leaving the sheet answers false. */
  onAnswer(saves: boolean): void
}

export function DuplicateSheet({
  matches,
  onUseExisting,
  onAnswer,
}: DuplicateSheetProps): ReactElement {
  const { close } = useThisSheet()
  useEffect(() => () => onAnswer(false), [onAnswer])
  function take(person: Person): void {
    close()
    onUseExisting?.(person)
  }
  function saveAnyway(): void {
    onAnswer(true)
    close()
  }
  const [only] = matches.length === 1 ? matches : []

  return (
    <Sheet
      title="Already in People"
      footer={
        <>
          {only && onUseExisting && (
            <Button label={`Use ${only.name}`} onPress={() => take(only)} />
          )}
          <Button edits variant="outline" label="Keep both" onPress={saveAnyway} />
        </>
      }
    >
      <Text>That email or phone is already saved. Keep both if two people share it.</Text>
      <RowCard>
        {matches.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            note={[person.email, person.phone].filter(Boolean).join('\n')}
            onPress={onUseExisting && (() => take(person))}
          />
        ))}
      </RowCard>
    </Sheet>
  )
}
