import { refuse } from '../actions/refusal'
import { statusFromSteps, stepsByDocument } from '../documents/routing'
import { creditOffers, creditStanding } from '../inspection/credits'
import type { Deal, RecordType, SignatureStep } from '../records'

/** A deal before and after one action, on the server. */
export interface Step {
  before: Deal
  after: Deal
}

/** Only an action that writes one of these can fail the checks in this file. */
export const clashingTypes: readonly RecordType[] = [
  'transaction',
  'participant',
  'signatureStep',
  'offer',
]

const repeatsIn = (keys: readonly string[]): number => keys.length - new Set(keys).size

/** Each counts something that no device makes alone, but that two can by changing different records. */
const clashes: Record<string, (deal: Deal) => number> = {
  'A teammate had chosen the client or changed the side.': ({ participants, transaction }) =>
    participants
      .filter(({ isClient }) => isClient)
      .filter(({ role }, earlier) => earlier > 0 || role !== transaction.side).length,
  'A teammate had added that person in the same role.': ({ participants }) =>
    repeatsIn(participants.flatMap((one) => (one.isClient ? [] : one.personId + one.role))),
  'A teammate had added that signer.': ({ signatureSteps }) =>
    repeatsIn(signatureSteps.map(({ documentId, personId }) => documentId + personId)),
}

/** Refuses an action that adds a clash. One that a deal came with never blocks work on it. */
export function checkClashes({ before, after }: Step): void {
  for (const [reason, countIn] of Object.entries(clashes)) {
    const count = countIn(after)
    if (count > 0 && count > countIn(before)) refuse(reason)
  }
}

const tally = (steps: readonly SignatureStep[]): string =>
  steps
    .map(({ status }) => status)
    .sort()
    .join()

/** A status can be set by hand, so it is only as the signers change that it must follow them. */
function checkSigning({ before, after }: Step): void {
  const [stepsBefore, stepsAfter] = [stepsByDocument(before), stepsByDocument(after)]
  const statuses = new Map(before.documents.map(({ id, status }) => [id, status]))
  for (const { id, status } of after.documents) {
    const [from, to] = [stepsBefore.get(id) ?? [], stepsAfter.get(id) ?? []]
    if (tally(from) === tally(to)) continue
    const [earlier, due] = [statusFromSteps(from), statusFromSteps(to)]
    const held = statuses.get(id)
    const isUnmoved = status === held && (earlier === due || held === 'void')
    if (held && status !== due && !isUnmoved)
      refuse('A teammate had changed the signers of this document.')
  }
}

function checkOffers({ before, after }: Step): void {
  const statuses = new Map(after.offers.map(({ id, status }) => [id, status]))
  if (before.offers.some(({ id, status }) => status === 'accepted' && statuses.get(id) !== status))
    refuse('A teammate had accepted this offer.')
  const offersCredits = creditOffers(after).length > creditOffers(before).length
  if (offersCredits && creditStanding(before).state === 'counted')
    refuse('A teammate had already counted these credits, or removed them.')
}

/** Refuses a single action that would have done otherwise, had it seen a teammate's change. */
export function checkStep(step: Step): void {
  checkSigning(step)
  checkOffers(step)
}
