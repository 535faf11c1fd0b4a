import type { Checklist, Deal } from '../records'

type Fits = (deal: Deal) => boolean

const always: Fits = () => true
const land: Fits = ({ property }) => property.type === 'land'
const building: Fits = (deal) => !land(deal)
const condo: Fits = ({ property }) => property.type === 'condo'
const cash: Fits = ({ terms }) => terms.financingType === 'cash'
const loan: Fits = ({ terms: { financingType, loanAmountCents } }) =>
  financingType ? financingType !== 'cash' : Boolean(loanAmountCents)
const buyer: Fits = ({ transaction }) => transaction.side === 'buyer'
const seller: Fits = (deal) => !buyer(deal)

/** Each line's key is stored with its item and makes its id, so a key never changes. */
const templates: Record<Checklist, Record<string, [text: string, fits: Fits]>> = {
  walkthrough: {
    damage: ['No new damage since the inspection', building],
    belongings: ["Seller's belongings and trash removed", building],
    fixtures: ['Included fixtures are all there', building],
    utilities: ['Utilities are on', building],
    plumbing: ['Taps, toilets and drains work, with no leaks', building],
    climate: ['Heating and cooling run', building],
    electrics: ['Lights, outlets and alarms work', building],
    appliances: ['Appliances run', building],
    locks: ['Doors, windows and locks work', building],
    parking: ['Parking space and fobs checked', condo],
    condition: ['Land is in the agreed condition', land],
    boundaries: ['Boundaries match the survey', land],
    access: ['Access is open and usable', land],
  },
  closing: {
    contract: ['Contract and all amendments signed', always],
    deposit: ['Deposit receipt on file', always],
    disclosures: ['Disclosures delivered and signed', always],
    association: ['Association documents delivered', condo],
    contingencies: ['Contingencies resolved in writing', always],
    title: ['Title reviewed and clear', always],
    funds: ['Proof of funds on file', cash],
    appraisal: ['Appraisal received', loan],
    insurance: ['Insurance starts by closing day', buyer],
    cleared: ["Lender's clear-to-close received", loan],
    closingDisclosure: ['Buyer has the Closing Disclosure', loan],
    payoff: ['Mortgage payoff statement received', seller],
    deed: ['Deed prepared and signed', seller],
    settlement: ['Settlement figures checked', always],
    wire: ['Wire instructions verified by phoning a known number', always],
    keys: ['Keys and utilities handed over', building],
    gateKeys: ['Possession and any gate keys handed over', land],
    recorded: ['Funded and recorded', always],
  },
}

export interface TemplateLine {
  source: string
  kind: Checklist
  text: string
  position: number
  fits: Fits
}

/** Their positions are below zero, so that a line which arrives late lands above added items. */
export const templateLines: readonly TemplateLine[] = Object.entries(templates).flatMap(
  ([kind, lines]) =>
    Object.entries(lines).map(([key, [text, fits]], place, all) => ({
      source: `${kind}.${key}`,
      kind: kind as Checklist,
      text,
      position: place - all.length,
      fits,
    })),
)
