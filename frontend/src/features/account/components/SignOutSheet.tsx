import { countOf } from '@deal-workspace/shared'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { routes, startOverAt } from '@/components/navigation'
import { ConfirmSheet, Loaded, Notice, useSheets } from '@/components/ui'
import { useOpenState } from '@/features/workspace'
import {
  countWorkOnlyHere,
  mayBeOnlyCopy,
  ownCopies,
  signOut,
  useAccount,
  type DeviceUser,
} from '@/services/account'
import { askServer } from '../hooks/useServerForm'

export function SignOutSheet({ user }: { user: DeviceUser }): ReactElement {
  const { closeAll } = useSheets()
  const shared = useOpenState('open').filter(({ link }) => link)
  const inDoubt = ownCopies(useAccount()).filter((copy) =>
    shared.some((open) => open.key === copy.key && mayBeOnlyCopy(open, copy)),
  )
  const unsent = useQuery({
    queryKey: ['unsent', shared.map(({ key }) => key)],
    queryFn: async () =>
      (await Promise.all(shared.map(countWorkOnlyHere))).reduce((sum, count) => sum + count, 0),
    gcTime: 0,
  })

  async function leave(): Promise<void> {
    await signOut()
    closeAll()
    startOverAt(routes.deals)
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      text="Your shared workspaces leave this device, with their reminders and calendar events. The Local workspace stays."
      confirmLabel={unsent.data ? 'Sign out anyway' : 'Sign out'}
      destructive
      onConfirm={() => askServer(leave)}
    >
      <Loaded query={unsent}>
        {(count) =>
          count > 0 && (
            <Notice
              tone="warning"
              text={`Not sent yet: ${countOf(count, 'change or file', 'changes or files')}. Your team will not see that work until you sign in again on this device as ${user.email}.`}
            />
          )
        }
      </Loaded>
      {inDoubt.map(({ key, name }) => (
        <Notice
          key={key}
          text={`${name} is not in sync, so a hidden copy is kept for you, in case the server lacks any of it.`}
        />
      ))}
    </ConfirmSheet>
  )
}
