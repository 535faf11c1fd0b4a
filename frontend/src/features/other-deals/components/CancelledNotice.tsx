import type { ReactElement } from 'react'
import { Button, Inline, Notice, useSheets } from '@/components/ui'
import { useDeal, useMayEditProperty, usePropertyDeals } from '@/features/current-deal'
import { AnotherDealSheet } from './AnotherDealSheet'

/** Why a deal fell through, and the way to the property's next one. */
export function CancelledNotice(): ReactElement | null {
  const { cancelReason } = useDeal().transaction
  const sheets = useSheets()
  const mayAdd = useMayEditProperty()
  const hasNextDeal = usePropertyDeals().some(({ stage }) => stage !== 'cancelled')
  if (!cancelReason) return null
  return (
    <Notice tone="warning" text={`Cancelled: ${cancelReason}`}>
      {mayAdd && !hasNextDeal && (
        <Inline>
          <Button
            compact
            variant="outline"
            label="Start a new deal here"
            onPress={() => sheets.open(<AnotherDealSheet />)}
          />
        </Inline>
      )}
    </Notice>
  )
}
