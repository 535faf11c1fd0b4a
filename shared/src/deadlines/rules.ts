import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { DealRules } from '../actions/types'
import type { Deadline, Deal } from '../records'
import type { DateString } from '../values'
import { comesFromTerms, templatesFromTerms } from './templates'
import { countedDate, periodOf, type Period } from './working'
import { changeDeadline, createFromTemplate, generatedDeadlineId } from './writes'

/** The period that a deadline would be counted by today. Null once its term has been removed. */
export function currentPeriod(deadline: Deadline, { terms }: Deal): Period | null {
  if (!comesFromTerms(deadline)) return periodOf(deadline)
  const agreed = templatesFromTerms(terms).find(({ source }) => source === deadline.source)
  if (!agreed) return null
  return { ...agreed.period, countUnit: deadline.countUnit, countRoll: deadline.countRoll }
}

/** The date that counting gives today, whether or not the deadline follows it. */
export function dateIfCounted(deadline: Deadline, deal: Deal): DateString | null {
  const period = currentPeriod(deadline, deal)
  return period && countedDate(period, deal)
}

export function regenerateDeadlines(draft: Draft, deal: Deal): void {
  const missing = templatesFromTerms(deal.terms).filter(
    ({ source }) =>
      !deal.deadlines.some((deadline) => deadline.source === source) &&
      !draft.isDismissed(generatedDeadlineId(deal, source)),
  )
  const created = missing.map((template) => createFromTemplate(draft, deal, template))

  for (const deadline of [...deal.deadlines, ...created]) {
    if (deadline.status !== 'open' || deadline.isFixed) continue
    const period = currentPeriod(deadline, deal)
    if (!period) draft.remove('deadline', deadline.id)
    else changeDeadline(draft, deadline.id, { ...period, dueDate: countedDate(period, deal) })
  }
}

export const deadlineRules: DealRules = {
  regenerate: regenerateDeadlines,
  check({ deadlines }) {
    if (deadlines.some(({ isFixed, dueDate }) => isFixed && dueDate === null)) {
      refuse('Enter a date.', 'dueDate')
    }
  },
}
