import type { ReactElement } from 'react'
import { Sheet, Text } from '@/components/ui'

export function GoneSheet({ noun }: { noun: string }): ReactElement {
  return (
    <Sheet title="Not found">
      <Text>That {noun} is no longer here. Activity shows what became of it.</Text>
    </Sheet>
  )
}
