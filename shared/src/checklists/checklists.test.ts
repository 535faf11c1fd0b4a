import { expect, it } from 'vitest'
import { addAttachment } from '../attachments'
import type { PropertyInput } from '../deals'
import type { Checklist, FinancingType } from '../records'
import { addRepair, deleteRepair, editRepair } from '../repairs'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import { InspectedDeal } from '../testing/inspectedDeal'
import {
  addChecklistItem,
  checklistOf,
  checklistProgress,
  editChecklistItem,
  moveChecklistItem,
  removeChecklistItem,
  setChecklistState,
} from '.'

function dealWith(property: Partial<PropertyInput> = {}) {
  const workspace = new MemoryWorkspace()
  const job = new InspectedDeal(workspace, workspace.addDeal(property))
  return {
    job,
    keys: (kind: Checklist) =>
      checklistOf(job.deal, kind).map(({ source, text }) => source?.split('.')[1] ?? text),
    item: (source: string) => job.deal.checklistItems.find((item) => item.source === source)!,
    finance: (financingType: FinancingType) => job.run(saveTerms, { terms: { financingType } }),
  }
}

const house = 'damage belongings fixtures utilities plumbing climate electrics appliances locks'

it.each([
  [
    'single',
    'buyer',
    'fha',
    house,
    'contract deposit disclosures contingencies title appraisal insurance cleared closingDisclosure settlement wire keys recorded',
  ],
  [
    'condo',
    'seller',
    'cash',
    `${house} parking`,
    'contract deposit disclosures association contingencies title funds payoff deed settlement wire keys recorded',
  ],
  [
    'land',
    'buyer',
    'cash',
    'condition boundaries access',
    'contract deposit disclosures contingencies title funds insurance settlement wire gateKeys recorded',
  ],
] as const)('fits the lists to a %s for a %s paying %s', (type, side, financing, walk, closing) => {
  const { keys, finance } = dealWith({ type, side })
  finance(financing)
  expect(keys('walkthrough').join(' ')).toBe(walk)
  expect(keys('closing').join(' ')).toBe(closing)
})

it('lets untouched items follow the facts, while touched ones stay and deleted ones stay away', () => {
  const { job, keys, item, finance } = dealWith()
  finance('va')
  const cleared = item('closing.cleared')
  job.run(setChecklistState, { itemId: item('closing.appraisal').id, state: 'done' })
  job.run(addAttachment, {
    owner: { checklistItemId: item('closing.closingDisclosure').id },
    name: null,
    fileKey: `${'a'.repeat(64)}.jpg`,
    byteSize: 1,
  })
  job.run(editChecklistItem, { itemId: cleared.id, text: cleared.text })

  finance('cash')
  expect(keys('closing')).toEqual(
    expect.arrayContaining(['appraisal', 'closingDisclosure', 'funds']),
  )
  expect(keys('closing')).not.toContain('cleared')
  job.run(removeChecklistItem, { itemId: item('closing.funds').id })

  finance('va')
  expect(item('closing.cleared')).toMatchObject({ id: cleared.id, version: 3 })
  finance('cash')
  expect(keys('closing')).not.toContain('funds')
})

it('gives each repair a Verify item, which follows its title and leaves with it', () => {
  const { job, keys } = dealWith({ type: 'land' })
  const repair = job.run(addRepair, { findingIds: [job.finding('Gate sags')] })
  expect(keys('walkthrough').at(-1)).toBe('Verify: Gate sags')
  job.run(editRepair, { ...repair, repairId: repair.id, title: 'x'.repeat(200) })
  expect(keys('walkthrough').at(-1)).toBe(`Verify: ${'x'.repeat(192)}`)
  job.run(deleteRepair, { repairId: repair.id })
  expect(keys('walkthrough')).toEqual(['condition', 'boundaries', 'access'])
})

it('keeps who ticked and when, and leaves what is not applicable out of the progress', () => {
  const { job, item } = dealWith({ type: 'land' })
  job.run(setChecklistState, { itemId: item('walkthrough.access').id, state: 'done' })
  job.run(setChecklistState, { itemId: item('walkthrough.condition').id, state: 'not_applicable' })
  expect(item('walkthrough.access')).toMatchObject({
    doneBy: 'Alex Agent',
    doneAt: job.workspace.now,
  })
  expect(checklistProgress(job.deal, 'walkthrough')).toEqual({ done: 1, total: 2 })
})

it('moves an item one place at a time, however often two neighbours trade places', () => {
  const { job, keys, item } = dealWith({ type: 'land' })
  const well = job.run(addChecklistItem, { kind: 'walkthrough', text: 'Well' }).id
  expect(() => job.run(moveChecklistItem, { itemId: well, direction: 'down' })).toThrow(
    'already last',
  )
  for (let round = 0; round < 80; round++) {
    job.run(moveChecklistItem, { itemId: well, direction: 'up' })
    expect(keys('walkthrough')).toEqual(['condition', 'boundaries', 'Well', 'access'])
    job.run(moveChecklistItem, { itemId: item('walkthrough.access').id, direction: 'up' })
    expect(keys('walkthrough')).toEqual(['condition', 'boundaries', 'access', 'Well'])
  }
})
