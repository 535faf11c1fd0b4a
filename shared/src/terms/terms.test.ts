import { expect, test } from 'vitest'
import { blankTerms, type AgreedTerms } from '../records'
import { MemoryWorkspace } from '../testing'
import { saveTerms } from './actions'
import { downPaymentPct } from './downPayment'
import { termsAsTyped, termsForm } from './form'
import { termsSummary } from './summary'

test.each([
  [400_000_00, 320_000_00, 20],
  [412_000_00, 397_580_00, 3.5],
  [300_000_00, 200_000_00, 33.3],
  [400_000_00, 0, 100],
  [0, 0, null],
  [null, 320_000_00, null],
])('a price of %s and a loan of %s are %s%% down', (price, loan, percent) => {
  expect(downPaymentPct(price, loan)).toBe(percent)
})

test.each<[Partial<AgreedTerms>, string]>([
  [{}, ''],
  [
    {
      priceCents: 412_000_00,
      loanAmountCents: 391_400_00,
      financingType: 'fha',
      inspectionDays: 10,
    },
    'Buyer offers $412,000 with 5% down and an FHA loan of $391,400. Inspection contingency ends 10 days after acceptance.',
  ],
  [
    { priceCents: 95_000_00, loanAmountCents: 0, financingType: 'cash', closingDate: '2025-04-01' },
    'Buyer offers $95,000 in cash. Closing is on Apr 1, 2025.',
  ],
  [{ earnestMoneyCents: 5_000_50, concessionsCents: 0 }, 'Earnest money is $5,000.50.'],
])('the summary leaves out what is blank: %j', (terms, summary) => {
  expect(termsSummary({ ...blankTerms, ...terms }, 'US')).toBe(summary)
})

test.each([
  ['priceCents', '100,000,000.01', 'at most 100,000,000'],
  ['downPaymentPct', '101', 'from 0 to 100'],
  ['inspectionDays', '366', '0 to 365'],
  ['saleDays', '7.5', 'whole number'],
])('%s of %s is refused beside its field', (field, typed, cause) => {
  const { error } = termsForm('US').safeParse({ ...termsAsTyped(blankTerms), [field]: typed })
  expect(error?.issues).toMatchObject([{ path: [field], message: expect.stringContaining(cause) }])
})

test('terms that contradict each other are refused, and cash has no loan', () => {
  const workspace = new MemoryWorkspace()
  const transactionId = workspace.addDeal()
  const save = (terms: Partial<AgreedTerms>) =>
    workspace.attempt(saveTerms, { transactionId, terms })
  const loan = () => workspace.deal(transactionId).terms.loanAmountCents
  save({ priceCents: 400_000_00, loanAmountCents: 400_000_00, acceptanceDate: '2025-03-03' })

  expect(save({ loanAmountCents: 400_000_01 })).toMatchObject({
    refusal: { field: 'loanAmountCents' },
  })
  expect(save({ closingDate: '2025-03-02' })).toMatchObject({ refusal: { field: 'closingDate' } })
  expect(save({ closingDate: '2025-03-03' }).ok).toBe(true)
  save({ financingType: 'cash' })
  expect(loan()).toBe(0)
  save({ financingType: 'va' })
  expect(loan()).toBeNull()
})
