import type { Concern, ConcernFinder } from '../deals/concern'
import type { Deal } from '../records'
import { hasReached } from '../stages/order'
import { chainOf } from './chain'
import { creditStanding } from './credits'
import { phaseOf, type RequestPhase } from './progress'

/** One record is named and opens. Several are counted, and open their section. */
function fold(
  records: readonly { id: string; title: string }[],
  plural: string,
  { text, ...concern }: Omit<Concern, 'recordId'>,
): Concern[] {
  const [first] = records
  if (!first) return []
  return records.length === 1
    ? [{ ...concern, text: `${first.title}: ${text}`, recordId: first.id }]
    : [{ ...concern, text: `${records.length} ${plural}: ${text}` }]
}

function findingConcerns(deal: Deal): Concern[] {
  const open = deal.findings.filter(({ outcome }) => outcome === 'open')
  const unsafe = open.filter(({ severity }) => severity === 'safety')
  const others = open.filter(({ severity }) => severity !== 'safety')
  const unarranged = deal.findings.filter(
    ({ id, outcome }) =>
      outcome === 'repair_requested' && (chainOf(deal, id).at(-1)?.state ?? 'left') === 'left',
  )
  const section = 'inspection'
  const dueBy = 'repairs'
  return [
    ...fold(unsafe, 'findings', { text: 'open safety issue', section, level: 'warning', dueBy }),
    ...fold(others, 'findings', { text: 'no outcome yet', section, level: 'open', dueBy }),
    ...fold(unarranged, 'findings', {
      text: 'repair requested, but none arranged',
      section,
      level: 'warning',
      dueBy: 'walkthrough',
    }),
  ]
}

function creditConcerns(deal: Deal): Concern[] {
  const { state } = creditStanding(deal)
  if (state === 'counted' || state === 'proposed') return []
  const text = 'Seller concessions do not match the agreed credits'
  return [{ text, section: 'inspection', level: 'warning', dueBy: 'closing' }]
}

const requestWording: [RequestPhase, string, Concern['level']][] = [
  ['overdue', 'replies are overdue', 'warning'],
  ['unsent', 'not sent to contractors', 'warning'],
  ['deciding', 'bids are ready to compare', 'warning'],
  ['waiting', 'waiting for bids', 'open'],
]

export const inspectionConcerns: ConcernFinder = (deal, now) => {
  if (hasReached(deal.transaction.stage, 'closed')) return []
  // Bids are often sought only to price a credit, and then none is ever approved.
  const inRepair = new Set(deal.repairs.flatMap(({ findingIds }) => findingIds))
  const unsettled = new Set(
    deal.findings
      .filter(
        ({ id, outcome }) => ['open', 'repair_requested'].includes(outcome) && !inRepair.has(id),
      )
      .map(({ id }) => id),
  )
  const live = deal.bidRequests.filter(({ findingIds }) =>
    findingIds.some((id) => unsettled.has(id)),
  )
  return [
    ...findingConcerns(deal),
    ...creditConcerns(deal),
    ...requestWording.flatMap(([phase, text, level]) =>
      fold(
        live.filter((request) => phaseOf(deal, request, now.date) === phase),
        'bid requests',
        { text, section: 'bids', level, dueBy: 'walkthrough' },
      ),
    ),
  ]
}
