import { inviteCodeSchema } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet, FormText } from '@/components/form'
import { Text, useThisSheet } from '@/components/ui'
import { apiFor, type DeviceUser } from '@/services/account'
import { useServerForm } from '../hooks/useServerForm'
import { joinAndOpen } from '../openJoined'

export function JoinSheet({ user }: { user: DeviceUser }): ReactElement {
  const { close } = useThisSheet()
  const form = useServerForm({
    schema: inviteCodeSchema,
    defaults: { code: '' },
    send: (values) => joinAndOpen(user, apiFor(user).acceptCode(values)).then(close),
  })
  return (
    <FormSheet form={form} title="Join a workspace" saveLabel={form.sendLabel('Join')}>
      <FormText
        control={form.control}
        name="code"
        label="Invite code"
        hint="Type the code, or paste the whole invite."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {!user.isEmailProven && (
        <Text variant="small">
          No code? Sign in once by email link, and the invites to your address are listed for you.
        </Text>
      )}
    </FormSheet>
  )
}
