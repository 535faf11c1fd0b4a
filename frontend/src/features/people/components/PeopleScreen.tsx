import { mayEdit, personRoleLabels, type Person, type PersonRole } from '@deal-workspace/shared'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { memo, useState, type ReactElement } from 'react'
import { FilterBar } from '@/components/FilterBar'
import { routes } from '@/components/navigation'
import {
  Button,
  choicesFrom,
  EmptyState,
  Fab,
  ListPage,
  Loaded,
  Page,
  RowCard,
  Screen,
  ScreenHeader,
  useSheets,
} from '@/components/ui'
import { listPeople, listRolesInUse, type PeopleFilter } from '@/database'
import { EditsNeed } from '@/features/permissions'
import { useGrowingList, useRead, type GrowingList } from '@/features/workspace'
import { CallButton, PersonRow } from './PersonRow'
import { NewPersonSheet } from './PersonSheets'

const everyone: PeopleFilter = { search: '', role: null }

const showPerson = ({ id }: Person): void => router.navigate(routes.person(id))

const DirectoryRow = memo(function DirectoryRow({ person }: { person: Person }): ReactElement {
  return (
    <RowCard>
      <PersonRow person={person} onPress={() => showPerson(person)}>
        <CallButton person={person} />
      </PersonRow>
    </RowCard>
  )
})

interface DirectoryProps extends GrowingList<Person> {
  roles: readonly PersonRole[]
  filter: PeopleFilter
  setFilter(filter: PeopleFilter): void
}

function Directory({ roles, filter, setFilter, query, showMore }: DirectoryProps): ReactElement {
  const sheets = useSheets()
  const roleChoices = choicesFrom(personRoleLabels).filter(
    ({ value }) => roles.includes(value) || value === filter.role,
  )

  return (
    <>
      <FilterBar<PersonRole>
        searchLabel="Search people"
        search={filter.search}
        onSearch={(search) => setFilter({ ...filter, search })}
        label="Role"
        choices={roleChoices}
        value={filter.role}
        onChange={(role) => setFilter({ ...filter, role })}
      />
      <Loaded query={query}>
        {(people) => (
          <ListPage
            data={people}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <DirectoryRow person={item} />}
            onEndReached={showMore}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="Nobody matches"
                text="Try a name, company, email or phone number."
              >
                <Button
                  variant="outline"
                  label="Show everyone"
                  onPress={() => setFilter(everyone)}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
      <Fab
        edits
        label="Add person"
        icon={UserPlus}
        onPress={() =>
          sheets.open(<NewPersonSheet role={filter.role ?? 'buyer'} onDone={showPerson} />)
        }
      />
    </>
  )
}

function NoPeopleYet(): ReactElement {
  const sheets = useSheets()
  return (
    <Page>
      <EmptyState
        icon={Users}
        title="No people yet"
        text="Add clients, lenders and contractors once, then pick them in any deal."
      >
        <Button
          edits
          label="Add person"
          icon={UserPlus}
          onPress={() => sheets.open(<NewPersonSheet role="buyer" onDone={showPerson} />)}
        />
      </EmptyState>
    </Page>
  )
}

export function PeopleScreen(): ReactElement {
  const query = useRead({ key: ['personRoles'], reads: ['person'] }, ({ db }) => listRolesInUse(db))
  const [filter, setFilter] = useState(everyone)
  const list = useGrowingList({ key: ['people', filter], reads: ['person'] }, ({ db }, limit) =>
    listPeople(db, filter, limit),
  )
  return (
    <Screen inTabs>
      <ScreenHeader title="People" />
      <EditsNeed rule={mayEdit}>
        <Loaded query={query}>
          {(roles) =>
            roles.length === 0 ? (
              <NoPeopleYet />
            ) : (
              <Directory {...{ ...list, roles, filter, setFilter }} />
            )
          }
        </Loaded>
      </EditsNeed>
    </Screen>
  )
}
