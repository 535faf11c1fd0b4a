import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { goBack } from '@/components/navigation'
import { Screen, ScreenHeader } from '@/components/ui'
import { PersonCard } from './PersonCard'

const leave = (): void => goBack('/people')

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <Screen>
      <ScreenHeader title="Person" onBack={leave} />
      <PersonCard personId={id} onDeleted={leave} />
    </Screen>
  )
}
