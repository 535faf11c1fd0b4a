import fc from 'fast-check'
import { expect, it } from 'vitest'
import * as shared from '..'
import type { Action, RecordSet } from '..'
import { MemoryWorkspace, plainProperty } from '../testing'
import { Dice, type ActionName } from '../testing/dice'
import { moves } from '../testing/randomMoves'

const names = shared.keysOf(moves)
/** Drawn more often, so that a deal fills faster than it empties and the chain gets long. */
const builders = [
  'addPerson',
  'addDocument',
  'addSigner',
  'addFinding',
  'requestBids',
  'recordBid',
  'approveBid',
  'addAttachment',
  'setRepairStatus',
] as const
const deck = [...names, ...builders, ...builders, ...builders]

const byId = (records: RecordSet) =>
  new Map(Object.values(records).flatMap((list) => list.map((one) => [one.id, one] as const)))

/** Judged from the stored records alone: any field named `…Id` or `…Ids` is taken for a link. */
function faultsIn(records: RecordSet) {
  const all = byId(records)
  const approved = records.bid.filter(({ status }) => status === 'approved')
  const dangling = [...all.values()].flatMap((record) =>
    Object.entries(record)
      .filter(([field]) => /Ids?$/.test(field))
      .filter(([, value]) => [value].flat().some((id) => id !== null && !all.has(id)))
      .map(([field]) => `${field} dangles`),
  )
  return [
    ...dangling,
    new Set(approved.map((bid) => bid.bidRequestId)).size < approved.length &&
      'two approved bids on a request',
    approved
      .map(({ id }) => id)
      .sort()
      .join() !==
      records.repair
        .flatMap(({ bidId }) => bidId ?? [])
        .sort()
        .join() && 'approved bids and their repairs differ',
    records.repair.some(
      ({ id, status }) =>
        status === 'complete' && !records.attachment.some(({ repairId }) => repairId === id),
    ) && 'a complete repair without evidence',
  ].filter(Boolean)
}

function changedIds(before: RecordSet, after: RecordSet) {
  const [old, current] = [byId(before), byId(after)]
  return [...new Set([...old.keys(), ...current.keys()])].filter(
    (id) => !shared.isSameValue(old.get(id), current.get(id)),
  )
}

it('keeps a deal whole and its trail complete under any run of actions', () => {
  const succeeded = new Set<ActionName>()
  const reached = new Set<string>()
  const step = fc.record({
    name: fc.constantFrom(...deck),
    rolls: fc.array(fc.nat(9999), { minLength: 12, maxLength: 12 }),
  })

  const property = fc.property(
    fc.noBias(fc.array(step, { maxLength: 500, size: 'max' })),
    (steps) => {
      const workspace = new MemoryWorkspace()
      function attempt(name: ActionName, input: object) {
        const before = workspace.snapshot.records
        const entryCount = workspace.entries.length
        workspace.attempt(shared[name] as Action<object, unknown>, input)
        const after = workspace.snapshot.records
        const changed = changedIds(before, after)
        const logged = new Set(workspace.entries.slice(entryCount).map(({ targetId }) => targetId))
        const unlogged = changed
          .filter((id) => !logged.has(id))
          .map(() => 'a change without an entry')
        expect([...faultsIn(after), ...unlogged], `after ${name}`).toEqual([])
        if (changed.length > 0) succeeded.add(name)
        if (after.repair.some(({ status }) => status === 'complete'))
          reached.add('a complete repair')
        if (after.bid.some(({ status }) => status === 'rejected')) reached.add('a rejected bid')
      }

      attempt('addProperty', plainProperty)
      for (const { name, rolls } of steps) {
        const { records } = workspace.snapshot
        // One step in ten goes to the property's latest deal, and the rest to its first.
        const { id: transactionId } = records.transaction.at(rolls.at(-1)! % 10 === 0 ? -1 : 0)!
        const input = moves[name](new Dice(workspace.deal(transactionId), records, rolls))
        attempt(name, { ...input, transactionId })
      }
      const { id: propertyId, address } = workspace.snapshot.records.property[0]!
      attempt('deleteProperty', { propertyId, typedAddress: address })
    },
  )
  // Shrinking a run of hundreds of dependent steps takes minutes. The failure names its action.
  fc.assert(property, { seed: 5, numRuns: 14, endOnFailure: true })

  const everyKind = [...names, 'addProperty', 'deleteProperty'] as const
  expect(everyKind.filter((name) => !succeeded.has(name))).toEqual([])
  expect([...reached].sort()).toEqual(['a complete repair', 'a rejected bid'])
})
