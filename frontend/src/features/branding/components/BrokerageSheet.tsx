import { brokerageForm, setBranding } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet, FormText } from '@/components/form'
import { useThisSheet } from '@/components/ui'
import { useActionForm, useWorkspace } from '@/features/workspace'

export function BrokerageSheet(): ReactElement {
  const { brokerage } = useWorkspace().workspace
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: brokerageForm,
    values: { brokerage: brokerage ?? '' },
    save: (values, write) => write(setBranding, values),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Brokerage">
      <FormText
        control={form.control}
        name="brokerage"
        label="Brokerage name"
        hint="Printed at the top of each PDF."
        autoComplete="organization"
        autoCapitalize="words"
      />
    </FormSheet>
  )
}
