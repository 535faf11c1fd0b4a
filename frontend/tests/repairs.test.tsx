import { readdirSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { screen, waitFor } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { chooseFiles } from './standIns/documentPicker'
import { camera } from './standIns/imagePicker'
import { fill, gone, openTab, restartApp, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'
import { cachePath, documentsPath } from './support/disk'
import { readPhoto } from './support/photos'

const storedFiles = () => readdirSync(documentsPath('files/local'))
const tile = (name: string) => screen.findByRole('button', { name: `Open ${name}` })

async function openNewRepair() {
  await startApp()
  await addProperty()
  await openTab('Inspection')
  await tap('Add finding')
  await fill({ Title: 'Water heater leaks' })
  await tap('Save')
  await gone('Save')
  await openTab('Repairs')
  await tap('Add repair')
  await tap('Water heater leaks', 'checkbox')
  await tap('Save repair')
  await see('Mark complete')
}

test('a repair is completed with a photo once the camera is allowed, and takes files', async () => {
  await openNewRepair()
  await tap('Mark complete')
  await see(/^Attach a photo or file/)

  camera.isAllowed = false
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await tap('Camera')
  await tap('Enable in Settings')
  expect(openSettings).toHaveBeenCalled()

  camera.isAllowed = true
  camera.photos = [{ width: 3024, height: 4032, subject: 'heater', format: 'heic' }]
  await tap('Camera')
  await tile('Photo 1')
  expect(storedFiles()).toEqual([expect.stringMatching(/^[0-9a-f]{64}\.jpg$/)])
  expect(readPhoto(pathToFileURL(documentsPath('files/local', storedFiles()[0]!)).href)).toEqual({
    width: 1800,
    height: 2400,
    subject: 'heater',
  })
  expect(readdirSync(cachePath())).toEqual([])
  await tap('Mark complete')
  await see(/^Completed /)

  chooseFiles(
    { name: 'Empty.txt', bytes: new Uint8Array() },
    { name: 'Warranty.txt', bytes: Uint8Array.of(1, 2, 3) },
  )
  await tap('File')
  await see('"Empty.txt" is empty.')
  await tap('Open Warranty.txt')
  await see('No preview')
  await tap('Remove Warranty.txt')
  await tap('Remove')
  await waitFor(() => expect(storedFiles()).toHaveLength(1))
})

test('a photo taken while the app was killed reaches its repair at the next launch', async () => {
  await openNewRepair()
  const launch = jest.spyOn(jest.requireMock('expo-image-picker'), 'launchCameraAsync')
  launch.mockReturnValueOnce(new Promise(() => undefined))
  await tap('Camera')
  await waitFor(() => expect(launch).toHaveBeenCalled())

  camera.pending = [{ width: 800, height: 600, subject: 'heater' }]
  restartApp()
  await tile('Photo 1')
  await see('Mark complete')
  expect(storedFiles()).toHaveLength(1)
})
