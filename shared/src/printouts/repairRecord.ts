import { attachmentsOf } from '../attachments'
import { chainOf, compareBids, worstFirst, yetToReply, type ComparedBid } from '../inspection'
import {
  bidStatusLabels,
  findingOutcomeLabels,
  repairStatusLabels,
  sideLabels,
  wordingOf,
  type ActivityEntry,
  type Bid,
  type BidRequest,
  type Deal,
  type Finding,
  type Repair,
} from '../records'
import { bidOfRepair, repairsInOrder, repairTotalsOf, whoRepairs, workDays } from '../repairs'
import { countOf, formatDate, formatMoney, listInWords } from '../values'
import { html, type Html, type Part } from './html'
import type { Pictures, PrintoutContent } from './layout'
import {
  aside,
  dayOf,
  dotted,
  evidence,
  facts,
  marked,
  photoKeysIn,
  section,
  severityMark,
  table,
  typedNotes,
} from './parts'

/** A deal's Activity entries, newest first. */
export type Trail = readonly ActivityEntry[]

/** A bid does not store who approved it or when. Its Activity entry does. */
function approvalOf(bid: Bid, trail: Trail): ActivityEntry | undefined {
  const isApproval = (line: string): boolean =>
    line.startsWith('Status: ') && line.endsWith(bidStatusLabels.approved)
  return trail.find(
    ({ targetId, action, detail }) =>
      targetId === bid.id && action === 'updated' && detail.split('\n').some(isApproval),
  )
}

export function repairSections(deal: Deal, trail: Trail, pictures: Pictures): Html {
  const { nameOf } = wordingOf(deal)
  const money = (cents: number): string => formatMoney(cents, deal.workspace.country)
  const findings = worstFirst(deal.findings)
  const numbers = new Map(findings.map(({ id }, position) => [id, position + 1]))
  const findingList = (ids: readonly string[]): string => {
    const sorted = ids.flatMap((id) => numbers.get(id) ?? []).sort((left, right) => left - right)
    return `${sorted.length === 1 ? 'finding' : 'findings'} ${listInWords(sorted.map(String))}`
  }

  function findingEntry(finding: Finding): Html {
    const { id, title, severity, location, documentId, page, outcome, creditCents } = finding
    const source = documentId && `${nameOf('document', documentId)}${page ? `, page ${page}` : ''}`
    const latest = chainOf(deal, id).at(-1)
    const result =
      outcome === 'credit' && creditCents !== null
        ? `Credit of ${money(creditCents)}`
        : (outcome === 'repair_requested' && latest?.standing) || findingOutcomeLabels[outcome]
    const isRepaired = result === latest?.standing && latest.state === 'done'
    return html`<article class="beside">
      <div>
        <h3>${numbers.get(id)}. ${title}</h3>
        ${aside(dotted(severityMark(severity), location, source))} ${typedNotes(finding.notes)}
        <p>Outcome: ${marked(result, isRepaired ? 'good' : 'plain')}</p>
      </div>
      <div>${evidence(attachmentsOf(deal, { findingId: id }), deal, pictures)}</div>
    </article>`
  }

  function bidRow({ bid, leftOut, isLowest, isFastest }: ComparedBid): Part[] {
    const isApproved = bid.status === 'approved'
    const approval = isApproved && approvalOf(bid, trail)
    return [
      [
        html`<b>${nameOf('person', bid.contractorId)}</b>`,
        aside(leftOut.length > 0 && `Leaves out ${findingList(leftOut.map(({ id }) => id))}`),
        aside(bid.documentId && `Quote: ${nameOf('document', bid.documentId)}`),
        typedNotes(bid.notes),
      ],
      [money(bid.amountCents), aside(isLowest && 'Lowest')],
      [countOf(bid.durationDays, 'day'), aside(isFastest && 'Fastest')],
      [
        isApproved ? marked(bidStatusLabels.approved, 'good') : bidStatusLabels[bid.status],
        aside(approval && dotted(dayOf(approval.at, deal), approval.actorName)),
      ],
    ]
  }

  function requestEntry(request: BidRequest): Html {
    const { id, title, findingIds, sentAt, replyBy } = request
    const silent = yetToReply(deal, id).map((personId) => nameOf('person', personId))
    const bids = table(
      [
        { title: 'Contractor', width: 43 },
        { title: 'Amount', width: 15, isFigure: true },
        { title: 'Time', width: 13, isFigure: true },
        { title: 'Decision', width: 29 },
      ],
      compareBids(deal, request).map(bidRow),
    )
    const dates = [
      sentAt && `Sent ${dayOf(sentAt, deal)}`,
      replyBy && `Reply by ${formatDate(replyBy)}`,
    ]
    return html`<article>
      <h3>${title}</h3>
      ${aside(dotted(`For ${findingList(findingIds)}`, ...dates))} ${bids ?? aside('No bids yet.')}
      ${aside(silent.length > 0 && `No reply from ${listInWords(silent)}.`)}
    </article>`
  }

  function repairEntry(repair: Repair): Html {
    const { id, title, status, payer, completedAt } = repair
    const bid = bidOfRepair(deal, repair)
    return html`<article>
      <div class="spread">
        <h3>${title}</h3>
        ${marked(repairStatusLabels[status], status === 'complete' ? 'good' : 'plain')}
      </div>
      ${aside(`For ${findingList(repair.findingIds)}`)}
      ${facts({
        Contractor: whoRepairs(deal, repair),
        Cost: bid && money(bid.amountCents),
        'Paid by': sideLabels[payer],
        Scheduled: workDays(deal, repair, 'standard'),
        Completed: completedAt && dayOf(completedAt, deal),
      })}
      ${typedNotes(repair.notes)} ${evidence(attachmentsOf(deal, { repairId: id }), deal, pictures)}
    </article>`
  }

  if (findings.length === 0) return section('Findings', null)
  const { costCents, creditCents, unresolvedFindings } = repairTotalsOf(deal)
  const totals = {
    'Seller pays': money(costCents.seller),
    'Buyer pays': money(costCents.buyer),
    Credits: money(creditCents),
    Unresolved: `${unresolvedFindings} of ${findings.length}`,
  }
  return html`${[
    facts(totals, 'figures'),
    section('Findings', findings.map(findingEntry)),
    section('Bids', deal.bidRequests.map(requestEntry)),
    section('Repairs', repairsInOrder(deal).map(repairEntry)),
  ]}`
}

export function repairRecordContent(deal: Deal, trail: Trail): PrintoutContent {
  return {
    kind: 'Repair record',
    photoKeys: photoKeysIn(deal.attachments.filter(({ checklistItemId }) => !checklistItemId)),
    body: (pictures) => repairSections(deal, trail, pictures),
  }
}
