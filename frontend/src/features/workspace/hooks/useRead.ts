import { hashKey, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query'
import { createContext, use, useState } from 'react'
import type { Topic, Touch, WorkspaceStore } from '@/database'
import { useOpenWorkspace } from './useWorkspace'

const PAGE_SIZE = 50

/** False in a hidden tab or section, whose reads catch up when it shows, so that no write waits on them. */
export const InView = createContext(true)

type Dependencies = {
  /** The topics whose changes make the answer stale. Left out, any but `sync` does. */
  reads?: readonly Topic[]
  /** Changes inside other deals are then ignored. */
  transactionId?: string | null
}

interface ReadOptions extends Dependencies {
  key: readonly unknown[]
  /** Shows the last answer while a new key loads, as a search does. */
  keepsPrevious?: boolean
}

/** Reads from SQLite, and again after each write that touches what it read. */
export function useRead<Data>(
  { key, reads, transactionId, keepsPrevious }: ReadOptions,
  load: (store: WorkspaceStore) => Promise<Data>,
): UseQueryResult<Data> {
  const open = useOpenWorkspace()
  const queryKey = [open.key, ...key]
  return useQuery({
    queryKey,
    queryFn: () => load(open.store),
    meta: { dependencies: { reads, transactionId } satisfies Dependencies },
    subscribed: use(InView),
    // A hidden screen's answer can leave the cache. Showing it again keeps the screen's place.
    placeholderData: (data, last) =>
      keepsPrevious || last?.queryHash === hashKey(queryKey) ? data : undefined,
  })
}

export interface GrowingList<Item> {
  query: UseQueryResult<Item[]>
  /** For the list's `onEndReached`. */
  showMore(): void
}

/** A list that loads a page more each time its end is reached. */
export function useGrowingList<Item>(
  options: ReadOptions,
  load: (store: WorkspaceStore, limit: number) => Promise<Item[]>,
): GrowingList<Item> {
  const listKey = JSON.stringify(options.key)
  const [grown, setGrown] = useState({ listKey, limit: PAGE_SIZE })
  const limit = grown.listKey === listKey ? grown.limit : PAGE_SIZE
  const query = useRead(
    { keepsPrevious: true, ...options, key: [...options.key, limit] },
    (store) => load(store, limit),
  )
  return {
    query,
    showMore() {
      // Growing by half keeps the total read linear in the length of the list.
      if (query.data?.length === limit)
        setGrown({ listKey, limit: limit + Math.max(PAGE_SIZE, limit >> 1) })
    },
  }
}

export async function refreshReads(
  client: QueryClient,
  workspaceKey: string,
  touches: readonly Touch[],
): Promise<void> {
  await client.invalidateQueries({
    queryKey: [workspaceKey],
    predicate({ meta }) {
      const { reads, transactionId } = (meta?.dependencies ?? {}) as Dependencies
      return touches.some(
        (touch) =>
          (reads?.includes(touch.type) ?? touch.type !== 'sync') &&
          (!transactionId || !touch.transactionId || touch.transactionId === transactionId),
      )
    },
  })
}
