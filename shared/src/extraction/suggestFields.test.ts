import fc from 'fast-check'
import { expect, it } from 'vitest'
import { suggestFields } from './suggestFields'

it('gives the page, counted from 1, and the line that it read', () => {
  expect(suggestFields(['Cover', 'Parties\nPurchase price: $412,000\nSigned'])).toEqual([
    {
      target: 'terms.price',
      label: 'Price',
      value: '412000',
      page: 2,
      confidence: 0.9,
      excerpt: 'Purchase price: $412,000',
    },
  ])
})

it('proposes a repeated value once, from its clearest mention', () => {
  const pages = ['The sale price is $412,000.', 'Sale price: $412,000', 'Sale price: $412,000']
  expect(suggestFields(pages)).toMatchObject([{ value: '412000', page: 2 }])
})

it('proposes nothing for a term on which the document disagrees with itself', () => {
  const pages = ['Purchase price: $412,000\nEarnest money: $5,000', 'The sale price is $420,000.']
  expect(suggestFields(pages)).toMatchObject([{ target: 'terms.earnestMoney' }])
})

it('prefers an amendment to the value that it replaces', () => {
  const pages = ['Closing date: March 13, 2025', 'The Closing Date is changed to March 27, 2025.']
  expect(suggestFields(pages)).toMatchObject([{ value: '2025-03-27', page: 2 }])
})

it('drops a deposit that is not below the price', () => {
  const pages = ['Purchase price: $412,000\nEarnest money: $412,000']
  expect(suggestFields(pages)).toMatchObject([{ target: 'terms.price' }])
})

it('warns of business days, which the number alone would hide', () => {
  const [period] = suggestFields(['Inspection period: 10 business days'])
  expect(period).toMatchObject({ label: 'Inspection contingency (business days)', value: '10' })
  expect(period.confidence).toBeLessThan(0.5)
})

it('yields only well-formed suggestions from any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(' ', '\n', '\t', '_', '(', ')', '.', ',', '☒', '☐', 'x', '$', ' days', 'FHA'),
    fc.constantFrom('\nSale price: $', '\nClosing date: 2/', '/2025', '\nInspection period: '),
    fc.nat(40).map(String),
    fc.nat().map(String),
  )
  const page = fc.array(fragment, { size: 'medium' }).map((parts) => parts.join(''))
  let suggested = 0
  fc.assert(
    fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
      for (const field of suggestFields(pages)) {
        suggested += 1
        expect(field.value).toMatch(/^(\d+(\.\d\d)?|20\d\d-\d\d-\d\d|[a-z]+)$/)
        expect(pages[field.page - 1]).toBeDefined()
        expect(field.excerpt.length).toBeLessThan(500)
      }
    }),
    { seed: 4, numRuns: 1000 },
  )
  expect(suggested).toBeGreaterThan(0)
})

// A pattern that backtracks without bound would not finish these.
it.each([' ', '_', '. ', '1', '1,', '$', '(', 'one ', '☐ ', 'x ', 'price of the ', '\n'])(
  'gets through a long run of %j',
  (run) => {
    const pages = [run.repeat(200_000 / run.length), 'Purchase price: $412,000']
    expect(suggestFields(pages)).toMatchObject([{ value: '412000' }])
  },
)
