import { readdirSync } from 'node:fs'
import { PDFDocument } from '@cantoo/pdf-lib'
import { fireEvent, screen } from 'expo-router/testing-library'
import { chooseFiles } from './standIns/documentPicker'
import { openTab, restartApp, see, startApp, tap } from './support/app'
import { addProperty, enterTerms, moveToStage } from './support/deals'
import { cachePath, documentsPath } from './support/disk'
import { keyOf } from './support/hashes'

async function makePdf(pageCount: number) {
  const pdf = await PDFDocument.create()
  for (let page = 0; page < pageCount; page++) pdf.addPage()
  return pdf.save()
}

test('a deal goes under contract with its PDF, and is all there after a restart', async () => {
  await startApp({ now: '2025-03-03T18:00:00Z' })
  await addProperty('12 Alder Lane')
  await enterTerms({ Price: '412k', 'Acceptance date': '3/3/2025', 'Closing date': '4/15/2025' })
  await moveToStage('Under Contract')

  const bytes = await makePdf(3)
  await openTab('Documents')
  chooseFiles({ name: 'Purchase contract.pdf', bytes })
  await tap('Import PDF')
  await screen.findByRole('button', { name: 'Details of Purchase contract' })
  fireEvent.press(await see('Purchase contract'))
  await see('PDF page 1 of 3')
  expect(readdirSync(documentsPath('files/local'))).toEqual([keyOf(bytes, 'pdf')])
  expect(readdirSync(cachePath())).toEqual([])

  restartApp()
  fireEvent.press(await see('12 Alder Lane'))
  await screen.findByRole('button', { name: 'Stage: Under Contract' })
  await see('$412,000')
  fireEvent(screen.getByTestId('carousel'), 'swipe', 3)
  await screen.findByRole('tab', { name: 'Documents', selected: true })
  fireEvent.press(await see('Purchase contract'))
  await see('PDF page 1 of 3')
})
