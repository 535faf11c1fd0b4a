import { router } from 'expo-router'
import CircleUser from 'lucide-react-native/icons/circle-user'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Group, Row, RowCard, useSheets } from '@/components/ui'
import { useAccount } from '@/services/account'
import { serverName } from '@/services/api'
import { NewPasswordSheet } from './NewPasswordSheet'
import { SignOutSheet } from './SignOutSheet'

export function AccountGroup(): ReactElement {
  const user = useAccount((account) => account.user)
  const sheets = useSheets()
  return (
    <Group title="Account">
      <RowCard>
        {user && (
          <Row
            icon={CircleUser}
            title={user.name}
            subtitle={`${user.email} · ${serverName(user.server)}`}
          />
        )}
        {user && !user.isExpired ? (
          <Row
            icon={KeyRound}
            tone={user.hasPassword ? undefined : 'warning'}
            title="Set a new password"
            subtitle={user.hasPassword ? null : 'Until you do, you sign in by email link'}
            onPress={() => sheets.open(<NewPasswordSheet user={user} />)}
          />
        ) : (
          <Row
            icon={LogIn}
            tone={user ? 'warning' : undefined}
            title="Sign in"
            subtitle={
              user ? 'Your sign-in has ended, so nothing syncs' : 'To share deals with a team'
            }
            onPress={() => router.navigate(routes.signIn)}
          />
        )}
        {user && (
          <Row
            icon={LogOut}
            tone="secondary"
            title="Sign out"
            onPress={() => sheets.open(<SignOutSheet user={user} />)}
          />
        )}
      </RowCard>
    </Group>
  )
}
