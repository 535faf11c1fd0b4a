// What a device should hold, worked out by the manual's rules and none of the app's own code.
import type { Deadline, Deal } from '@deal-workspace/shared'

const HOUR = 3_600_000
const DAY = 24 * HOUR
const mornings = new Map<string, number>()

/** Tries each hour until the zone's clock shows nine on that day. */
function nineOn(date: string, daysEarlier: number, timeZone: string) {
  const midnight = Date.parse(date) - daysEarlier * DAY
  const wanted = `${new Date(midnight).toISOString().slice(0, 10)} 09:00:00`
  if (!mornings.has(wanted + timeZone)) {
    const hours = Array.from({ length: 26 }, (_, hour) => midnight + (hour - 5) * HOUR)
    const shows = (time: number) => new Date(time).toLocaleString('sv-SE', { timeZone })
    mornings.set(
      wanted + timeZone,
      hours.find((time) => shows(time) === wanted)!,
    )
  }
  return mornings.get(wanted + timeZone)!
}

function ringsAt(deadline: Deadline, { transaction: { stage }, terms, workspace }: Deal) {
  const { status, dueDate, reminderMinutes: minutes } = deadline
  if (status !== 'open' || !dueDate || minutes === null || stage === 'cancelled') return 0
  if (stage === 'closed' && !(terms.closingDate && dueDate > terms.closingDate)) return 0
  const dueMorning = nineOn(dueDate, 0, workspace.timeZone)
  const chosen =
    minutes % 1440
      ? dueMorning - minutes * 60_000
      : nineOn(dueDate, minutes / 1440, workspace.timeZone)
  return chosen > Date.parse(deadline.reminderSetAt) ? chosen : dueMorning
}

export const expectedReminders = (deals: Deal[]) =>
  deals
    .flatMap((deal) => deal.deadlines.map((one) => ({ ...one, at: ringsAt(one, deal) })))
    .filter(({ at }) => at > Date.now())
    .map(({ at, id, title }) => `${new Date(at).toISOString()} ${id} ${title}`)
    .sort()
    .slice(0, 50)

export const expectedEvents = (deals: Deal[], added: Set<string>) =>
  deals
    .filter(({ transaction }) => transaction.stage !== 'cancelled')
    .flatMap(({ deadlines, property }) =>
      deadlines
        .filter(({ id, dueDate, status }) => added.has(id) && dueDate && status !== 'waived')
        .map(({ dueDate, title }) => `${dueDate} ${title} · ${property.address}`),
    )
    .sort()
