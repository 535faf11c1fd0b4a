import { capitalize, memberRoleField, type Role } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { FormChoice, type FormFieldProps } from '@/components/form'

const roleHints: Record<Role, string> = {
  owner: 'Edits every deal, and manages the members and branding.',
  coordinator: 'Edits and assigns every deal.',
  agent: 'Reads every deal, and edits those assigned to them.',
  viewer: 'Reads and exports every deal, and edits nothing.',
}

const choices = memberRoleField.options.map((value) => ({ value, label: capitalize(value) }))

export function RoleField<Typed extends FieldValues, Values>(
  field: Pick<FormFieldProps<Typed, Values>, 'control' | 'name'>,
): ReactElement {
  const role = useWatch(field) as Role
  return <FormChoice {...field} label="Role" hint={roleHints[role]} choices={choices} />
}
