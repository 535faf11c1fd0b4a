import { useEffect } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import { showProblem } from '@/components/ui'
import { ownCopies, useAccount, type AccountState } from '@/services/account'
import { LOCAL_WORKSPACE_KEY } from '@/services/openWorkspace'

function tell({ user, copies, activeKey }: AccountState, before: AccountState): void {
  // A shared workspace gives way to the sign-in screen. Work in the local one is not interrupted.
  if (user?.isExpired && !before.user?.isExpired && activeKey === LOCAL_WORKSPACE_KEY)
    showProblem('Your sign-in has ended. Sign in again, in Settings, to keep syncing.')

  for (const { key, name } of ownCopies(before)) {
    if (!copies.some((copy) => copy.key === key && copy.fate === 'erase')) continue
    showProblem(`You are no longer a member of ${name}. Its deals have left this device.`)
    if (key === before.activeKey) startOverAt(routes.workspaces)
  }
}

/** Tells the user when the server ends their sign-in or a membership. */
export function useAccountNotices(): void {
  useEffect(() => useAccount.subscribe(tell), [])
}
