import {
  deletionReach,
  recordKinds,
  wordingOf,
  type DealAction,
  type RecordType,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Group, Notice, Row, RowCard, Sheet, Text, useSheets } from '@/components/ui'
import { sectionLooks, useDeal, useDealAction, useDealLinks } from '@/features/current-deal'

interface DeleteRecordSheetProps {
  type: RecordType
  id: string
  action: DealAction<{ id: string }>
  /** What to do instead, while other records hold on to this one. */
  whenHeld: string
}

/** Says what depends on a record, and offers to delete it only where nothing needs it. */
export function DeleteRecordSheet({
  type,
  id,
  action,
  whenHeld,
}: DeleteRecordSheetProps): ReactElement {
  const deal = useDeal()
  const { closeAll } = useSheets()
  const { openRecord } = useDealLinks()
  const remove = useDealAction(action)
  const { noun } = recordKinds[type]
  const name = wordingOf(deal).nameOf(type, id)
  const { holders, followers } = deletionReach(deal, type, id)

  if (holders.length > 0) {
    return (
      <Sheet title={`This ${noun} is in use`} subtitle={name}>
        <Notice tone="warning" text={whenHeld} />
        <Group title="Depends on it">
          <RowCard>
            {holders.map((holder) => (
              <Row
                key={holder.id}
                {...sectionLooks[holder.section]}
                title={holder.name}
                subtitle={holder.noun}
                onPress={() => openRecord(holder.section, holder.id)}
              />
            ))}
          </RowCard>
        </Group>
      </Sheet>
    )
  }

  async function confirm(): Promise<void> {
    if ((await remove({ id })).ok) closeAll()
  }
  return (
    <Sheet
      title={`Delete this ${noun}?`}
      subtitle={name}
      footer={<Button edits variant="destructive" label="Delete for good" onPress={confirm} />}
    >
      <Text>
        {followers.length === 0 && 'Nothing depends on it. '}Activity keeps a record of it.
      </Text>
      {followers.length > 0 && (
        <Group title="Deleted with it">
          <RowCard>
            {followers.map((follower) => (
              <Row key={follower.id} title={follower.name} subtitle={follower.noun} />
            ))}
          </RowCard>
        </Group>
      )}
    </Sheet>
  )
}
