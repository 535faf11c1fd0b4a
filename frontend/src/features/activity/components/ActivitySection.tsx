import { sectionLabels, type Section } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { Choices, choicesFrom } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { Trail } from './Trail'

const choices = [
  { value: null, label: 'All' },
  ...choicesFrom(sectionLabels).filter(({ value }) => value !== 'activity'),
]

export function ActivitySection(): ReactElement {
  const { transactionId } = useDealPlace()
  const [section, setSection] = useState<Section | null>(null)
  return (
    <Trail
      filter={{ transactionId, section }}
      header={
        <Choices scrolls label="Section" choices={choices} value={section} onChange={setSection} />
      }
    />
  )
}
