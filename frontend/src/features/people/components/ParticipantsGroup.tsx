import { participantsOf, wordParticipation } from '@deal-workspace/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, Group, IconButton, RowCard, Text, useSheets } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'
import { ParticipantSheet } from './ParticipantSheet'
import { CallButton, PersonRow } from './PersonRow'

export function ParticipantsGroup(): ReactElement {
  const inDeal = participantsOf(useDeal())
  const { openPerson } = useDealLinks()
  const sheets = useSheets()
  return (
    <Group
      title="People"
      aside={
        <Button
          edits
          compact
          variant="text"
          icon={Plus}
          label="Add"
          spokenLabel="Add participant"
          onPress={() => sheets.open(<ParticipantSheet />)}
        />
      }
    >
      {inDeal.length === 0 ? (
        <Text variant="small">Add the buyer, seller, lender and anyone else you will call.</Text>
      ) : (
        <RowCard>
          {inDeal.map(({ participant, person }) => (
            <PersonRow
              key={participant.id}
              person={person}
              part={wordParticipation(participant)}
              onPress={() => openPerson(person.id)}
            >
              <CallButton person={person} />
              <IconButton
                edits
                label={`Change or remove ${person.name}`}
                icon={Pencil}
                tone="secondary"
                onPress={() => sheets.open(<ParticipantSheet participantId={participant.id} />)}
              />
            </PersonRow>
          ))}
        </RowCard>
      )}
    </Group>
  )
}
