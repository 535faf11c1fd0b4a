import {
  participantsOf,
  wordParticipation,
  type Person,
  type PersonRole,
} from '@deal-workspace/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import { use } from 'react'
import { listPeople } from '@/database'
import { DealContext } from '@/features/current-deal'
import { useRead } from '@/features/workspace'

const MOST_SUGGESTED = 8
const MOST_OTHERS = 20

interface PersonChoice {
  person: Person
  /** Their part in the deal that the picker was opened from. */
  part?: string
}

export interface PersonChoices {
  groups: { title: string; choices: PersonChoice[] }[]
  hasMore: boolean
}

/** People in the fitting role first, then the rest of the open deal, then everyone else. */
export function usePersonChoices(role: PersonRole, search: string): UseQueryResult<PersonChoices> {
  const deal = use(DealContext)
  const inDeal = deal && search.trim() === '' ? participantsOf(deal) : []

  return useRead(
    {
      key: ['personChoices', role, search, deal?.transaction.id],
      reads: ['person', 'participant'],
      keepsPrevious: true,
    },
    async ({ db }) => {
      const fitting = await listPeople(db, { search, role }, MOST_SUGGESTED)
      const anyone = await listPeople(db, { search, role: null }, MOST_OTHERS)
      const parts = inDeal.map(({ person, participant }) => ({
        person,
        part: wordParticipation(participant),
        fits: participant.role === role,
      }))
      const shown = new Set<string>()
      const once = (choices: PersonChoice[]): PersonChoice[] =>
        choices.filter(({ person }) => !shown.has(person.id) && shown.add(person.id))
      const plain = (people: Person[]): PersonChoice[] => people.map((person) => ({ person }))

      const groups = [
        {
          title: 'Suggested',
          choices: once([...parts.filter(({ fits }) => fits), ...plain(fitting)]),
        },
        { title: 'In this deal', choices: once(parts) },
        { title: 'Others', choices: once(plain(anyone)) },
      ]
      return {
        groups: groups.filter(({ choices }) => choices.length > 0),
        hasMore: anyone.length === MOST_OTHERS,
      }
    },
  )
}
