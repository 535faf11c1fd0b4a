import { describe, expect, it } from 'vitest'
import { addDocument, deleteDocument } from '../documents'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import {
  acceptSuggestion,
  addDeadlineFromPage,
  enterTermFromPage,
  proposeFields,
  rejectSuggestion,
} from './actions'
import { reviewLines } from './review'

const found = (target, value, confidence = 0.9) => ({
  target,
  value,
  confidence,
  label: target,
  page: 2,
  excerpt: `The line with ${value}`,
})

function reviewing(...fields) {
  const workspace = new MemoryWorkspace()
  const transactionId = workspace.addDeal()
  const attempt = (action, input) => workspace.attempt(action, { transactionId, ...input })
  const documentId = workspace.run(addDocument, {
    transactionId,
    title: 'Contract',
    category: 'contract',
    fileKey: `${'a'.repeat(64)}.pdf`,
    byteSize: 1,
    pageCount: 3,
  }).document.id
  workspace.run(proposeFields, { transactionId, documentId, fields })
  const deal = () => workspace.deal(transactionId)
  const lines = () => reviewLines(deal(), documentId)
  const suggestionId = lines()[0]?.suggestion.id
  return { workspace, attempt, documentId, deal, lines, suggestionId }
}

const entryOn = (outcome, type) => outcome.entries.find((entry) => entry.targetType === type)

describe('suggestions', () => {
  it('change Terms only once accepted, and the entry names the document and page', () => {
    const { attempt, deal, lines, suggestionId } = reviewing(found('terms.price', '412000'))
    const blank = deal().terms
    expect(blank.priceCents).toBeNull()
    attempt(rejectSuggestion, { suggestionId })
    expect(lines()[0].suggestion.state).toBe('rejected')
    expect(deal().terms).toEqual(blank)

    const accepted = attempt(acceptSuggestion, { suggestionId })
    expect(entryOn(accepted, 'terms').detail).toBe(
      'Price: blank → $412,000\nFrom "Contract", page 2',
    )
    expect(lines()).toMatchObject([{ current: '$412,000', matchesCurrent: true }])
    expect(attempt(rejectSuggestion, { suggestionId }).ok).toBe(false)
  })

  it.each([
    ['terms.earnestMoney', '5000.50', { earnestMoneyCents: 500_050 }],
    ['terms.financingType', 'cash', { financingType: 'cash', loanAmountCents: 0 }],
    ['terms.concessions', '0', { concessionsCents: 0 }],
    ['terms.closingDate', '2025-04-03', { closingDate: '2025-04-03' }],
    ['terms.contingencies.sale', '30', { saleDays: 30 }],
  ])('write %s = %s as typing would', (target, value, terms) => {
    const { attempt, deal, suggestionId } = reviewing(found(target, value))
    attempt(acceptSuggestion, { suggestionId })
    expect(deal().terms).toMatchObject(terms)
  })

  it.each([
    ['terms.price', '100000001', /at most 100,000,000/],
    ['terms.loanAmount', '500000', /loan of 500,000 is more than the price of 400,000/],
    ['terms.closingDate', '2025-03-01', /before acceptance/],
    ['terms.contingencies.inspection', '400', /0 to 365/],
  ])('refuse %s = %s as typing would, and stay proposed', (target, value, message) => {
    const { attempt, lines, suggestionId } = reviewing(found(target, value))
    attempt(saveTerms, { terms: { priceCents: 400_000_00, acceptanceDate: '2025-03-03' } })
    expect(attempt(acceptSuggestion, { suggestionId }).refusal.message).toMatch(message)
    expect(lines()[0].suggestion.state).toBe('proposed')
  })

  it('take a correction, but not a blank one', () => {
    const { attempt, deal, lines, suggestionId } = reviewing(found('terms.price', '412000'))
    expect(attempt(acceptSuggestion, { suggestionId, typed: ' ' }).ok).toBe(false)
    attempt(acceptSuggestion, { suggestionId, typed: '$415,000' })
    expect(deal().terms.priceCents).toBe(415_000_00)
    expect(lines()).toMatchObject([{ proposed: '$415,000', matchesCurrent: true }])
  })

  it('warn below 0.5 only', () => {
    const { lines } = reviewing(found('terms.price', '1', 0.5), found('terms.price', '2', 0.499))
    expect(lines()).toMatchObject([
      { percent: 50, isDoubtful: false },
      { percent: 49, isDoubtful: true },
    ])
  })

  it('keep their decisions when the document is read again, and go with the document', () => {
    const price = found('terms.price', '412000')
    const { attempt, deal, documentId, lines, suggestionId } = reviewing(
      price,
      found('terms.loanAmount', '1'),
    )
    attempt(rejectSuggestion, { suggestionId })
    attempt(proposeFields, { documentId, fields: [price, found('terms.loanAmount', '300000')] })
    expect(lines().map(({ suggestion }) => [suggestion.value, suggestion.state])).toEqual([
      ['412000', 'rejected'],
      ['300000', 'proposed'],
    ])
    attempt(acceptSuggestion, { suggestionId })
    attempt(deleteDocument, { documentId })
    expect(deal()).toMatchObject({ fieldSuggestions: [], terms: { priceCents: 412_000_00 } })
  })
})

describe('entering by hand', () => {
  it('cites the page for a term and for a deadline', () => {
    const { attempt, deal, documentId } = reviewing()
    const source = { documentId, page: 3 }
    const term = attempt(enterTermFromPage, { ...source, term: 'inspectionDays', typed: '10 days' })
    expect(deal().terms.inspectionDays).toBe(10)
    expect(entryOn(term, 'terms').detail).toContain('From "Contract", page 3')

    const survey = { title: 'Survey', dueDate: '2025-03-20' }
    const deadline = attempt(addDeadlineFromPage, { ...source, ...survey })
    expect(deal().deadlines).toContainEqual(expect.objectContaining(survey))
    expect(entryOn(deadline, 'deadline').detail).toContain('From "Contract", page 3')
  })
})
