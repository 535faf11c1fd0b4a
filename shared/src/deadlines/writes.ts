import type { Draft, NewRecord, Patch } from '../actions/draft'
import type { Deadline, Deal } from '../records'
import { derivedId } from '../values'
import type { DeadlineTemplate } from './templates'

export function generatedDeadlineId(deal: Deal, source: string): string {
  return derivedId(deal.transaction.id, `deadline/${source}`)
}

/** An open deadline with the workspace's default reminder. Without an anchor, its date is fixed. */
export function createDeadline(
  draft: Draft,
  deal: Deal,
  values: Pick<Deadline, 'title'> & Partial<NewRecord<'deadline'>>,
): Deadline {
  return draft.create('deadline', {
    transactionId: deal.transaction.id,
    source: null,
    dueDate: null,
    isFixed: !values.anchor,
    anchor: null,
    offsetDays: null,
    countUnit: null,
    countRoll: null,
    cutoffTime: null,
    status: 'open',
    reminderMinutes: deal.workspace.defaultReminderMinutes,
    reminderSetAt: draft.context.now,
    ...values,
  })
}

export function createFromTemplate(
  draft: Draft,
  deal: Deal,
  { source, title, period }: DeadlineTemplate,
): Deadline {
  const id = generatedDeadlineId(deal, source)
  return createDeadline(draft, deal, { id, source, title, ...period })
}

const remindsBy = ['dueDate', 'reminderMinutes', 'status'] as const

/** Every change to a deadline goes through here, so that `reminderSetAt` stays true. */
export function changeDeadline(draft: Draft, id: string, patch: Patch<'deadline'>): void {
  const before = draft.get('deadline', id)
  const after = draft.update('deadline', id, patch)
  if (remindsBy.some((field) => before[field] !== after[field])) {
    draft.update('deadline', id, { reminderSetAt: draft.context.now })
  }
}
