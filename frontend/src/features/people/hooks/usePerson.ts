import type { Person } from '@deal-workspace/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import { findPerson } from '@/database'
import { useRead } from '@/features/workspace'

/** The data is null where there is no such person. */
export function usePerson(personId: string | null): UseQueryResult<Person | null> {
  return useRead({ key: ['person', personId], reads: ['person'] }, async ({ db }) =>
    personId ? findPerson(db, personId) : null,
  )
}
