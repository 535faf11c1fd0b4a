import { randomUUID } from 'node:crypto'
import { dealFrom, RecordIndex, runAction, type Deal } from '@deal-workspace/shared'
import { loadSnapshot } from '@/database/loadSnapshot'
import type { Device } from '../sync/device'

const repeats = (values: unknown[]) => new Set(values).size < values.length

/** What no single device can make of a deal, worked out here without the app's own checks. */
function faultsInDeal(deal: Deal) {
  const { transaction, terms, participants, signatureSteps, bids, repairs } = deal
  const ids = new Set(Object.values(deal.records).flatMap((list) => list.map(({ id }) => id)))
  const clients = participants.filter(({ isClient }) => isClient)
  const approved = bids.filter(({ status }) => status === 'approved')
  const isSettled = (requestId: string) => approved.some((bid) => bid.bidRequestId === requestId)
  const faults = {
    'a link dangles': Object.values(deal.records)
      .flatMap((list) => list.flatMap((record) => Object.entries(record)))
      .filter(([field]) => /Ids?$/.test(field) && field !== 'assignedUserId')
      .some(([, value]) => [value].flat().some((id) => id !== null && !ids.has(id))),
    'two clients': clients.length > 1,
    'a client on the other side': clients.some(({ role }) => role !== transaction.side),
    'a participant twice': repeats(
      participants.filter(({ isClient }) => !isClient).map((one) => one.personId + one.role),
    ),
    'a signer twice': repeats(signatureSteps.map((step) => step.documentId + step.personId)),
    'signers out of order': deal.documents.some(({ id }) =>
      signatureSteps
        .filter(({ documentId }) => documentId === id)
        .sort((left, right) => left.position - right.position)
        .some(({ position }, index) => position !== index + 1),
    ),
    'two approved bids on a request': repeats(approved.map((bid) => bid.bidRequestId)),
    'a bid that ignores the approval': bids.some(
      (bid) => (bid.status === 'received') === isSettled(bid.bidRequestId),
    ),
    'approved bids and their repairs differ':
      String(approved.map(({ id }) => id).sort()) !==
      String(repairs.flatMap(({ bidId }) => bidId ?? []).sort()),
    'a finding in two repairs': repeats(repairs.flatMap(({ findingIds }) => findingIds)),
    'a complete repair without evidence': repairs.some(
      ({ id, status }) =>
        status === 'complete' && !deal.attachments.some(({ repairId }) => repairId === id),
    ),
    'a contract without a price or date':
      !['offer', 'cancelled'].includes(transaction.stage) &&
      !(terms.priceCents && terms.acceptanceDate),
    'a generated record twice': [deal.deadlines, deal.checklistItems].some((list) =>
      repeats(list.flatMap(({ source }) => source ?? [])),
    ),
  }
  return Object.entries(faults).flatMap(([fault, isThere]) => (isThere ? fault : []))
}

export async function faultsInDevice({ all, store }: Device) {
  const transactionIds = all('SELECT id FROM "transaction"').map(({ id }) => id as string)
  const snapshot = await loadSnapshot(store.db, { transactionIds })
  const index = new RecordIndex(snapshot.records)
  const faults = transactionIds.flatMap((id) => {
    const deal = dealFrom(index.recordsOf(id))
    return deal ? faultsInDeal(deal) : 'half a deal'
  })
  if (all('SELECT id FROM property EXCEPT SELECT propertyId FROM "transaction"').length > 0)
    faults.push('a property without a deal')

  // A deal that is blocked would refuse this, and one with a stale date would be changed by it.
  const { actor, now } = store.newContext()
  const context = { actor: { ...actor, role: 'owner' as const }, now, newId: randomUUID }
  const outcome = runAction({ scope: () => ({}), apply() {} }, snapshot, null, context)
  return outcome.ok
    ? [...faults, ...outcome.changes.map(({ type }) => `a stale ${type}`)]
    : [...faults, `a blocked deal: ${outcome.refusal.message}`]
}
