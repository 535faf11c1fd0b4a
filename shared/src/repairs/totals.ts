import type { Deal, Side } from '../records'
import { bidOfRepair } from './schedule'

export interface RepairFigures {
  /** The approved bids, by who pays. A repair without a bid has no known cost. */
  costCents: Record<Side, number>
  creditCents: number
  /** Findings that are open, or whose repair is asked for and not yet complete. */
  unresolvedFindings: number
}

export function repairTotalsOf(deal: Deal): RepairFigures {
  const costCents = { buyer: 0, seller: 0 }
  for (const repair of deal.repairs) {
    costCents[repair.payer] += bidOfRepair(deal, repair)?.amountCents ?? 0
  }
  const repaired = new Set(
    deal.repairs.flatMap(({ status, findingIds }) => (status === 'complete' ? findingIds : [])),
  )
  return {
    costCents,
    creditCents: deal.findings
      .filter(({ outcome }) => outcome === 'credit')
      .reduce((sum, { creditCents }) => sum + (creditCents ?? 0), 0),
    unresolvedFindings: deal.findings.filter(
      ({ id, outcome }) =>
        (outcome === 'open' || outcome === 'repair_requested') && !repaired.has(id),
    ).length,
  }
}
