import { bidStatusLabels, type ComparedBid } from '@deal-workspace/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { Chip, Inline, type ChipProps } from '@/components/ui'

export function marksOf({ bid, leftOut, isLowest, isFastest }: ComparedBid): ChipProps[] {
  const label = bidStatusLabels[bid.status]
  const marks: (ChipProps | false)[] = [
    bid.status === 'approved' && { label, tone: 'good', icon: Check },
    bid.status === 'rejected' && { label },
    isLowest && { label: 'Lowest', tone: 'accent' },
    isFastest && { label: 'Fastest', tone: 'violet' },
    leftOut.length > 0 && { label: 'Partial', tone: 'warning' },
  ]
  return marks.filter((mark) => mark !== false)
}

export function BidMarks({ marks }: { marks: readonly ChipProps[] }): ReactElement | null {
  if (marks.length === 0) return null
  return (
    <Inline wrap gap="xs">
      {marks.map((mark) => (
        <Chip key={mark.label} {...mark} />
      ))}
    </Inline>
  )
}
