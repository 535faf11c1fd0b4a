import { readdirSync, readFileSync } from 'node:fs'
import { PDFDocument } from '@cantoo/pdf-lib'
import { screen, waitFor } from 'expo-router/testing-library'
import { camera } from './standIns/imagePicker'
import { printer } from './standIns/print'
import { fill, openTab, restartApp, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'
import { documentsPath } from './support/disk'

const photo = (subject: string, width = 3000, height = 4000) => ({ subject, width, height })

const stored = (extension: string) =>
  readdirSync(documentsPath(), { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith(extension),
  )

/** The photo inside each print job. */
const printed = () =>
  printer.jobs.map(({ html }) => {
    const bytes = Buffer.from(/base64,([^"]+)/.exec(html!)![1]!, 'base64')
    return JSON.parse(/<<(\{.*\})>>/.exec(bytes.toString())![1]!)
  })

async function startScan(...photos: ReturnType<typeof photo>[]) {
  await startApp()
  await addProperty()
  await openTab('Documents')
  await tap('Scan')
  camera.photos = photos
  await tap('Photos')
}

test('a scan outlives a restart and prints one page per photo, in order and turned', async () => {
  await startScan(photo('first'), photo('sideways', 4000, 3000), photo('last'))
  await see('Save 3 pages')
  await tap('Rotate page 2')
  await tap('Move page 1 down')
  camera.photos = [photo('retaken')]
  const before = stored('.jpg').sort()
  await tap('Retake page 3')
  await waitFor(() =>
    expect(stored('.jpg').filter((name) => !before.includes(name))).toHaveLength(1),
  )
  await waitFor(() => expect(screen.queryByLabelText('Adding pages')).toBeNull())

  restartApp()
  await tap(/12 Alder Lane/)
  await openTab('Documents')
  await tap('Resume scan')
  await tap('Save 3 pages')
  await fill({ Title: 'Addendum' })
  printer.failure = 'The web view stopped.'
  await tap('Save PDF')
  await see(/Your pages are kept/)
  expect(stored('.jpg')).toHaveLength(3)

  // WebKit can add a blank page to a job.
  Object.assign(printer, { failure: null, pagesFor: () => 2 })
  await tap('Save PDF')
  await see(/cannot read text in a camera scan/)
  expect(printed()).toEqual(
    ['sideways', 'first', 'retaken'].map((subject) => photo(subject, 1500, 2000)),
  )
  expect(stored('.jpg')).toEqual([])
  const pdf = await PDFDocument.load(
    new Uint8Array(readFileSync(documentsPath(stored('.pdf')[0]!))),
  )
  expect(pdf.getPages().map((page) => page.getSize())).toEqual(
    Array(3).fill({ width: 594, height: 792 }),
  )
})

test('a photo taken while Android had killed the app joins its scan', async () => {
  await startScan(photo('first'))
  await see('Save 1 page')
  await waitFor(() => expect(screen.queryByLabelText('Adding pages')).toBeNull())
  const picker = jest.requireMock('expo-image-picker')
  const launch = jest.spyOn(picker, 'launchCameraAsync').mockReturnValueOnce(new Promise(() => {}))
  await tap('Camera')
  await waitFor(() => expect(launch).toHaveBeenCalled())
  camera.pending = [photo('second')]
  restartApp()
  await see('Save 2 pages')
})

test('without the camera, it points to Settings and the library still works', async () => {
  camera.isAllowed = false
  await startScan(photo('first'))
  await see('Save 1 page')
  await tap('Camera')
  await see('Enable in Settings')
})
