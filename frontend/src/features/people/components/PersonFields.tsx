import { personRoleLabels, type personForm, type PersonInput } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { FormChoice, FormText } from '@/components/form'
import { choicesFrom } from '@/components/ui'

export function PersonFields({
  control,
}: {
  control: Control<z.input<typeof personForm>, unknown, PersonInput>
}): ReactElement {
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoice
        control={control}
        name="role"
        label="Role"
        choices={choicesFrom(personRoleLabels)}
      />
      <FormText control={control} name="company" label="Company" autoCapitalize="words" />
      <FormText
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="phone" label="Phone" inputMode="tel" />
    </>
  )
}
