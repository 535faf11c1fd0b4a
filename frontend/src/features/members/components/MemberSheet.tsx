import { roleChangeSchema, type Teammate } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { Button, ConfirmSheet, useSheets } from '@/components/ui'
import { askServer, useServerForm } from '@/features/account'
import type { WorkspaceLink } from '@/services/api'
import { useMembersChanged } from '../hooks/useMembers'
import { RoleField } from './RoleField'

interface MemberSheetProps {
  link: WorkspaceLink
  member: Teammate
}

export function MemberSheet({
  link: { api, workspaceId },
  member,
}: MemberSheetProps): ReactElement {
  const sheets = useSheets()
  const membersChanged = useMembersChanged()

  async function finish(call: Promise<void>): Promise<void> {
    await call
    sheets.closeAll()
    await membersChanged()
  }

  const form = useServerForm({
    schema: roleChangeSchema,
    defaults: { role: member.role },
    send: (values) => finish(api.changeRole(workspaceId, member.id, values)),
  })

  const confirmRemoval = (): void =>
    sheets.open(
      <ConfirmSheet
        title={`Remove ${member.name}?`}
        text="They lose access at once. The workspace is erased from their devices when those next connect, with anything that they have not sent. Their deals and activity stay."
        confirmLabel="Remove member"
        destructive
        onConfirm={() => askServer(() => finish(api.removeMember(workspaceId, member.id)))}
      />,
    )

  return (
    <FormSheet
      form={form}
      title={member.name}
      subtitle={member.email}
      saveLabel={form.sendLabel('Save role')}
      secondary={<Button variant="destructive" label="Remove" onPress={confirmRemoval} />}
    >
      <RoleField control={form.control} name="role" />
    </FormSheet>
  )
}
