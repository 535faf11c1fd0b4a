import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft, Patch } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Deadline, Deal, Terms } from '../records'
import { applyTerms } from '../terms/actions'
import type { DateString } from '../values'
import { currentPeriod } from './rules'
import { comesFromTerms, contingencyOf, loanDeadlines, milestonesOnOffer } from './templates'
import type { Period } from './working'
import { changeDeadline, createDeadline, createFromTemplate } from './writes'

export interface DeadlineInput extends Pick<Deadline, 'title' | 'cutoffTime' | 'reminderMinutes'> {
  due: DateString | Period
}

interface OneDeadline {
  deadlineId: string
}

function timingOf(due: DeadlineInput['due']): Patch<'deadline'> {
  return typeof due === 'string' ? { isFixed: true, dueDate: due } : { isFixed: false, ...due }
}

export const addDeadline: DealAction<DeadlineInput, string> = dealAction(
  (draft, deal, { title, cutoffTime, reminderMinutes, due }) =>
    createDeadline(draft, deal, { title, cutoffTime, reminderMinutes, ...timingOf(due) }).id,
)

/** The closing date and each contingency's period live in Terms, so the two cannot disagree. */
function retime(draft: Draft, deal: Deal, deadline: Deadline, due: DeadlineInput['due']): void {
  if (deadline.source === 'closing') {
    if (typeof due !== 'string') refuse('Closing needs a date of its own.', 'dueDate')
    applyTerms(draft, deal, { closingDate: due })
    return changeDeadline(draft, deadline.id, { isFixed: false })
  }
  const contingency = contingencyOf(deadline)
  if (contingency && typeof due !== 'string') {
    if (due.anchor !== 'acceptance' || due.offsetDays < 0) {
      refuse('A contingency is counted forward from acceptance.', 'days')
    }
    applyTerms(draft, deal, { [`${contingency}Days`]: due.offsetDays })
  }
  changeDeadline(draft, deadline.id, timingOf(due))
}

/** A done or waived deadline keeps its date. */
export const editDeadline: DealAction<OneDeadline & DeadlineInput> = dealAction(
  (draft, deal, { deadlineId, title, cutoffTime, reminderMinutes, due }) => {
    const deadline = draft.get('deadline', deadlineId)
    changeDeadline(draft, deadlineId, { title, cutoffTime, reminderMinutes })
    if (deadline.status === 'open') retime(draft, deal, deadline, due)
  },
)

export const setDeadlineStatus: DealAction<OneDeadline & Pick<Deadline, 'status'>> = dealAction(
  (draft, deal, { deadlineId, status }) => {
    const deadline = draft.get('deadline', deadlineId)
    // Reopened with its term gone, it would be removed at once. It keeps its date instead.
    const isOrphan = status === 'open' && comesFromTerms(deadline) && !currentPeriod(deadline, deal)
    if (isOrphan && deadline.dueDate === null) {
      refuse('This contingency is no longer in Terms. Add it there first.')
    }
    changeDeadline(draft, deadlineId, { status, isFixed: isOrphan || deadline.isFixed })
  },
)

export const resumeCounting: DealAction<OneDeadline> = dealAction((draft, deal, { deadlineId }) => {
  if (!currentPeriod(draft.get('deadline', deadlineId), deal)) {
    refuse('This deadline has no period to count.')
  }
  changeDeadline(draft, deadlineId, { isFixed: false })
})

export const deleteDeadline: DealAction<OneDeadline> = dealAction((draft, _, { deadlineId }) => {
  const dismissed = draft.get('deadline', deadlineId).source !== null
  draft.remove('deadline', deadlineId, { dismissed })
})

/** Takes each chosen milestone's offset by its source. One that the deal already has is skipped. */
export const addMilestones: DealAction<{ offsets: Record<string, number> }> = dealAction(
  (draft, deal, { offsets }) => {
    for (const milestone of milestonesOnOffer(deal)) {
      const offsetDays = offsets[milestone.source]
      if (offsetDays === undefined) continue
      createFromTemplate(draft, deal, { ...milestone, period: { ...milestone.period, offsetDays } })
    }
  },
)

export const setCounting: DealAction<Pick<Terms, 'countUnit' | 'countRoll'>> = dealAction(
  (draft, deal, { countUnit, countRoll }) => {
    draft.update('terms', deal.terms.id, { countUnit, countRoll })
  },
)

export const waiveLoanDeadlines: DealAction<object> = dealAction((draft, deal) => {
  for (const { id } of loanDeadlines(deal)) changeDeadline(draft, id, { status: 'waived' })
})
