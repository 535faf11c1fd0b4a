import type { WorkspaceListing } from '@deal-workspace/shared'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { refreshListing, useAccount } from '@/services/account'

const ASK_EVERY_MS = 30_000

/** The user's workspaces and invites, from the server. It is not cached beyond its screen. */
export function useListing(): UseQueryResult<WorkspaceListing> {
  const user = useAccount((account) => account.user)
  return useQuery({
    queryKey: ['listing', user?.server, user?.userId, user?.isEmailProven],
    queryFn: user && !user.isExpired ? () => refreshListing(user) : skipToken,
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
  })
}
