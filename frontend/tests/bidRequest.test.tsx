import { screen, waitFor } from 'expo-router/testing-library'
import { htmlToPdf } from '@/services/printer'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { camera } from './standIns/imagePicker'
import { printer } from './standIns/print'
import { sharedFiles } from './standIns/sharing'
import { fill, gone, openTab, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'

beforeEach(() => useDeviceSettings.setState(useDeviceSettings.getInitialState()))

async function addFinding() {
  await startApp({ now: '2025-03-03T18:00:00Z' })
  await addProperty('12/B Alder Lane')
  await openTab('Inspection')
  await tap('Add finding')
  await fill({ Title: 'Gap of <1/2"> at the flue' })
  await tap('Save and add photos')
}

test('a bid request becomes a PDF with its photos, goes to the share sheet and is marked sent', async () => {
  await addFinding()
  camera.photos = [{ width: 4032, height: 3024, subject: 'flue' }]
  await tap('Camera')
  await screen.findByRole('button', { name: /^Open / })
  await tap('Request bids')
  await tap('Create and send')
  await fill({ 'Your name': 'Alex Agent', Phone: '512-555-0100' })
  await tap('Continue')
  await see('1 finding · Sent Mar 3')

  expect(printer.jobs).toMatchObject([{ width: 612, height: 792, margins: { top: 48 } }])
  const html = printer.jobs[0]!.html!
  expect(html).toContain('Gap of &#60;1/2&#34;&#62; at the flue')
  expect(html).toMatch(/Alex Agent.*512-555-0100/s)
  expect(html.match(/src="[^,]*/g)).toEqual(['src="data:image/jpeg;base64'])
  expect(sharedFiles).toMatchObject([
    { name: 'Bid request - 12 B Alder Lane.pdf', mimeType: 'application/pdf' },
  ])
  expect(Buffer.from(sharedFiles[0]!.bytes).toString('latin1')).toMatch(/^%PDF-/)
})

test('a PDF that fails says so, is not marked sent, and can be tried again', async () => {
  await addFinding()
  printer.failure = 'The page could not be drawn'
  await tap('Request bids')
  await tap('Create and send')
  await tap('Continue')
  await see(/The PDF could not be shared.*could not be drawn/)
  expect(sharedFiles).toEqual([])
  expect(screen.queryByText('Not sent', { includeHiddenElements: true })).not.toBeNull()

  printer.failure = null
  await tap('Try again')
  await gone(/could not be shared/)
  await see('1 finding · Sent Mar 3')
})

test('two PDFs asked for at once are both made', async () => {
  let made = 0
  for (const html of ['one', 'two'])
    void htmlToPdf(html, { width: 612, height: 792 }).then(() => made++)
  await waitFor(() => expect(made).toBe(2))
})
