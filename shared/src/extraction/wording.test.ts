import { describe, expect, it } from 'vitest'
import { suggestFields } from './suggestFields'

/** Each row is a page of text, and everything that it should yield. */
const termsIn = (text) =>
  Object.fromEntries(
    suggestFields([text]).map(({ target, value }) => [target.split('.').at(-1), value]),
  )

describe('amounts', () => {
  it.each([
    ['Purchase Price: $412,000', { price: '412000' }],
    ['PURCHASE PRICE (U.S. currency): ........ $ 412,000.00', { price: '412000' }],
    ['Purchase price: $___412,000.50____', { price: '412000.50' }],
    ['Purchase Price:\n$412,000\nClosing is at the title office.', { price: '412000' }],
    ['Offer price: $412,000', { price: '412000' }],
    ['Price: $412,000', { price: '412000' }],
    ['2. PRICE. The total purchase price for the Property shall be $412,000.', { price: '412000' }],
    [
      'The purchase\nprice is Four Hundred Twelve Thousand and 00/100 Dollars\n($412,000.00).',
      { price: '412000' },
    ],
    ['The purchase price is $412,000 (four hundred twelve thousand dollars).', { price: '412000' }],
    ['Buyer agrees to pay Seller the sum of $412,000 (the “Purchase Price”).', { price: '412000' }],
    [
      'Buyer offers to purchase the Property for $412,000, subject to these terms.',
      { price: '412000' },
    ],
    ['Buyer shall pay a purchase price of USD 1,250,000.', { price: '1250000' }],
    ['The Purchase Price is hereby reduced from $412,000 to $405,500.', { price: '405500' }],
    ['The parties agree to reduce the sales price to $405,500.', { price: '405500' }],
    ['Purchase price: 412000', { price: '412000' }],
    [
      '$ 412,000.00 Full Purchase Price\n$ 5,000.00 Earnest Money\n$ 77,400.00 Down payment',
      { price: '412000', earnestMoney: '5000' },
    ],
    ['Sale price: $412,000\nUtility Deposit Amount: $200', { price: '412000' }],
    ['Earnest money: $5,000', { earnestMoney: '5000' }],
    ['Earnest Money Deposit (EMD)\t$5,000.00', { earnestMoney: '5000' }],
    [
      'Within 3 days Buyer shall deposit $5,000 as earnest money and $250 as the option fee.',
      { earnestMoney: '5000' },
    ],
    [
      'Buyer will deliver earnest money in the amount of Five Thousand Dollars ($5,000).',
      { earnestMoney: '5000' },
    ],
    [
      'Buyer shall make an earnest money deposit of $5,000 and an additional deposit of $9,000.',
      { earnestMoney: '5000' },
    ],
    [
      'Buyer shall deposit the sum of $5,000 with Lone Star Title as earnest money.',
      { earnestMoney: '5000' },
    ],
    ['Loan amount: $329,600', { loanAmount: '329600' }],
    [
      'Buyer will obtain a conventional loan in the amount of $329,600.',
      { loanAmount: '329600', financingType: 'conventional' },
    ],
    ['Seller concessions: $6,000', { concessions: '6000' }],
    [
      'Seller shall credit Buyer $6,000 at closing toward Buyer’s closing costs.',
      { concessions: '6000' },
    ],
    [
      'Seller agrees to pay up to $6,000 of Buyer’s closing costs and prepaids.',
      { concessions: '6000' },
    ],
    [
      'Seller will pay Buyer’s closing costs in an amount not to exceed $6,000.',
      { concessions: '6000' },
    ],
  ])('%s', (text, terms) => expect(termsIn(text)).toEqual(terms))

  it.each([
    'List price: $425,000',
    'Down payment $80,000 Earnest money held by the broker',
    'Buyer’s property at 1 Elm Street has a sale price of $300,000.',
    'Original Purchase Price: $300,000',
    'Balance of Purchase Price: $77,400',
    'Cash portion of Sales Price payable at closing\t$82,400',
    'The balance of the\nPurchase Price is $77,400.',
    'Sale Price of Any Personal Property Included in Sale\t$12,000',
    'If the purchase price is $1,000,000 or more, a further tax is due.',
    'For example, a home with a sale price of $200,000 needs no insurance.',
    'Buyer will raise the offer to a maximum purchase price of $430,000.',
    'The purchase price shall be reduced by $7,500.',
    'The purchase price is Four Hundred Thousand Dollars ($412,000).',
    'The purchase price is $412,000 (four hundred thousand dollars).',
    'Purchase price: $412.000',
    'Purchase price: $41,20,00',
    'Purchase price: $_______\nInspection fee: $6,500',
    'Purchase price\nEarnest money\n$412,000\n$5,000',
    'Purchase price\tEarnest money\n$412,000\t$5,000',
    'Buyer shall deliver additional\nearnest money of $2,500.',
    'Additional Earnest Money: $2,500',
    'Buyer shall deliver an additional $2,500 as earnest money.',
    'Escrow Agent may deduct from the earnest money $150 for its costs.',
    'Security deposit: $2,000. Monthly rent: $2,000.',
    'Roof replacement. Total price: $18,400. Deposit: $4,000. Completion date: May 2, 2025.',
    '.25 % of Loan Amount (Points)\t$6,405',
    'Payoff of first mortgage loan\t$100,000',
    'Second Loan Amount: $40,000',
    'Seller Credits\t$0\t-$2,500',
    '☐ Seller shall pay $3,000 toward closing costs.',
    'Seller shall pay $600 for a home warranty.',
    'Buyer shall pay $6,000 toward closing costs.',
  ])('nothing from: %s', (text) => expect(termsIn(text)).toEqual({}))
})

describe('dates', () => {
  it.each([
    ['Closing date: March 13, 2025', { closingDate: '2025-03-13' }],
    ['Closing Date\t3/13/2025\tPurpose\tPurchase', { closingDate: '2025-03-13' }],
    ['Settlement Date: 04/03/25', { closingDate: '2025-04-03' }],
    ['Close of Escrow: 2025-03-13', { closingDate: '2025-03-13' }],
    [
      'The closing of the sale will be on or before\tMarch 13\t, 20 25\t, or later.',
      { closingDate: '2025-03-13' },
    ],
    ['The closing of the sale will be on or before 3/13 , 20 25 .', { closingDate: '2025-03-13' }],
    ['Closing shall take place on the 13th day of March, 2025.', { closingDate: '2025-03-13' }],
    [
      'This transaction shall be closed on or before Thursday, Mar. 13, 2025.',
      { closingDate: '2025-03-13' },
    ],
    ['Title passes on 13 March 2025 (the "Closing Date").', { closingDate: '2025-03-13' }],
    [
      'The Closing Date is extended from March 13, 2025 to March 27, 2025.',
      { closingDate: '2025-03-27' },
    ],
    ['Date of acceptance: Feb 3, 2025', { acceptanceDate: '2025-02-03' }],
    ['This offer was accepted by Seller on February 3rd, 2025.', { acceptanceDate: '2025-02-03' }],
    ['Binding Agreement Date: 2/3/2025', { acceptanceDate: '2025-02-03' }],
    [
      'Purchase price: £412,000\nCompletion date: 13/03/2025',
      { price: '412000', closingDate: '2025-03-13' },
    ],
    ['Purchase price: £412,000\nCompletion date: 04/03/2025', { price: '412000' }],
  ])('%s', (text, terms) => expect(termsIn(text)).toEqual(terms))

  it.each([
    'Date issued 2/15/2025',
    'Bid Closing Date: 4/1/2025',
    'Closing date: February 30, 2025',
    'Closing date: Friday, March 13, 2025',
    'Closing date: ________, 20__\nPrinted 11/04/2024',
    'Closing Date\n11-04-2024 TREC',
    'Estimated closing costs expire on 3/4/2025.',
    'The walk-through before closing shall occur on March 12, 2025.',
    'If Closing does not occur by March 31, 2025, either party may cancel.',
    'This offer must be accepted by February 3, 2025.',
    'Offer acceptance deadline: February 3, 2025',
    'Effective Date: 01/01/2025',
    'Commitment for Title Insurance\nEffective Date: 01/21/2025',
    'Original Closing Date: March 13, 2025',
  ])('nothing from: %s', (text) => expect(termsIn(text)).toEqual({}))
})

describe('contingency periods', () => {
  it.each([
    ['Buyer has the right to inspect the home within 9 days.', { inspection: '9' }],
    ['Inspection Contingency: Buyer shall have 10 days from acceptance.', { inspection: '10' }],
    ['Inspection contingency: 10 days', { inspection: '10' }],
    [
      'Inspection period: 10 days\nFinancing contingency: 21 days\nAppraisal contingency: 17 days',
      { inspection: '10', financing: '21', appraisal: '17' },
    ],
    [
      'Inspection period 10 days Financing contingency 21 days',
      { inspection: '10', financing: '21' },
    ],
    [
      'The Due Diligence Period shall be fourteen (14) calendar days from the Effective Date.',
      { inspection: '14' },
    ],
    [
      'Buyer has a 10-day inspection period and a 21-day financing contingency.',
      { inspection: '10', financing: '21' },
    ],
    [
      'Buyer shall have 12 (if left blank, then 15) days after Effective Date ("Inspection Period").',
      { inspection: '12' },
    ],
    [
      'Buyer shall have ten days after acceptance to complete all inspections.',
      { inspection: '10' },
    ],
    ['Buyer may inspect the Property within 7 days of acceptance.', { inspection: '7' }],
    [
      'This offer is contingent upon Buyer obtaining a loan commitment within 30 days.',
      { financing: '30' },
    ],
    [
      'This Agreement is contingent on the Property appraising at or above the price within 14 days.',
      { appraisal: '14' },
    ],
    [
      'This offer is subject to the sale of Buyer’s current home within 45 days after acceptance.',
      { sale: '45' },
    ],
    ['Appraisal contingency\t17 (or 12) Days after Acceptance', { appraisal: '12' }],
  ])('%s', (text, terms) => expect(termsIn(text)).toEqual(terms))

  it.each([
    'Inspection period: ____ days',
    'Buyer shall have ____ (if left blank, then 15) days after Effective Date ("Inspection Period").',
    'Appraisal contingency\t17 (or ___) Days after Acceptance',
    'The Inspection Period shall be ten (10) days or ____ days after acceptance.',
    'Purchase price: $________\nThe inspection period is 10 days.',
    'Inspection period: ten (15) days',
    'Inspection period: 400 days',
    'Buyer waives the 10-day inspection period.',
    'Lead-Based Paint Inspection Period: 10 days',
    'The financing contingency expires 5 days before closing.',
    'The inspection period is extended by 5 days.',
    'Buyer shall apply for a loan within 5 days after acceptance.',
    'Buyer may inspect the repairs within 3 days after receipt of notice.',
    'Seller shall respond to the inspection report within 3 days.',
    'Purchaser has a 10-day opportunity to conduct an inspection for lead-based paint.',
    'This offer is not contingent on an appraisal within 14 days.',
    '☐ Inspection contingency: 10 days',
  ])('nothing from: %s', (text) => expect(termsIn(text)).toEqual({}))
})

describe('financing', () => {
  it.each([
    ['Financing: Conventional', 'conventional'],
    ['Financing type: Cash', 'cash'],
    ['Loan Type\tConventional x FHA VA', 'fha'],
    ['[ ] Cash [ ] Conventional [ ] FHA [X] VA', 'va'],
    ['Conventional ☐ FHA ☒ VA ☐', 'fha'],
    ['1. ☐ FHA 2. ☐ RHS 3. ☒ Conv. Unins.', 'conventional'],
    ['q ☒ A. CONVENTIONAL FINANCING:\nq ☐ C. FHA INSURED FINANCING:', 'conventional'],
    ['Type of loan: USDA', 'other'],
    ['Buyer will finance the purchase with a 30-year FHA loan.', 'fha'],
    ['This is an all-cash offer.', 'cash'],
  ])('%s', (text, financingType) => expect(termsIn(text)).toEqual({ financingType }))

  it.each([
    'Loan Type\tConventional\tFHA\tVA',
    'Financing: ☐ Cash ☐ Conventional ☐ FHA',
    'Financing: Conventional / FHA / VA',
    '☒ Conventional ☒ FHA',
    'If Buyer obtains an FHA loan, the amendatory clause applies.',
    'Earnest money is paid by ☒ cash ☐ check',
    'Richmond, VA 23220',
  ])('nothing from: %s', (text) => expect(termsIn(text)).toEqual({}))
})

describe('whole pages', () => {
  it('reads a settlement statement with two columns and no currency signs', () => {
    expect(
      termsIn(`I. Settlement Date: 06/30/2025
100. Gross Amount Due from Borrower\t400. Gross Amount Due to Seller
101. Contract sales price\t250,000.00\t401. Contract sales price\t250,000.00
102. Personal property\t402. Personal property
201. Deposit or earnest money\t2,500.00\t501. Excess deposit (see instructions)\t900.00
202. Principal amount of new loan(s)\t200,000.00\t502. Settlement charges to seller\t16,100.00
203. Existing loan(s) taken subject to\t504. Payoff of first mortgage loan\t91,000.00
204. Seller credit\t3,000.00`),
    ).toEqual({
      price: '250000',
      earnestMoney: '2500',
      loanAmount: '200000',
      concessions: '3000',
      closingDate: '2025-06-30',
    })
  })

  const summary = `RESIDENTIAL PURCHASE AGREEMENT
Purchase Price: $412,000
Earnest Money: $5,000
Loan Amount: $329,600
Financing: FHA
Acceptance Date: March 3, 2025
Closing Date: April 14, 2025
Inspection: 10 days`
  it.each([
    ['in rows', summary],
    ['run together', summary.replaceAll('\n', ' ')],
  ])('reads a summary %s', (_, text) => {
    expect(termsIn(text)).toEqual({
      price: '412000',
      earnestMoney: '5000',
      loanAmount: '329600',
      financingType: 'fha',
      acceptanceDate: '2025-03-03',
      closingDate: '2025-04-14',
      inspection: '10',
    })
  })
})
