import {
  addPerson,
  editPerson,
  managesAllDeals,
  personForm,
  type Person,
  type PersonRole,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { Button, useSheets, useThisSheet } from '@/components/ui'
import { useActionForm, useActor } from '@/features/workspace'
import { useDuplicateCheck } from '../hooks/useDuplicateCheck'
import { DeletePersonSheet } from './DeletePersonSheet'
import { PersonFields } from './PersonFields'

interface NewPersonSheetProps {
  /** What was typed in a search that found nobody. */
  search?: string
  role: PersonRole
  /** Hears the new person, or the existing one whom the user took instead. */
  onDone(person: Person): void
}

function fieldFor(search: string): 'email' | 'phone' | 'name' {
  if (search.includes('@')) return 'email'
  return /^[\d\s+().-]+$/.test(search) ? 'phone' : 'name'
}

export function NewPersonSheet({ search = '', role, onDone }: NewPersonSheetProps): ReactElement {
  const { close } = useThisSheet()
  function finish(person: Person): void {
    close()
    onDone(person)
  }
  const maySave = useDuplicateCheck({ onUseExisting: finish })
  const form = useActionForm({
    schema: personForm,
    values: { name: '', role, company: '', email: '', phone: '', [fieldFor(search)]: search },
    save: async (values, write) => ((await maySave(values)) ? write(addPerson, values) : null),
    onSaved: finish,
  })
  return (
    <FormSheet form={form} title="New person" saveLabel="Save person">
      <PersonFields control={form.control} />
    </FormSheet>
  )
}

interface EditPersonSheetProps {
  person: Person
  onDeleted?(): void
}

export function EditPersonSheet({ person, onDeleted }: EditPersonSheetProps): ReactElement {
  const sheets = useSheets()
  const { close } = useThisSheet()
  const mayDelete = managesAllDeals(useActor())
  const maySave = useDuplicateCheck({ stored: person })
  const form = useActionForm({
    schema: personForm,
    values: {
      name: person.name,
      role: person.role,
      company: person.company ?? '',
      email: person.email ?? '',
      phone: person.phone ?? '',
    },
    save: async (values, write) =>
      (await maySave(values)) ? write(editPerson, { ...values, personId: person.id }) : null,
    onSaved: close,
  })
  return (
    <FormSheet
      form={form}
      title="Edit person"
      saveLabel="Save person"
      secondary={
        <Button
          disabled={!mayDelete}
          variant="destructive"
          label="Delete"
          onPress={() => sheets.open(<DeletePersonSheet person={person} onDeleted={onDeleted} />)}
        />
      }
    >
      <PersonFields control={form.control} />
    </FormSheet>
  )
}
