import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { degrees, PDFDocument } from '@cantoo/pdf-lib'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { localExtractor, pdfTextExtractor } from '.'

const extract = (bytes, options = {}) =>
  pdfTextExtractor.extract(bytes, { signal: new AbortController().signal, ...options })
const termsOf = ({ fields }) =>
  Object.fromEntries(fields.map(({ target, value, page }) => [target, [value, page]]))

async function pdfOf(pages) {
  const pdf = await PDFDocument.create()
  for (const text of pages) pdf.addPage().drawText(text, { x: 50, y: 700, size: 11 })
  return pdf.save()
}

afterEach(() => vi.useRealTimers())

it('reads each page, reports progress and leaves the bytes alone', async () => {
  const bytes = await pdfOf(['Agreement', 'Purchase price: $412,000'])
  const original = bytes.slice()
  const onProgress = vi.fn()
  const found = await extract(bytes, { onProgress })
  expect(termsOf(found)).toEqual({ 'terms.price': ['412000', 2] })
  expect(found).toMatchObject({ hasText: true, pagesRead: 2, pageCount: 2 })
  expect(onProgress.mock.calls.map(([pagesRead]) => pagesRead)).toEqual([1, 2])
  expect(bytes).toEqual(original)
})

it.each(['live', 'flattened'])(
  'joins %s form fields to the text where they stand',
  async (kind) => {
    const pdf = await PDFDocument.create()
    const page = pdf.addPage()
    const form = pdf.getForm()
    const fill = (name, text, x, y, width) => {
      const field = form.createTextField(name)
      field.setText(text)
      field.addToPage(page, { x, y: y - 3, width, height: 13, borderWidth: 0 })
      field.setFontSize(10)
      return field
    }
    page.drawText('Purchase price: $______________ payable at closing', { x: 50, y: 700, size: 11 })
    page.drawText('Earnest money: $______________', { x: 50, y: 685, size: 11 })
    page.drawText('Closing date: ______________, 20____', { x: 50, y: 670, size: 11 })
    page.drawText('DRAFT 99', { x: 120, y: 700, size: 11, rotate: degrees(45) })
    fill('Earnest money', '412,000', 136, 700, 80)
    fill('Price', '5,000', 136, 685, 80)
    fill('Text 3', 'March 13', 118, 670, 80)
    fill('Text 4', '25', 222, 670, 22)
    if (kind === 'flattened') form.flatten()

    expect(termsOf(await extract(await pdf.save()))).toEqual({
      'terms.price': ['412000', 1],
      'terms.earnestMoney': ['5000', 1],
      'terms.closingDate': ['2025-03-13', 1],
    })
  },
)

it('reads a page that is stored on its side', async () => {
  const pdf = await PDFDocument.create()
  const page = pdf.addPage()
  page.setRotation(degrees(90))
  page.drawText('$412,000', { x: 100, y: 250, size: 11, rotate: degrees(90) })
  page.drawText('Sale price', { x: 100, y: 50, size: 11, rotate: degrees(90) })
  expect(termsOf(await extract(await pdf.save()))).toEqual({ 'terms.price': ['412000', 1] })
})

it('stops after 60 pages', async () => {
  const bytes = await pdfOf([...Array(60).fill('Report'), 'Purchase price: $412,000'])
  expect(await extract(bytes)).toEqual({ fields: [], hasText: true, pagesRead: 60, pageCount: 61 })
})

it('stops when cancelled', async () => {
  const controller = new AbortController()
  const onProgress = vi.fn(() => controller.abort())
  const bytes = await pdfOf(['One', 'Two', 'Three'])
  await expect(extract(bytes, { signal: controller.signal, onProgress })).rejects.toThrow(
    'cancelled',
  )
  await expect(extract(bytes, { signal: controller.signal, onProgress })).rejects.toThrow(
    'cancelled',
  )
  expect(onProgress).toHaveBeenCalledTimes(1)
})

it('gives up after a minute', async () => {
  const bytes = await pdfOf(['One', 'Two'])
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const onProgress = () => vi.advanceTimersByTime(60_000)
  await expect(extract(bytes, { onProgress })).rejects.toThrow('more than a minute')
})

it('says that a file is damaged', async () => {
  await expect(extract(new TextEncoder().encode('%PDF-1.7 cut short'))).rejects.toThrow('damaged')
})

it('has a local version that suggests nothing', async () => {
  const bytes = await pdfOf(['Purchase price: $412,000'])
  const { fields } = await localExtractor.extract(bytes, { signal: new AbortController().signal })
  expect(fields).toEqual([])
})

const samples = process.env.SAMPLES_DIR
const sample = (name) => new Uint8Array(readFileSync(join(samples, `${name}.pdf`)))

describe.skipIf(!samples)('real documents (needs SAMPLES_DIR)', () => {
  it('reads the filled Loan Estimate', async () => {
    expect(termsOf(await extract(sample('cfpb-loan-estimate-fixed-filled')))).toEqual({
      'terms.price': ['180000', 2],
      'terms.loanAmount': ['162000', 2],
      'terms.financingType': ['conventional', 2],
      'terms.earnestMoney': ['10000', 3],
    })
  })

  it.each(['live', 'flattened'])('reads a TREC contract with %s fields', async (kind) => {
    const pdf = await PDFDocument.load(sample('trec-20-18-contract-blank'))
    const form = pdf.getForm()
    // The names are the form's own, and say little of what each field holds.
    const entries = [
      ['cash portion', 'undefined_3', '82,400.00'],
      ['financing', 'undefined_4', '329,600.00'],
      ['price', 'undefined_5', '412,000.00'],
      ['earnest money', 'as earnest money to', '5,000'],
      ['option fee', 'as earnest money to 2', '350'],
      ['additional earnest money', 'earnest money of', '2,500'],
      ['its receipt', 'is acknowledged_3', '2,500'],
      ['option days', 'the Title Company and Buyers lenders Check one box only', '7'],
      ['home warranty', 'service contract in an amount not exceeding', '650'],
      ['closing day', 'A The closing of the sale will be on or before', 'March 13'],
      ['closing year', '20', '25'],
      ['concessions', 'acknowledged by Seller and Buyers agreement to pay Seller', '6,000'],
      ['effective day', 'EXECUTED the', '3rd'],
      ['effective month', 'day of', 'February'],
      ['effective year', '20_2', '25'],
    ]
    for (const [, name, text] of entries) form.getTextField(name).setText(text)
    if (kind === 'flattened') form.flatten()

    expect(termsOf(await extract(await pdf.save()))).toEqual({
      'terms.price': ['412000', 1],
      'terms.loanAmount': ['329600', 1],
      'terms.earnestMoney': ['5000', 2],
      'terms.contingencies.inspection': ['7', 2],
      'terms.closingDate': ['2025-03-13', 5],
      'terms.concessions': ['6000', 6],
      'terms.acceptanceDate': ['2025-02-03', 9],
    })
  })

  it.each([
    'trec-20-18-contract-blank',
    'trec-20-19-contract-blank',
    'trec-amendment-blank',
    'trec-sellers-disclosure-blank',
    'trec-rei-7-6-inspection-blank',
    'cfpb-closing-disclosure-blank',
    'epa-lead-paint-disclosure-blank',
    'acroform-filled-libreoffice',
    'owner-password-aes256',
    'object-streams-4-pages',
    'junk-before-header',
  ])('finds text and no terms in %s', async (name) => {
    expect(await extract(sample(name))).toMatchObject({ fields: [], hasText: true })
  })

  it('finds no text in a scan', async () => {
    expect(await extract(sample('scan-only-four-orientations'))).toMatchObject({ hasText: false })
  })

  it('says that a file needs a password', async () => {
    await expect(extract(sample('user-password-libreoffice'))).rejects.toThrow('needs a password')
  })
})
