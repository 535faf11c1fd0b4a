import { compareDue, setDeadlineStatus } from '@deal-workspace/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { listDueDeadlines, type DueDeadline } from '@/database/queries/dueDeadlines'
import type { WorkspaceStore } from '@/database'
import { listScheduledRepairs } from '@/database/queries/repairs'
import { useAction, useGrowingList } from '@/features/workspace'

export interface DueItem extends DueDeadline {
  section: 'deadlines' | 'repairs'
  isDone?: boolean
}

interface DueItems {
  query: Pick<UseQueryResult, 'error' | 'refetch'> & { data: DueItem[] | undefined }
  showMore(): void
  setDone(item: DueItem, isDone: boolean): Promise<void>
}

function inListOrder(left: DueItem, right: DueItem): number {
  return (
    compareDue(left, right) ||
    left.address.localeCompare(right.address) ||
    left.title.localeCompare(right.title)
  )
}

async function loadDueItems({ db }: WorkspaceStore, limit: number): Promise<DueItem[]> {
  const deadlines = await listDueDeadlines(db, limit)
  const repairs = await listScheduledRepairs(db)
  return [
    ...deadlines.map((deadline): DueItem => ({ ...deadline, section: 'deadlines' })),
    ...repairs.map((repair): DueItem => ({
      ...repair,
      dueDate: repair.scheduledDate,
      cutoffTime: null,
      section: 'repairs',
    })),
  ]
    .sort(inListOrder)
    .slice(0, limit)
}

/** A ticked deadline keeps its place until the tab is left, so that a slip can be unticked. */
export function useDueItems(): DueItems {
  const [ticked, setTicked] = useState<DueItem[]>([])
  useFocusEffect(useCallback(() => () => setTicked([]), []))
  const setStatus = useAction(setDeadlineStatus)
  const { query, showMore } = useGrowingList(
    { key: ['dueSoon'], reads: ['deadline', 'transaction', 'terms', 'property', 'repair'] },
    loadDueItems,
  )

  const setDone = useCallback(
    async (item: DueItem, isDone: boolean): Promise<void> => {
      const { id: deadlineId, transactionId } = item
      setTicked((items) => [...items.filter(({ id }) => id !== deadlineId), item])
      const { ok } = await setStatus({
        transactionId,
        deadlineId,
        status: isDone ? 'done' : 'open',
      })
      if (ok !== isDone) setTicked((items) => items.filter(({ id }) => id !== deadlineId))
    },
    [setStatus],
  )

  const openIds = new Set(query.data?.map(({ id }) => id))
  const done = ticked
    .filter(({ id }) => !openIds.has(id))
    .map((item) => ({ ...item, isDone: true }))
  const data = query.data && [...query.data, ...done].sort(inListOrder)
  return { query: { data, error: query.error, refetch: query.refetch }, showMore, setDone }
}
