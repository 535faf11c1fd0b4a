import type { Draft } from '../actions/draft'
import type { DealRules } from '../actions/types'
import { MAX_LINE_LENGTH, type Deal } from '../records'
import { derivedId } from '../values'
import { createChecklistItem } from './lists'
import { templateLines } from './templates'

function followFacts(draft: Draft, deal: Deal): void {
  const transactionId = deal.transaction.id
  const bySource = new Map(deal.checklistItems.map((item) => [item.source, item]))
  for (const { fits, ...line } of templateLines) {
    const item = bySource.get(line.source)
    if (item && !item.touched && !fits(deal)) draft.remove('checklistItem', item.id)
    if (item || !fits(deal)) continue
    const id = derivedId(transactionId, `checklist/${line.source}`)
    if (!draft.isDismissed(id)) createChecklistItem(draft, { ...line, id, transactionId })
  }
}

function followRepairs(draft: Draft, { repairs, checklistItems }: Deal): void {
  const byRepair = new Map(checklistItems.map((item) => [item.repairId, item]))
  for (const { id: repairId, transactionId, title } of repairs) {
    const text = `Verify: ${title}`.slice(0, MAX_LINE_LENGTH).trim()
    const item = byRepair.get(repairId)
    if (item) {
      if (!item.touched) draft.update('checklistItem', item.id, { text })
      continue
    }
    const id = derivedId(repairId, 'verify')
    if (draft.isDismissed(id)) continue
    createChecklistItem(draft, { id, transactionId, kind: 'walkthrough', text, repairId })
  }
}

export const checklistRules: DealRules = {
  regenerate(draft, deal) {
    followFacts(draft, deal)
    followRepairs(draft, deal)
  },
}
