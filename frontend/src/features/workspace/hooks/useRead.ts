import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { createContext, use, useState } from 'react'
import type { Topic, Touch, WorkspaceStore } from '@/database'
import type { OpenWorkspace } from '@/services/openWorkspace'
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

type Load<Data> = (store: WorkspaceStore) => Promise<Data>
export type Read<Data> = [options: ReadOptions, load: Load<Data>]

function queryOf<Data>(
  open: OpenWorkspace,
  ...[{ key, reads, transactionId }, load]: Read<Data>
): { queryKey: unknown[]; queryFn(): Promise<Data>; meta: { dependencies: Dependencies } } {
  return {
    queryKey: [open.key, ...key],
    queryFn: () => load(open.store),
    meta: { dependencies: { reads, transactionId } },
  }
}

/** Starts a read that the next screen will make. */
export function useReadAhead(): <Data>(...read: Read<Data>) => Promise<void> {
  const open = useOpenWorkspace()
  const client = useQueryClient()
  return (...read) => client.prefetchQuery(queryOf(open, ...read))
}

/** Reads from SQLite, and again after each write that touches what it read. */
export function useRead<Data>(options: ReadOptions, load: Load<Data>): UseQueryResult<Data> {
  const query = queryOf(useOpenWorkspace(), options, load)
  return useQuery({
    ...query,
    subscribed: use(InView),
    // A hidden screen's answer can leave the cache. Showing it again keeps the screen's place.
    placeholderData: (data, last) =>
      options.keepsPrevious || last?.queryHash === hashKey(query.queryKey) ? data : undefined,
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
