import {
  addPerson,
  personForm,
  personRoleLabels,
  type Person,
  type PersonRole,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormChoice, FormSheet, FormText } from '@/components/form'
import { choicesFrom, useThisSheet } from '@/components/ui'
import { useActionForm } from '@/features/workspace'

interface PersonSheetProps {
  name: string
  role: PersonRole
  onSaved(person: Person): void
}

export function PersonSheet({ name, role, onSaved }: PersonSheetProps): ReactElement {
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: personForm,
    values: { name, role, company: '', email: '', phone: '' },
    save: (values, write) => write(addPerson, values),
    onSaved(person) {
      close()
      onSaved(person)
    },
  })
  const { control } = form
  return (
    <FormSheet form={form} title="New person" saveLabel="Save person">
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
    </FormSheet>
  )
}
