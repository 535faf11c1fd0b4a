import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'
import { ErrorState, Screen } from '@/components/ui'
import { usePalette } from '@/theme'
import { View } from 'react-native'

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().canvas }}>
      <Screen>
        <ErrorState error={error} onRetry={retry} />
      </Screen>
    </View>
  )
}
