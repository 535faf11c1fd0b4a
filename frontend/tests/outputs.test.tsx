import { rmSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Directory, Paths } from 'expo-file-system'
import { screen, waitFor } from 'expo-router/testing-library'
import { loadReader } from '@/services/extractor/loadReader'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { camera } from './standIns/imagePicker'
import { printer } from './standIns/print'
import { sharedFiles } from './standIns/sharing'
import { fill, openTab, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'

beforeEach(() => useDeviceSettings.setState(useDeviceSettings.getInitialState()))

async function sharedPages() {
  await waitFor(() => expect(sharedFiles).toHaveLength(1))
  const open = await loadReader()
  const task = await open(new Uint8Array(sharedFiles[0]!.bytes))
  const pdf = await task.promise
  const pages: string[] = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent()
    pages.push(items.map((item) => ('str' in item ? item.str : '')).join(''))
  }
  await task.destroy()
  return pages
}

test('an incomplete package is stamped on every page of the finished PDF', async () => {
  await startApp()
  await addProperty('12/B Alder Lane')
  printer.pagesFor = () => 12
  await tap('Generate')
  await tap(/^Closing package/)
  await see('Funded and recorded')
  expect(printer.jobs).toEqual([])
  await tap('Generate anyway')

  const pages = await sharedPages()
  expect(pages).toHaveLength(12)
  for (const [at, text] of pages.entries())
    expect(text).toMatch(new RegExp(`^Page ${at + 1} of 12\\s*Incomplete$`))
  expect(sharedFiles[0]!.name).toBe('Closing package - 12 B Alder Lane.pdf')
  expect(printer.jobs[0]!.html).not.toContain('Incomplete')
})

test('a printout carries the brand, and no watermark', async () => {
  await startApp()
  await openTab('Settings')
  await tap(/^Brokerage name/)
  await fill({ 'Brokerage name': 'Côté & Sons' })
  await tap('Save')
  await tap(/^Colours/)
  await fill({ Primary: '1e3a8a' })
  await tap('Save colours')
  camera.photos = [{ width: 2000, height: 500, subject: 'logo' }]
  await tap(/^Logo/)
  await screen.findByLabelText('Brokerage logo')
  await openTab('Deals')
  await addProperty('12 Alder Lane')
  await tap('Generate')
  await tap(/^Summary/)

  expect(await sharedPages()).toEqual(['Page 1 of 1'])
  expect(printer.jobs[0]!.html).toMatch(/--primary: #1E3A8A.*data:image\/png.*Côté &#38; Sons/s)
})

test('it asks before sharing a record that lacks a photo', async () => {
  await startApp()
  await addProperty('12 Alder Lane')
  await openTab('Inspection')
  await tap('Add finding')
  await fill({ Title: 'Cracked flue' })
  await tap('Save and add photos')
  camera.photos = [{ width: 4032, height: 3024, subject: 'flue' }]
  await tap('Camera')
  await screen.findByRole('button', { name: /^Open / })
  await tap('Close')
  for (const { uri } of new Directory(Paths.document, 'files', 'local').list())
    rmSync(fileURLToPath(uri))

  await tap('Generate')
  await tap(/^Repair record/)
  await see(/This copy lacks 1 photo/)
  expect(printer.jobs).toEqual([])
  await tap('Share anyway')
  await waitFor(() => expect(sharedFiles).toHaveLength(1))
  expect(printer.jobs[0]!.html).toMatch(/This copy lacks 1 photo.*Photo not available/s)
})
