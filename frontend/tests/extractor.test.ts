import { PDFDocument } from '@cantoo/pdf-lib'
import { pdfTextExtractor } from '@/services/extractor'

// This runs on Expo's own TextDecoder and structuredClone, which unpdf cannot use as they are.
test('a phone reads terms from text and from a form field', async () => {
  jest.useRealTimers()
  const pdf = await PDFDocument.create()
  const page = pdf.addPage()
  page.drawText('Purchase price: $412,000', { x: 50, y: 700, size: 11 })
  page.drawText('Closing date:', { x: 50, y: 680, size: 11 })
  const field = pdf.getForm().createTextField('Text 1')
  field.setText('March 13, 2025')
  field.addToPage(page, { x: 125, y: 677, width: 120, height: 13 })

  const { signal } = new AbortController()
  const { fields } = await pdfTextExtractor.extract(await pdf.save(), { signal })

  expect(fields).toMatchObject([
    { target: 'terms.price', value: '412000' },
    { target: 'terms.closingDate', value: '2025-03-13' },
  ])
})
