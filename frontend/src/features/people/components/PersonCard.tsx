import { mayEdit, personDealSources, type Person, type PersonDeal } from '@deal-workspace/shared'
import { router } from 'expo-router'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Card, EmptyState, Inline, ListPage, Loaded, Stack, Text } from '@/components/ui'
import { listPersonDeals } from '@/database'
import { EditsNeed } from '@/features/permissions'
import { StageChip } from '@/features/stages'
import { useGrowingList } from '@/features/workspace'
import { usePerson } from '../hooks/usePerson'
import { ContactDetails } from './ContactDetails'

interface PersonCardProps {
  personId: string
  onDeleted?(): void
}

function LinkedDeal({ deal }: { deal: PersonDeal }): ReactElement {
  return (
    <Card onPress={() => router.navigate(routes.deal(deal.transactionId, deal.section))}>
      <Inline spread wrap>
        <Text variant="strong">{deal.address}</Text>
        <StageChip stage={deal.stage} />
      </Inline>
      <Stack gap="none">
        {deal.parts.map((part) => (
          <Text key={part} variant="small">
            {part}
          </Text>
        ))}
      </Stack>
    </Card>
  )
}

function DetailsAndDeals({
  person,
  onDeleted,
}: { person: Person } & Pick<PersonCardProps, 'onDeleted'>): ReactElement {
  const { query, showMore } = useGrowingList(
    { key: ['personDeals', person.id], reads: personDealSources },
    ({ db }, limit) => listPersonDeals(db, person.id, limit),
  )
  return (
    <ListPage
      data={query.data}
      keyExtractor={({ transactionId }) => transactionId}
      renderItem={({ item }) => <LinkedDeal deal={item} />}
      onEndReached={showMore}
      ListHeaderComponent={
        <Stack gap="lg">
          <EditsNeed rule={mayEdit}>
            <ContactDetails person={person} onDeleted={onDeleted} />
          </EditsNeed>
          <Text variant="label" level={2}>
            Deals
          </Text>
        </Stack>
      }
      ListEmptyComponent={
        <Loaded query={query}>
          {() => (
            <Text tone="secondary">
              Not in any deal yet. Add them from a deal’s Overview, or pick them as a signer or
              bidder.
            </Text>
          )}
        </Loaded>
      }
    />
  )
}

/** A person with each deal that names them. It fills and scrolls in a screen or a side panel. */
export function PersonCard({ personId, onDeleted }: PersonCardProps): ReactElement {
  return (
    <Loaded query={usePerson(personId)}>
      {(person) =>
        person ? (
          <DetailsAndDeals key={person.id} person={person} onDeleted={onDeleted} />
        ) : (
          <EmptyState
            icon={UserX}
            title="This person is no longer here"
            text="They may have been deleted. Everyone else is under People."
          />
        )
      }
    </Loaded>
  )
}
