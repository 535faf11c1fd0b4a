import { isSameValue } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'

export const repairRules: DealRules = {
  check({ repairs, attachments, bids }) {
    const repaired = repairs.flatMap(({ findingIds }) => findingIds)
    if (new Set(repaired).size < repaired.length) refuse('A finding can have only one repair.')
    const approved = bids.filter(({ status }) => status === 'approved').map(({ id }) => id)
    const fromBids = repairs.flatMap(({ bidId }) => bidId ?? [])
    if (!isSameValue(approved.sort(), fromBids.sort()))
      refuse('Each approved bid has one repair, and no other bid has any.')

    const evidenced = new Set(attachments.map(({ repairId }) => repairId))
    const bare = repairs.find(({ id, status }) => status === 'complete' && !evidenced.has(id))
    if (bare) {
      refuse(
        `"${bare.title}" is complete, so it keeps at least one photo or file. Add another, or reopen the repair.`,
      )
    }
  },
}
