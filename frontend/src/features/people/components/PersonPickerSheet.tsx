import type { Person, PersonRole } from '@deal-workspace/shared'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Group,
  Loaded,
  RowCard,
  SearchField,
  Sheet,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { usePersonChoices } from '../hooks/usePersonChoices'
import { PersonRow } from './PersonRow'
import { NewPersonSheet } from './PersonSheets'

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
  const query = usePersonChoices(role, search)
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
          edits
          variant="outline"
          icon={UserPlus}
          label="New person"
          onPress={() => sheets.open(<NewPersonSheet search={search} role={role} onDone={pick} />)}
        />
      }
    >
      <SearchField label="Search people" value={search} onChange={setSearch} />
      <Loaded query={query}>
        {({ groups, hasMore }) => (
          <>
            {groups.map(({ title: groupTitle, choices }) => (
              <Group key={groupTitle} title={groupTitle}>
                <RowCard>
                  {choices.map(({ person, part }) => (
                    <PersonRow
                      key={person.id}
                      person={person}
                      part={part}
                      onPress={() => pick(person)}
                    />
                  ))}
                </RowCard>
              </Group>
            ))}
            {groups.length === 0 && (
              <Text variant="small">
                {search.trim()
                  ? 'Nobody found. Add them as a new person.'
                  : 'Nobody here yet. Tap New person to add the first.'}
              </Text>
            )}
            {hasMore && <Text variant="small">Search to find anyone else.</Text>}
          </>
        )}
      </Loaded>
    </Sheet>
  )
}
