import {
  contingencyLabels,
  keysOf,
  type Anchor,
  type Contingency,
  type CountUnit,
  type Deadline,
  type Deal,
  type Terms,
} from '../records'
import { foldForSearch } from '../values'
import type { Period } from './working'

/** A deadline that the app can generate. Its source gives it the same id on every device. */
export interface DeadlineTemplate {
  source: string
  title: string
  period: Period
}

/** A period with a unit of its own never rolls. Without one, it follows the deal's counting. */
function template(
  source: string,
  title: string,
  anchor: Anchor,
  offsetDays: number,
  countUnit: CountUnit | null = null,
): DeadlineTemplate {
  return {
    source,
    title,
    period: { anchor, offsetDays, countUnit, countRoll: countUnit && 'none' },
  }
}

const usualMilestones = ({ inspectionDays }: Terms): DeadlineTemplate[] => [
  template('earnestMoney', 'Earnest money', 'acceptance', 3),
  template('disclosures', 'Seller disclosures', 'acceptance', 7),
  template('association', 'Association documents', 'acceptance', 10),
  template('title', 'Title commitment', 'acceptance', 14),
  // Once the inspection contingency has ended, an answer can come too late to save the deposit.
  template('repairResponse', 'Repair response', 'acceptance', inspectionDays ?? 15),
  template('closingDisclosure', 'Closing Disclosure', 'closing', -3, 'disclosure'),
  template('walkthrough', 'Final walkthrough', 'closing', -1, 'calendar'),
  template('possession', 'Possession', 'closing', 0, 'calendar'),
]

export function contingencyOf({ source }: Pick<Deadline, 'source'>): Contingency | undefined {
  return keysOf(contingencyLabels).find((type) => type === source)
}

/** Whether Terms, and not the deadline itself, holds its period or date. */
export function comesFromTerms(deadline: Pick<Deadline, 'source'>): boolean {
  return deadline.source === 'closing' || contingencyOf(deadline) !== undefined
}

/** One deadline for each contingency, and one for the closing date. */
export function templatesFromTerms(terms: Terms): DeadlineTemplate[] {
  const contingencies = keysOf(contingencyLabels).flatMap((type) => {
    const days = terms[`${type}Days`]
    if (days === null) return []
    return [template(type, `${contingencyLabels[type]} contingency`, 'acceptance', days)]
  })
  if (terms.closingDate === null) return contingencies
  return [...contingencies, template('closing', 'Closing', 'closing', 0, 'calendar')]
}

/** The usual milestones that the deal lacks, after any deadline from Terms that was deleted. */
export function milestonesOnOffer({ terms, deadlines }: Deal): DeadlineTemplate[] {
  const sources = new Set(deadlines.map(({ source }) => source))
  const titles = new Set(deadlines.map(({ title }) => foldForSearch(title)))
  return [...templatesFromTerms(terms), ...usualMilestones(terms)].filter(
    ({ source, title }) => !sources.has(source) && !titles.has(foldForSearch(title)),
  )
}

/** Whether a milestone starts out ticked. */
export function suitsDeal(milestone: DeadlineTemplate, deal: Deal): boolean {
  if (milestone.source === 'association') return deal.property.type === 'condo'
  if (milestone.source === 'repairResponse') return deal.property.type !== 'land'
  if (milestone.source === 'closingDisclosure') {
    return deal.workspace.country === 'US' && deal.terms.financingType !== 'cash'
  }
  return !comesFromTerms(milestone)
}

const loanSources: readonly Deadline['source'][] = ['financing', 'appraisal', 'closingDisclosure']

/** The open deadlines that a cash purchase usually has no use for. */
export function loanDeadlines({ deadlines }: Pick<Deal, 'deadlines'>): Deadline[] {
  return deadlines.filter(({ status, source }) => status === 'open' && loanSources.includes(source))
}
