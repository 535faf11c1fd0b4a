import { lineField, newPasswordSchema } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet, FormText } from '@/components/form'
import { Button, showDone, Text, useThisSheet } from '@/components/ui'
import { apiFor, updateUser, type DeviceUser } from '@/services/account'
import { PublicApi } from '@/services/api'
import { askServer, useServerForm } from '../hooks/useServerForm'
import { PasswordField } from './PasswordField'

const schema = newPasswordSchema.extend({ name: lineField })

export function NewPasswordSheet({ user }: { user: DeviceUser }): ReactElement {
  const { close } = useThisSheet()
  const form = useServerForm({
    schema,
    defaults: { name: user.name, password: '' },
    async send(values) {
      await updateUser(await apiFor(user).setPassword(values))
      close()
      showDone('Your password is set')
    },
  })

  async function sendLink(): Promise<void> {
    await new PublicApi(user.server).sendLink({ email: user.email })
    showDone(`A link is on its way to ${user.email}`)
  }

  return (
    <FormSheet
      form={form}
      title="Set a new password"
      subtitle={user.email}
      saveLabel={form.sendLabel('Set password')}
      secondary={
        user.hasPassword && (
          <Button variant="outline" label="Email me a link" onPress={() => askServer(sendLink)} />
        )
      }
    >
      <Text variant="small">
        {user.hasPassword
          ? 'This works just after you sign in by email link. It signs out your other devices.'
          : 'Your address is now confirmed. Any password that was set before that no longer works.'}
      </Text>
      <FormText
        control={form.control}
        name="name"
        label="Your name"
        hint="As your teammates see it."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  )
}
