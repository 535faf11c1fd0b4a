import { useLocalSearchParams } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { goBack, routes, startOverAt } from '@/components/navigation'
import { useAccount, type AccountState } from '@/services/account'
import { SignInLinkScreen } from './SignInLinkScreen'
import { SignInScreen } from './SignInScreen'

const isSignedIn = ({ user }: AccountState): boolean => user?.isExpired === false

/** A mailed link arrives here with its server and token. */
export function SignInRoute(): ReactElement {
  const { server, token } = useLocalSearchParams<{ server?: string; token?: string }>()
  // Watching the account also catches a sign-in by a link that was opened in another tab.
  useEffect(
    () =>
      useAccount.subscribe((account, before) => {
        if (!token && isSignedIn(account) && !isSignedIn(before)) startOverAt(routes.workspaces)
      }),
    [token],
  )
  if (token) return <SignInLinkScreen key={token} link={{ server, token }} />
  return <SignInScreen onBack={() => goBack()} onSignedIn={() => startOverAt(routes.workspaces)} />
}
