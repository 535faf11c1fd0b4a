import { beforeEach, describe, expect, test } from 'vitest'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import { advanceStage, cancelDeal, undoStageChange } from './actions'

let workspace: MemoryWorkspace
let transactionId: string
const stage = () => workspace.deal(transactionId).transaction.stage
const signContract = () =>
  workspace.run(saveTerms, {
    transactionId,
    terms: { priceCents: 400_000_00, acceptanceDate: '2025-03-03' },
  })

beforeEach(() => {
  workspace = new MemoryWorkspace()
  transactionId = workspace.addDeal()
})

describe('moving forward', () => {
  test.each(['under_contract', 'closed'] as const)(
    '%s needs a price and an acceptance date',
    (target) => {
      expect(workspace.attempt(advanceStage, { transactionId, stage: target })).toMatchObject({
        refusal: {
          field: 'priceCents',
          message: expect.stringContaining('a price and an acceptance date'),
        },
      })
      workspace.run(saveTerms, { transactionId, terms: { priceCents: 400_000_00 } })
      expect(workspace.attempt(advanceStage, { transactionId, stage: target })).toMatchObject({
        refusal: { field: 'acceptanceDate' },
      })
      expect(stage()).toBe('offer')
    },
  )

  test('may skip stages, and never goes back or stands still', () => {
    signContract()
    workspace.run(advanceStage, { transactionId, stage: 'closing' })
    for (const target of ['repairs', 'closing', 'cancelled'] as const) {
      expect(() => workspace.run(advanceStage, { transactionId, stage: target })).toThrow(
        'only forward',
      )
    }
    expect(stage()).toBe('closing')
  })

  test('a deal under contract keeps its price', () => {
    signContract()
    workspace.run(advanceStage, { transactionId, stage: 'under_contract' })
    expect(() => workspace.run(saveTerms, { transactionId, terms: { priceCents: null } })).toThrow(
      'needs a price',
    )
  })
})

describe('undo', () => {
  test('retraces each move, a cancellation included', () => {
    signContract()
    workspace.run(advanceStage, { transactionId, stage: 'inspection' })
    workspace.run(cancelDeal, { transactionId, cancelReason: 'Low appraisal' })
    expect(workspace.entries.map(({ detail }) => detail)).toContain(
      'Stage: Inspection → Cancelled\nReason for cancelling: blank → Low appraisal',
    )

    workspace.run(undoStageChange, { transactionId })
    expect(workspace.deal(transactionId).transaction).toMatchObject({
      stage: 'inspection',
      cancelReason: null,
    })
    workspace.run(undoStageChange, { transactionId })
    expect(stage()).toBe('offer')
    expect(() => workspace.run(undoStageChange, { transactionId })).toThrow('no stage change')
  })
})
