import { listInWords, loanDeadlines, waiveLoanDeadlines } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Notice, showDone } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'

/** It only offers: a cash buyer may still keep an appraisal contingency. */
export function WaiveLoanNotice(): ReactElement | null {
  const deal = useDeal()
  const waive = useDealAction(waiveLoanDeadlines)
  const titles = loanDeadlines(deal).map(({ title }) => title)
  if (deal.terms.financingType !== 'cash' || titles.length === 0) return null
  return (
    <Notice
      tone="warning"
      text={`This is a cash deal. Still open from the loan: ${listInWords(titles)}.`}
    >
      <Button
        edits
        compact
        variant="outline"
        label="Waive the loan’s deadlines"
        onPress={async () => (await waive({})).ok && showDone('Waived the loan’s deadlines')}
      />
    </Notice>
  )
}
