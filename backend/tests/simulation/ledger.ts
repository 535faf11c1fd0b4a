import { isDeepStrictEqual } from 'node:util'
import type { ActionAnswer, Applied, Change } from '@deal-workspace/shared'
import type { Phone } from './phone'

export type Values = Record<string, unknown>

/** An action as its device made it. */
export interface Made extends Applied<unknown> {
  name: string
  phone: Phone
  /** The ids of the deals, people, properties and settings that it changes or relies on. */
  reach: Set<string>
  /** How many of the accepted actions its device had pulled. */
  seen: number
  /** Its device's earlier actions whose outcome the device had not taken in. */
  behind: Made[]
  answer?: ActionAnswer
}

/** A value that an accepted action wrote, and that a teammate who had not seen it replaced. */
export interface Overwrite {
  victim: Made
  recordId: string
  field: string
}

const CALENDAR = 'calendar'

export function editedFields({ before, after }: Change) {
  return Object.keys(after ?? {}).filter(
    (field) =>
      field !== 'version' &&
      !isDeepStrictEqual((before as Values | null)?.[field], (after as Values)[field]),
  )
}

const overlap = (left: Made, right: Made) => [...left.reach].some((id) => right.reach.has(id))

/**
 * Follows what the devices do and what the server answers, and says what must then be true. It
 * knows who had seen what from the network, and reads neither a row's base nor its version.
 */
export class Ledger {
  readonly faults: string[] = []
  readonly actions = new Map<string, Made>()
  /** Each record as the last accepted action left it. */
  readonly records = new Map<string, Change>()
  readonly overwrites: Overwrite[] = []
  /** A restored server takes offers in the place of actions, so its answers are not followed. */
  wasRestored = false
  private readonly accepted: Made[] = []
  private readonly authors = new Map<string, Map<string, Made>>()
  private readonly progress = new Map<Phone, { served: number; seen: number; queue: Made[] }>()
  private readonly unsureOfRole = new Set<Phone>()

  made(
    phone: Phone,
    name: string,
    outcome: Applied<unknown>,
    deals: { id: string; propertyId: string }[],
  ) {
    const { seen, queue } = this.progressOf(phone)
    const reach = new Set<string>()
    for (const { id, type, transactionId, before, after } of outcome.changes) {
      const { personId, contractorId, propertyId } = (after ?? before) as Values
      const property = deals.find((deal) => deal.id === transactionId)?.propertyId
      const isCalendar = type === 'workspace' || type === 'holidayOverride'
      for (const one of [id, transactionId, personId, contractorId, propertyId, property])
        if (one) reach.add(one as string)
      if (isCalendar) reach.add(CALENDAR)
    }
    const made = { ...outcome, name, phone, reach, seen, behind: [...queue] }
    this.actions.set(made.actionId, made)
    queue.push(made)
  }

  served(phone: Phone) {
    this.progressOf(phone).served = this.accepted.length
  }

  caughtUp(phone: Phone) {
    const progress = this.progressOf(phone)
    Object.assign(progress, { seen: progress.served, queue: [] })
  }

  roleChanged(phone: Phone) {
    this.unsureOfRole.add(phone)
  }

  restored() {
    this.wasRestored = true
  }

  /** Returns whether the answer is news. */
  answered(answer: ActionAnswer) {
    const made = this.actions.get(answer.id)
    if (this.wasRestored || !made) return true
    if (made.answer) {
      if (made.answer.status !== answer.status) this.fault(made, 'got two different answers')
      return false
    }
    made.answer = answer
    if (answer.status === 200) this.accept(made)
    else if (!this.mayBeRefused(made)) this.fault(made, `met no conflict: ${answer.message}`)
    return true
  }

  fault({ name, actionId }: Made, text: string) {
    this.faults.push(`${name} ${actionId} ${text}`)
  }

  private unseenBy(made: Made) {
    return this.accepted.slice(made.seen).filter(({ phone }) => phone !== made.phone)
  }

  private mayBeRefused(made: Made) {
    const refusedBefore = made.behind.filter(({ answer }) => answer?.status !== 200)
    const rivals = [...this.unseenBy(made), ...refusedBefore].filter((one) => overlap(one, made))
    if (made.answer!.status === 403) return this.unsureOfRole.has(made.phone) || rivals.length > 0

    const isLinked = ({ after }: Change) =>
      Object.entries(after!).flatMap(([field, id]) => (/Id$/.test(field) && id) || [])
    const onlyAdds = /^add(Person|Property|Deadline|Finding|ChecklistItem)$/.test(made.name)
    // Something new needs only that what it names is still there.
    if (onlyAdds) {
      const own = new Set(made.changes.map(({ id }) => id))
      return made.changes
        .flatMap(isLinked)
        .some((id) => !own.has(id) && !this.records.get(id)?.after)
    }
    return rivals.length > 0
  }

  private accept(made: Made) {
    const unseen = new Set(this.unseenBy(made))
    for (const change of made.changes) {
      const { id, after } = change
      const builtOn = made.behind.findLast(({ changes }) => changes.some((one) => one.id === id))
      if (builtOn && builtOn.answer?.status !== 200) this.fault(made, 'was built on a refusal')

      const authors = this.authors.get(id) ?? new Map<string, Made>()
      const held = this.records.get(id)?.after as Values | null | undefined
      for (const [field, victim] of authors) {
        if (isDeepStrictEqual(held?.[field], (after as Values | null)?.[field])) continue
        if (unseen.has(victim) && !this.wasAgreedTo(made, change, field, held))
          this.overwrites.push({ victim, recordId: id, field })
        authors.delete(field)
      }
      for (const field of editedFields(change)) if (!authors.has(field)) authors.set(field, made)
      this.authors.set(id, authors)
      this.records.set(id, change)
    }
    this.accepted.push(made)
  }

  /** The device had itself arrived at the teammate's value, and moved on from it knowingly. */
  private wasAgreedTo(made: Made, { id }: Change, field: string, held?: Values | null) {
    return made.behind.some(({ changes }) =>
      changes.some(
        (one) => one.id === id && isDeepStrictEqual((one.after as Values)?.[field], held?.[field]),
      ),
    )
  }

  private progressOf(phone: Phone) {
    if (!this.progress.has(phone)) this.progress.set(phone, { served: 0, seen: 0, queue: [] })
    return this.progress.get(phone)!
  }
}
