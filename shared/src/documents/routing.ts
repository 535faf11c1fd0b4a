import {
  wordingOf,
  type Deal,
  type DealDocument,
  type DocumentStatus,
  type SignatureStep,
} from '../records'
import { countOf, daysBetween, listInWords, wallClockAt, type DateString } from '../values'
import { grouped } from '../values/grouped'

const inTurn = (left: SignatureStep, right: SignatureStep): number => left.position - right.position

export function stepsOf(deal: Deal, documentId: string): SignatureStep[] {
  return deal.signatureSteps.filter((step) => step.documentId === documentId).sort(inTurn)
}

export function stepsByDocument({ signatureSteps }: Deal): Map<string, SignatureStep[]> {
  return grouped([...signatureSteps].sort(inTurn), ({ documentId }) => documentId)
}

export function statusFromSteps(steps: readonly SignatureStep[]): DocumentStatus {
  if (steps.every(({ status }) => status === 'pending')) return 'draft'
  if (steps.every(({ status }) => status === 'signed')) return 'signed'
  return steps.some(({ status }) => status === 'signed') ? 'partially_signed' : 'sent'
}

/** What holds a document up. */
export interface Holdup {
  kind: 'declined' | 'waiting' | 'unsent'
  text: string
}

export function holdupOf(deal: Deal, document: DealDocument, today: DateString): Holdup | null {
  if (document.status === 'void' || document.status === 'signed') return null
  const steps = stepsOf(deal, document.id)
  const withStatus = (wanted: SignatureStep['status']): SignatureStep[] =>
    steps.filter(({ status }) => status === wanted)
  const namesOf = (some: SignatureStep[]): string =>
    listInWords(some.map(({ personId }) => wordingOf(deal).nameOf('person', personId)))

  const declined = withStatus('declined')
  if (declined.length > 0) return { kind: 'declined', text: `Declined by ${namesOf(declined)}` }

  const sent = withStatus('sent')
  const [firstSentAt] = sent.flatMap(({ at }) => at ?? []).sort()
  if (firstSentAt) {
    const days = daysBetween(wallClockAt(firstSentAt, deal.workspace.timeZone).date, today)
    const wait = days > 0 ? countOf(days, 'day') : 'sent today'
    return { kind: 'waiting', text: `Waiting on ${namesOf(sent)}, ${wait}` }
  }
  const next = withStatus('pending').slice(0, 1)
  return next.length > 0 ? { kind: 'unsent', text: `Not yet sent to ${namesOf(next)}` } : null
}
