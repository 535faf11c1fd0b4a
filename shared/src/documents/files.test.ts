import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { documentSchema } from '../records'
import { portableFileName, proposeCategory, proposeTitle } from './fileNames'
import { faultInContent, faultInSize, MAX_PDF_BYTES } from './pdfFile'

const whole = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF\n'
const signature = '2 0 obj\n<<>>\nendobj\nstartxref\n50\n%%EOF\n'

describe('judging a file', () => {
  test('the limit is 52,428,800 bytes', () => {
    expect([0, 1, 52_428_800, MAX_PDF_BYTES + 1].map(faultInSize)).toEqual([
      'empty',
      null,
      null,
      'tooLarge',
    ])
  })

  test.each([
    ['a whole PDF', whole, null],
    ['a header after junk', ' '.repeat(656) + whole, null],
    ['padding at the end', whole + '\0'.repeat(9000), null],
    ['a web page at the end', `${whole}<html>sent</html>`, null],
    ['a signed PDF', whole + signature, null],
    ['a download that stopped', whole.slice(0, 25), 'cutShort'],
    ['a signed PDF that lost its signature', whole + signature.slice(0, 12), 'cutShort'],
    ['a web page', '<html></html>', 'notPdf'],
    ['a zip of PDFs', `PK\u0003\u0004contract.pdf${whole}`, 'notPdf'],
  ])('%s', (_, content, fault) => {
    expect(faultInContent(Uint8Array.from(content, (letter) => letter.charCodeAt(0)))).toBe(fault)
  })
})

describe('file names', () => {
  test.each([
    ['purchase_agreement.PDF', 'Purchase agreement', 'contract'],
    ['trec-20-18-contract.pdf', 'Trec 20-18 contract', 'contract'],
    ['Counter-offer 2025-03-03.pdf.pdf', 'Counter-offer 2025-03-03', 'contract'],
    ['SellersDisclosure.pdf', 'SellersDisclosure', 'disclosure'],
    ['Closing%20Disclosure.pdf', 'Closing Disclosure', 'closing'],
    ['Loan Estimate.pdf', 'Loan Estimate', 'closing'],
    ['Roof estimate.pdf', 'Roof estimate', 'bid'],
    ['Amendment to Contract.pdf', 'Amendment to Contract', 'addendum'],
    ['Inspection addendum.pdf', 'Inspection addendum', 'addendum'],
    ['Termite report.pdf', 'Termite report', 'inspection'],
    ['Forbidden uses, by the contractor.pdf', 'Forbidden uses, by the contractor', 'other'],
    ['.pdf', 'Untitled', 'other'],
  ])('%s', (fileName, title, category) => {
    expect([proposeTitle(fileName), proposeCategory(fileName)]).toEqual([title, category])
  })

  test('a shared file stays in its folder', () => {
    expect(portableFileName('../../lot 4/5: "final"?.pdf')).toBe('lot 4 5 final.pdf')
    expect(portableFileName('///.pdf')).toBe('File.pdf')
  })

  test('any name gives a valid title, and a file name within 255 bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (name) => {
        const title = documentSchema.shape.title.parse(proposeTitle(name))
        const encoded = encodeURIComponent(portableFileName(`${title}.pdf`))
        expect(encoded.replace(/%../g, '_')).toMatch(/^[^.].{0,250}\.pdf$/)
      }),
      { seed: 4 },
    )
  })
})
