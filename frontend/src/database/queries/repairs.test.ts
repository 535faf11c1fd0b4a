import {
  addFinding,
  addProperty,
  addRepair,
  advanceStage,
  cancelDeal,
  editRepair,
  saveTerms,
} from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { expect, test } from 'vitest'
import { openTestStore } from '../../../tests/sqlite/testStore'
import { listScheduledRepairs } from './repairs'

test('dated repairs are listed soonest first, for as long as their dates matter', async () => {
  const open = await openTestStore()
  const transactionId = await open.run(addProperty, plainProperty)
  const terms = { priceCents: 1, acceptanceDate: '2025-03-03', closingDate: '2025-04-10' }
  await open.run(saveTerms, { transactionId, terms })
  const dates = { After: '2025-04-11', Before: '2025-04-10', Undated: null }
  for (const [title, scheduledDate] of Object.entries(dates)) {
    const blank = { location: null, notes: null, documentId: null, page: null }
    const findingId = await open.run(addFinding, {
      transactionId,
      title,
      severity: 'minor',
      ...blank,
    })
    const repair = await open.run(addRepair, { transactionId, findingIds: [findingId] })
    await open.run(editRepair, { ...repair, repairId: repair.id, scheduledDate })
  }
  const listed = async () => (await listScheduledRepairs(open.db)).map(({ title }) => title)

  expect(await listed()).toEqual(['Before', 'After'])
  await open.run(advanceStage, { transactionId, stage: 'closed' })
  expect(await listed()).toEqual(['After'])
  await open.run(cancelDeal, { transactionId, cancelReason: 'Rescinded' })
  expect(await listed()).toEqual([])
})
