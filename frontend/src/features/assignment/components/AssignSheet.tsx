import { assignDeal, mayHoldDeals } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip, Row, RowCard, Sheet, useThisSheet } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { useTeammates } from '@/features/workspace'

export function AssignSheet(): ReactElement {
  const { transaction, property } = useDeal()
  const teammates = useTeammates()
  const assign = useDealAction(assignDeal)
  const { close } = useThisSheet()
  const choices = [
    ...teammates.filter(mayHoldDeals).map(({ id, name, email }) => ({
      userId: id,
      title: name,
      subtitle: email,
    })),
    { userId: null, title: 'Nobody', subtitle: 'Only owners and coordinators can edit it' },
  ]
  return (
    <Sheet title="Assign this deal" subtitle={property.address}>
      <RowCard>
        {choices.map(({ userId, ...words }) => (
          <Row
            edits
            key={userId ?? 'nobody'}
            {...words}
            badge={userId === transaction.assignedUserId && <Chip tone="accent" label="Current" />}
            onPress={() => assign({ userId, teammates }).then(({ ok }) => ok && close())}
          />
        ))}
      </RowCard>
    </Sheet>
  )
}
