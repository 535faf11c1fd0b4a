import type { MemberListing } from '@deal-workspace/shared'
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import { useSyncNow } from '@/features/sync'
import { useOpenWorkspace, useTeammates } from '@/features/workspace'
import type { WorkspaceLink } from '@/services/api'

const MEMBERS_KEY = 'members'

interface Members extends MemberListing {
  error: unknown
  refetch(): unknown
}

/** The server's list or, until it answers, the members as they last synced. */
export function useMembers({ api, workspaceId }: WorkspaceLink): Members {
  const teammates = useTeammates()
  const { data, error, refetch } = useQuery({
    // A join that arrives by sync has used up an invite, so the server is asked again.
    queryKey: [MEMBERS_KEY, useOpenWorkspace().key, teammates],
    queryFn: () => api.listMembers(workspaceId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  return {
    members: (data?.members ?? teammates).filter(({ status }) => status === 'active'),
    invites: data?.invites ?? [],
    error,
    refetch,
  }
}

/** Call it after a change to the members, which the list and this device's roles then follow. */
export function useMembersChanged(): () => Promise<void> {
  const client = useQueryClient()
  const syncNow = useSyncNow()
  return () => {
    void syncNow()
    return client.invalidateQueries({ queryKey: [MEMBERS_KEY] })
  }
}
