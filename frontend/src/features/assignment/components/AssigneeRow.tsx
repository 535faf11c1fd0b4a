import { assigneeName, managesAllDeals } from '@deal-workspace/shared'
import UserCheck from 'lucide-react-native/icons/user-check'
import type { ReactElement } from 'react'
import { Row, RowCard, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActor, useTeammates } from '@/features/workspace'
import { AssignSheet } from './AssignSheet'

/** Who holds the deal. The local workspace has nobody to assign it to. */
export function AssigneeRow(): ReactElement | null {
  const { transaction, workspace } = useDeal()
  const teammates = useTeammates()
  const actor = useActor()
  const sheets = useSheets()
  if (workspace.kind === 'local') return null
  const { assignedUserId } = transaction
  const name = assigneeName(assignedUserId, teammates)
  return (
    <RowCard>
      <Row
        icon={UserCheck}
        title={assignedUserId ? `Assigned to ${name}` : name}
        onPress={managesAllDeals(actor) ? () => sheets.open(<AssignSheet />) : undefined}
      />
    </RowCard>
  )
}
