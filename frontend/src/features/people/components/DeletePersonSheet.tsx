import { deletePerson, type Person } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Loaded, Notice, Sheet, showDone, Text, useSheets } from '@/components/ui'
import { useAction, useRead } from '@/features/workspace'

interface DeletePersonSheetProps {
  person: Person
  onDeleted?(): void
}

export function DeletePersonSheet({ person, onDeleted }: DeletePersonSheetProps): ReactElement {
  const { closeAll } = useSheets()
  const input = { personId: person.id }
  const preview = useRead(
    {
      key: ['personDeletion', person.id],
      reads: ['participant', 'signatureStep', 'bidInvitation', 'bid'],
    },
    (store) => store.preview(deletePerson, input),
  )
  const remove = useAction(deletePerson)
  async function confirm(): Promise<void> {
    if (!(await remove(input)).ok) return
    closeAll()
    onDeleted?.()
    showDone(`Deleted ${person.name}`)
  }

  return (
    <Sheet
      title={`Delete ${person.name}`}
      footer={
        preview.data?.ok && (
          <Button edits variant="destructive" label="Delete for good" onPress={confirm} />
        )
      }
    >
      <Loaded query={preview}>
        {(outcome) =>
          outcome.ok ? (
            <Text>They are not in any deal. This cannot be undone.</Text>
          ) : (
            <>
              <Notice tone="bad" text={outcome.refusal.message} />
              <Text variant="small">Remove those links first. Their card leads to each deal.</Text>
            </>
          )
        }
      </Loaded>
    </Sheet>
  )
}
