import { newWorkspaceSchema, typedText } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { FormSheet, FormText } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { apiFor, type DeviceUser } from '@/services/account'
import { devicePlace } from '@/services/devicePlace'
import { useServerForm } from '../hooks/useServerForm'
import { joinAndOpen } from '../openJoined'

const { shape } = newWorkspaceSchema
const schema = z.object({ name: typedText(shape.name), brokerage: typedText(shape.brokerage) })

export function NewWorkspaceSheet({ user }: { user: DeviceUser }): ReactElement {
  const { close } = useThisSheet()
  const form = useServerForm({
    schema,
    defaults: { name: '', brokerage: '' },
    send: (values) =>
      joinAndOpen(user, apiFor(user).createWorkspace({ ...values, ...devicePlace() })).then(close),
  })
  const { control } = form
  return (
    <FormSheet
      form={form}
      title="New shared workspace"
      subtitle="You will be its owner"
      saveLabel={form.sendLabel('Create')}
    >
      <FormText control={control} name="name" label="Workspace name" autoCapitalize="words" />
      <FormText
        control={control}
        name="brokerage"
        label="Brokerage name"
        hint="Optional. Printed on your PDFs."
        autoCapitalize="words"
      />
    </FormSheet>
  )
}
