import * as shared from '@deal-workspace/shared'
import type { Action, Teammate } from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { Dice } from '../../../shared/src/testing/dice'
import { moves as usualMoves } from '../../../shared/src/testing/randomMoves'
import type { Device } from '../sync/device'
import type { Random } from './random'

const MOST_DEALS = 4

const moves = {
  ...usualMoves,
  addProperty: (dice: Dice) => ({ ...plainProperty, address: dice.text() }),
  deleteProperty: ({ deal: { property } }: Dice) => ({
    propertyId: property.id,
    typedAddress: property.address,
  }),
  assignDeal: (dice: Dice, teammates: Teammate[]) => ({
    teammates,
    userId: dice.one([null, ...teammates.map(({ id }) => id)]),
  }),
}
export type MoveName = keyof typeof moves

/** Moves that meet in the same records. */
const topics = [
  /Person|Participant|Property|AnotherDeal|assignDeal/,
  /Terms|Offer|Stage|cancelDeal|Suggestion|Fields|FromPage|Credits|creditFinding/,
  /Terms|Deadline|Holiday|Region|Counting|Milestones/,
  /Document|Signer/,
  /Bid|Approval|Finding|Repair|Attachment/,
  /Checklist|Attachment|Repair|editProperty|saveTerms/,
]

/** Gives a new deal something of each kind to disagree about. */
export const opening: MoveName[] = (
  [
    ['addPerson', 3],
    ['saveTerms', 1],
    ['logOffer', 2],
    ['addDocument', 1],
    ['addSigner', 2],
    ['addFinding', 3],
    ['requestBids', 1],
    ['recordBid', 3],
  ] as const
).flatMap(([name, times]) => Array(times).fill(name))

/** Most of a run's moves come from one topic, so that conflicts are common. */
export function deckFor(random: Random): MoveName[] {
  const names = shared.keysOf(moves)
  const topic = random.one(topics)
  return [
    ...names,
    ...Array<MoveName>(3).fill('assignDeal'),
    ...names
      .filter((name) => topic.test(name) && name !== 'deleteProperty')
      .flatMap((name) => Array<MoveName>(12).fill(name)),
  ]
}

/** Tries a move on one of the device's deals, mostly its first. The app may well refuse it. */
export async function play(device: Device, name: MoveName, random: Random) {
  const idsOf = (table: string) =>
    device.all(`SELECT id FROM "${table}" ORDER BY rowid`).map(({ id }) => id as string)
  const transactionIds = idsOf('transaction')
  if (transactionIds.length === 0) return device.store.write(shared.addProperty, plainProperty)
  if (transactionIds.length >= MOST_DEALS && /addProperty|addAnotherDeal/.test(name)) return

  const transactionId = random.chance(70) ? transactionIds[0]! : random.one(transactionIds)
  const records = await device.store.read({
    transactionIds: [transactionId],
    personIds: idsOf('person'),
  })
  const everything =
    name === 'attachEarlierDocument' ? await device.store.read({ transactionIds }) : records
  const rolls = Array.from({ length: 12 }, () => random.below(10_000))
  const teammates = device.all('SELECT * FROM member ORDER BY email') as unknown as Teammate[]
  const input = moves[name](new Dice(shared.dealFrom(records)!, everything, rolls), teammates)
  const isOutsideDeals = /addPerson|editPerson|addProperty/.test(name)
  return device.store.write(
    shared[name] as Action<object, unknown>,
    isOutsideDeals ? input : { ...input, transactionId },
  )
}
