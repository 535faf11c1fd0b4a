import { newInviteSchema } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { useSheets, useThisSheet } from '@/components/ui'
import { EmailField, useServerForm } from '@/features/account'
import type { WorkspaceLink } from '@/services/api'
import { useMembersChanged } from '../hooks/useMembers'
import { InviteCodeSheet } from './InviteCodeSheet'
import { RoleField } from './RoleField'

export function InviteSheet({ link: { api, workspaceId } }: { link: WorkspaceLink }): ReactElement {
  const { close } = useThisSheet()
  const sheets = useSheets()
  const membersChanged = useMembersChanged()
  const form = useServerForm({
    schema: newInviteSchema,
    defaults: { email: '', role: 'agent' },
    async send(values) {
      const invite = await api.invite(workspaceId, values)
      close()
      sheets.open(<InviteCodeSheet invite={invite} />)
      await membersChanged()
    },
  })
  return (
    <FormSheet form={form} title="Invite a teammate" saveLabel={form.sendLabel('Send invite')}>
      <EmailField control={form.control} name="email" autoComplete="off" />
      <RoleField control={form.control} name="role" />
    </FormSheet>
  )
}
