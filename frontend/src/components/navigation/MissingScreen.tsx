import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { Button, EmptyState, Screen, ScreenHeader } from '../ui'
import { goBack, routes } from './routes'

export function MissingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Not found" onBack={() => goBack()} />
      <EmptyState
        icon={SearchX}
        title={title}
        text="It may have been deleted, or the link may be wrong."
      >
        <Button label="Go to deals" onPress={() => router.dismissTo(routes.deals)} />
      </EmptyState>
    </Screen>
  )
}
