import { fieldChanges } from '../activity/describeChange'
import {
  blankTerms,
  keysOf,
  otherSide,
  wordingOf,
  type AgreedTerms,
  type Deal,
  type Offer,
  type OfferKind,
  type Side,
} from '../records'
import type { DateString } from '../values'

const termNames = keysOf(blankTerms)

export function pickTerms(
  terms: Partial<AgreedTerms>,
  isWanted: (name: keyof AgreedTerms) => boolean,
): Partial<AgreedTerms> {
  return Object.fromEntries(termNames.filter(isWanted).map((name) => [name, terms[name]]))
}

/** The latest offer that still waits for an answer. */
export function openOffer({ offers }: Deal): Offer | undefined {
  return offers.filter(({ status }) => status === 'proposed').at(-1)
}

/** What a new entry starts from: the Terms, with whatever the offer that it counters proposed. */
export function termsOnTheTable({ terms }: Deal, countered: Offer | undefined): AgreedTerms {
  return { ...terms, ...countered?.proposed }
}

/** The likeliest next entry in the history, and who makes it. */
export function likelyNextOffer(
  deal: Deal,
  countered: Offer | undefined,
): { kind: OfferKind; madeBy: Side } {
  if (countered) return { kind: 'counter', madeBy: otherSide(countered.madeBy) }
  return deal.terms.acceptanceDate
    ? { kind: 'amendment', madeBy: deal.transaction.side }
    : { kind: 'offer', madeBy: 'buyer' }
}

/** An offer stands through the whole of its last day. */
export function hasExpired({ status, expiresOn }: Offer, today: DateString): boolean {
  return status === 'proposed' && expiresOn !== null && expiresOn < today
}

/** An amendment changes a contract that already has its acceptance date. */
export function setsAcceptanceDate({ kind }: Offer): boolean {
  return kind !== 'amendment'
}

export interface TermChange {
  name: string
  /** Null where the term was blank, or is the same as before. */
  from: string | null
  to: string
}

/** Each term that `after` changes, in words. */
export function termChanges(
  deal: Deal,
  before: Partial<AgreedTerms>,
  after: Partial<AgreedTerms>,
): TermChange[] {
  return fieldChanges('terms', before, { ...before, ...after }, wordingOf(deal)).map(
    ({ name, from, to }) => ({ name, from, to: to ?? 'None' }),
  )
}

/** What an offer changed, and what it repeated or carried over from the offer that it counters. */
export function offerTerms(
  deal: Deal,
  { replaced, proposed }: Offer,
): { changed: TermChange[]; kept: TermChange[] } {
  const kept = pickTerms(proposed, (name) => name in proposed && proposed[name] === replaced[name])
  return { changed: termChanges(deal, replaced, proposed), kept: termChanges(deal, {}, kept) }
}

export function wordTermChange({ name, from, to }: TermChange): string {
  return `${name}: ${from === null ? to : `${from} → ${to}`}`
}
