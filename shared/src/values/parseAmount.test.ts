import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatMoney, MAX_AMOUNT_CENTS } from './money'
import { parseAmount } from './parseAmount'

const seeded = { seed: 412, numRuns: 1000 }
const anyCents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS })

test.each([
  ['412000', 412_000_00],
  ['$412,000', 412_000_00],
  ['412,000.50', 412_000_50],
  ['412k', 412_000_00],
  ['1.2M', 1_200_000_00],
  ['1.125 million', 1_125_000_00],
  ['  $ 412, 000 . 5 ', 412_000_50],
  ['412\u202f000', 412_000_00],
  ['\u202aUS$412,000.00\u202c,', 412_000_00],
  ['４１２k.', 412_000_00],
  ['£0', 0],
])('%j is %i cents', (typed, value) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value })
})

test.each([
  ['412.000', 'could mark thousands or cents'],
  ['412,50', 'not in groups of three'],
  ['1,2M', 'not in groups of three'],
  ['412.000,50', 'commas for thousands'],
  ['1.200.000', 'commas for thousands'],
  ['412,000.125', 'more than two digits of cents'],
  ['-5', 'negative'],
  ['($5,000)', 'negative'],
  ['3%', 'not a percentage'],
  ['400-412k', 'not a range'],
  ['€412000', 'currency'],
  ['412O00', 'in digits'],
  ['1e6', 'in digits'],
  ['9'.repeat(5000), 'too long'],
])('%j is refused: %s', (typed, cause) => {
  expect(parseAmount(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) })
})

test('every way of dressing an amount reads as that amount', () => {
  const space = fc.constantFrom('', ' ', '  ', '\u00a0', '\t')
  const symbol = fc.constantFrom('', '$', '£', 'USD ', 'C$')
  const separator = fc.constantFrom('', ',', ' ', ', ', '\u202f')
  fc.assert(
    fc.property(anyCents, symbol, separator, space, space, (value, sign, between, inner, outer) => {
      const whole = String(Math.floor(value / 100)).replace(/\B(?=(\d{3})+$)/g, between)
      const cents = String(value % 100).padStart(2, '0')
      const typed = `${outer}${sign}${inner}${whole}.${cents}${outer}`
      expect(parseAmount(typed)).toEqual({ ok: true, value })
    }),
    seeded,
  )
})

test('what the app shows, and the same in k or M, reads back to the cent', () => {
  fc.assert(
    fc.property(anyCents, (value) => {
      const forms = [
        formatMoney(value, 'US'),
        `${(value / 1e5).toFixed(5)}k`,
        `${(value / 1e8).toFixed(8)}M`,
      ]
      for (const typed of forms) expect(parseAmount(typed)).toEqual({ ok: true, value })
    }),
    seeded,
  )
})

test('points between thousands are never taken for cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 100_000_000 }), (whole) => {
      expect(parseAmount(whole.toLocaleString('de-DE')).ok).toBe(false)
    }),
    seeded,
  )
})

test('stray keys are refused, or read with no digit lost or added', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0012359,. $km-'), maxLength: 10 })
  const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '')
  fc.assert(
    fc.property(keys, (typed) => {
      const parsed = parseAmount(typed)
      if (parsed.ok) expect(significant(String(parsed.value))).toBe(significant(typed))
      else expect(parsed.message).toMatch(/\.$/)
    }),
    { ...seeded, numRuns: 5000 },
  )
})
