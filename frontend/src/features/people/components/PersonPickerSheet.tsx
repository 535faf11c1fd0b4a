import { personRoleLabels, type Person, type PersonRole } from '@deal-workspace/shared'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Loaded,
  Row,
  RowCard,
  SearchField,
  Sheet,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { listPeople } from '@/database'
import { useRead } from '@/features/workspace'
import { PersonSheet } from './PersonSheet'

const MOST_SHOWN = 20

interface PersonPickerSheetProps {
  title: string
  /** The role that fits where the person is going. */
  role: PersonRole
  onPick(person: Person): unknown
}

/** The one picker for people. It can add a person on the spot. */
export function PersonPickerSheet({ title, role, onPick }: PersonPickerSheetProps): ReactElement {
  const [search, setSearch] = useState('')
  const sheets = useSheets()
  const { close } = useThisSheet()
  const query = useRead(
    { key: ['personChoices', search], reads: ['person'], keepsPrevious: true },
    ({ db }) => listPeople(db, search, MOST_SHOWN),
  )
  function pick(person: Person): void {
    close()
    onPick(person)
  }

  return (
    <Sheet
      tall
      title={title}
      footer={
        <Button
          variant="outline"
          icon={UserPlus}
          label="New person"
          onPress={() => sheets.open(<PersonSheet name={search} role={role} onSaved={pick} />)}
        />
      }
    >
      <SearchField label="Search people" value={search} onChange={setSearch} />
      <Loaded query={query}>
        {(people) =>
          people.length === 0 ? (
            <Text variant="small">Nobody found. Add them as a new person.</Text>
          ) : (
            <RowCard>
              {people.map((person) => (
                <Row
                  key={person.id}
                  title={person.name}
                  subtitle={personRoleLabels[person.role]}
                  onPress={() => pick(person)}
                />
              ))}
            </RowCard>
          )
        }
      </Loaded>
    </Sheet>
  )
}
