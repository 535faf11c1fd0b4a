import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { IconButton } from '@/components/ui'
import { useAccount } from '@/services/account'

/** For a screen's header. Without an account there is nothing to switch to. */
export function SwitchWorkspaceButton(): ReactElement | null {
  if (!useAccount(({ user }) => user)) return null
  return (
    <IconButton
      label="Workspaces"
      icon={ArrowLeftRight}
      onPress={() => router.navigate(routes.workspaces)}
    />
  )
}
