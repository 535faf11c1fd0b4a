import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'

export const repairRules: DealRules = {
  check({ repairs, attachments }) {
    const evidenced = new Set(attachments.map(({ repairId }) => repairId))
    const bare = repairs.find(({ id, status }) => status === 'complete' && !evidenced.has(id))
    if (bare) {
      refuse(
        `"${bare.title}" is complete, so it keeps at least one photo or file. Add another, or reopen the repair.`,
      )
    }
  },
}
