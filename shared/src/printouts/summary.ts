import { holidayOn, inDueOrder, standingOf, wordDue, type Standing } from '../deadlines'
import { needsAttention } from '../deals'
import { participantsOf } from '../people'
import { personRoleLabels, stageLabels, type Deal } from '../records'
import { hasReached, stageSteps } from '../stages'
import { termsSummary } from '../terms'
import { daysBetween, describeDaysLeft, formatDate, formatMoney, type WallClock } from '../values'
import { html, type Html, type Part } from './html'
import type { PrintoutContent } from './layout'
import { aside, facts, marked, section, table } from './parts'

function headline({ property, terms, transaction, workspace }: Deal): Html {
  const money = (cents: number | null): Part =>
    cents !== null && formatMoney(cents, workspace.country)
  return facts(
    {
      Stage: stageLabels[transaction.stage],
      Price: money(terms.priceCents),
      'List price': money(property.listPriceCents),
      Closing: terms.closingDate && formatDate(terms.closingDate),
    },
    'figures',
  )
}

function standing(deal: Deal, now: WallClock): Html {
  const { stage, cancelReason } = deal.transaction
  if (stage === 'cancelled') {
    const reason = cancelReason ? `: ${cancelReason}` : '.'
    return html`<p>${marked('This deal was cancelled', 'alert')}${reason}</p>`
  }
  const steps = stageSteps.map((step) => {
    const look = step === stage ? 'current' : hasReached(stage, step) && 'passed'
    return html`<li class="${look}">${stageLabels[step]}</li>`
  })
  const concerns = needsAttention(deal, now).map(({ text }) => html`<li>${text}</li>`)
  return html`<ol class="steps">
      ${steps}
    </ol>
    ${
      concerns.length > 0
        ? html`<h3>Needs attention</h3>
            <ul>
              ${concerns}
            </ul>`
        : aside('Nothing needs attention.')
    }`
}

function people(deal: Deal): Part {
  return table(
    [
      { title: 'Role', width: 17 },
      { title: 'Name', width: 30 },
      { title: 'Phone', width: 20 },
      { title: 'Email', width: 33 },
    ],
    participantsOf(deal).map(({ participant: { role, isClient }, person }) => [
      `${personRoleLabels[role]}${isClient ? ' (client)' : ''}`,
      [html`<b>${person.name}</b>`, aside(person.company)],
      person.phone,
      person.email,
    ]),
  )
}

function deadlines(deal: Deal, now: WallClock): Part {
  const wordings: Record<Standing, (dueDate: string | null) => Part> = {
    missed: () => marked('Missed', 'alert'),
    upcoming: (dueDate) => dueDate && describeDaysLeft(daysBetween(now.date, dueDate)),
    undated: () => 'Open',
    lapsed: () => 'Not marked done',
    done: () => marked('Done', 'good'),
    waived: () => 'Waived',
  }
  return table(
    [
      { title: 'Deadline', width: 47 },
      { title: 'Due', width: 34 },
      { title: 'Status', width: 19 },
    ],
    inDueOrder(deal.deadlines).map((deadline) => [
      deadline.title,
      [wordDue(deadline), aside(deadline.dueDate && holidayOn(deal, deadline.dueDate))],
      wordings[standingOf(deadline, deal, now)](deadline.dueDate),
    ]),
  )
}

export function summarySections(deal: Deal, now: WallClock): Html {
  const terms = termsSummary(deal.terms, deal.workspace.country)
  return html`${[
    headline(deal),
    section('Where the deal stands', standing(deal, now)),
    section('Terms', terms && html`<p class="lead">${terms}</p>`),
    section('Deadlines', deadlines(deal, now)),
    section('People', people(deal)),
  ]}`
}

export function summaryContent(deal: Deal, now: WallClock): PrintoutContent {
  return { kind: 'Summary', photoKeys: [], body: () => summarySections(deal, now) }
}
