import { advanceStage, contractGap } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'

/** Accepting an offer leaves the stage alone, so this shows until the stage has caught up. */
export function UnderContractButton(): ReactElement | null {
  const { transaction, terms } = useDeal()
  const advance = useDealAction(advanceStage)
  if (transaction.stage !== 'offer' || contractGap('under_contract', terms)) return null
  return (
    <Button
      edits
      label="Mark as Under Contract"
      onPress={() => advance({ stage: 'under_contract' })}
    />
  )
}
