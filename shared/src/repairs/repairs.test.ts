import { describe, expect, it } from 'vitest'
import { addAttachment, attachmentsOf, outgoingAttachment, removeAttachment } from '../attachments'
import { setChecklistState } from '../checklists'
import { addDeadline } from '../deadlines'
import { approveBid, creditFinding, setOutcome } from '../inspection'
import { saveTerms } from '../terms'
import { InspectedDeal } from '../testing/inspectedDeal'
import {
  addRepair,
  deleteRepair,
  editRepair,
  repairConcerns,
  repairTotalsOf,
  repairWarning,
  setRepairStatus,
  type RepairDetails,
} from '.'

function withApprovedBid() {
  const job = new InspectedDeal()
  const findingId = job.finding('Leak')
  job.run(approveBid, { bidId: job.bid(job.request([findingId]), 1850, 3) })
  const repair = () => job.deal.repairs[0]!
  const repairId = repair().id
  const attach = (digit: string, name: string | null = null, byteSize = 10) =>
    job.run(addAttachment, {
      owner: { repairId },
      name,
      fileKey: `${digit.repeat(64)}.jpg`,
      byteSize,
    })
  const edit = (details: Partial<RepairDetails>) =>
    job.run(editRepair, { ...repair(), repairId, ...details })
  const complete = () => job.run(setRepairStatus, { repairId, status: 'complete' })
  return { job, findingId, repair, repairId, attach, edit, complete }
}

describe('a repair', () => {
  it('is complete only with evidence, and keeps the last of it', () => {
    const { job, repair, attach, complete } = withApprovedBid()
    expect(complete).toThrow('Attach a photo or file')
    const [first, second] = [attach('a'), attach('b')]
    complete()
    expect(repair()).toMatchObject({ status: 'complete', completedAt: job.workspace.now })
    job.run(removeAttachment, { attachmentId: first.id })
    expect(() => job.run(removeAttachment, { attachmentId: second.id })).toThrow(
      'keeps at least one',
    )
  })

  it('loses its completion time and its walkthrough tick when reopened', () => {
    const { job, repair, repairId, attach, complete } = withApprovedBid()
    const verification = () => job.deal.checklistItems.find((item) => item.repairId === repairId)!
    attach('a')
    complete()
    job.run(setChecklistState, { itemId: verification().id, state: 'done' })
    job.run(setRepairStatus, { repairId, status: 'in_progress' })
    expect(repair().completedAt).toBeNull()
    expect(verification()).toMatchObject({ state: 'open', doneBy: null, doneAt: null })
  })

  it('is Scheduled exactly while it has a date, until the work begins', () => {
    const { job, repair, repairId, edit } = withApprovedBid()
    expect(() => job.run(setRepairStatus, { repairId, status: 'scheduled' })).toThrow('date first')
    edit({ scheduledDate: '2025-04-01' })
    expect(repair().status).toBe('scheduled')
    edit({ scheduledDate: null })
    expect(repair().status).toBe('pending')
    job.run(setRepairStatus, { repairId, status: 'in_progress' })
    edit({ scheduledDate: '2025-04-02' })
    expect(repair().status).toBe('in_progress')
  })

  it.each([
    ['2025-04-07', '2025-03-03', undefined],
    ['2025-04-07', '2025-04-10', 'The work was due to end Apr 9.'],
    ['2025-04-08', '2025-03-03', 'The work would end Apr 10, after the walkthrough on Apr 9.'],
    ['2025-04-09', '2025-03-03', 'The work would end Apr 11, after closing on Apr 10.'],
  ])('of three days from %s, seen on %s, warns: %s', (scheduledDate, today, text) => {
    const { job, repair, edit } = withApprovedBid()
    job.run(saveTerms, { terms: { closingDate: '2025-04-10' } })
    job.run(addDeadline, {
      title: 'Final walk-through',
      due: '2025-04-09',
      cutoffTime: null,
      reminderMinutes: null,
    })
    edit({ scheduledDate })
    expect(repairWarning(job.deal, repair(), today)?.text).toBe(text)
  })

  it('is made from findings that have no repair or credit, and only then can be deleted', () => {
    const { job, findingId, repairId } = withApprovedBid()
    const [gutter, rail, credited] = ['Gutter', 'Rail', 'Roof'].map((title) => job.finding(title))
    job.run(creditFinding, { findingId: credited!, creditCents: 500 })
    expect(() => job.run(addRepair, { findingIds: [findingId] })).toThrow('already has a repair')
    expect(() => job.run(addRepair, { findingIds: [credited!] })).toThrow('settled by a credit')
    const made = job.run(addRepair, { findingIds: [gutter!, rail!] })
    expect(made).toMatchObject({ title: 'Gutter and 1 more', bidId: null, status: 'pending' })
    expect(repairConcerns(job.deal, { date: '2025-03-03', time: '12:00' })).toMatchObject([
      { text: '2 repairs: no date yet', recordId: undefined },
    ])
    expect(() => job.run(deleteRepair, { repairId })).toThrow('Withdraw the approval')
    job.run(deleteRepair, { repairId: made.id })
    expect(job.deal.repairs.map(({ id }) => id)).toEqual([repairId])
  })
})

it('totals cost by payer, credits and unresolved findings', () => {
  const { job, attach, edit, complete } = withApprovedBid()
  job.run(approveBid, { bidId: job.bid(job.request([job.finding('Panel')]), 400, 1) })
  job.run(creditFinding, { findingId: job.finding('Roof'), creditCents: 250_00 })
  job.run(setOutcome, { findingIds: [job.finding('Paint')], outcome: 'as_is' })
  job.finding('Fence')
  edit({ payer: 'buyer' })
  attach('a')
  complete()
  expect(repairTotalsOf(job.deal)).toEqual({
    costCents: { buyer: 1850_00, seller: 400_00 },
    creditCents: 250_00,
    unresolvedFindings: 2,
  })
})

it('numbers photos, and refuses a repeat, an empty file and one over 50 MB', () => {
  const { job, repairId, attach } = withApprovedBid()
  const first = attach('a')
  attach('b', 'Invoice.JPG', 50 * 1024 * 1024)
  attach('c')
  expect(
    attachmentsOf(job.deal, { repairId }).map((file) => outgoingAttachment(file).name),
  ).toEqual(['Photo 1.jpg', 'Invoice.JPG', 'Photo 2.jpg'])
  expect(() => attach('a')).toThrow(`already attached, as "${first.name}"`)
  expect(() => attach('d', 'Blank', 0)).toThrow('is empty')
  expect(() => attach('d', 'Video', 50 * 1024 * 1024 + 1)).toThrow('at most 50 MB')
})
