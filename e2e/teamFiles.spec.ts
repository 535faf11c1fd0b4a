import { createSharedWorkspace, inviteAndJoin, signUp } from './steps/accounts'
import { button, fill, openTab, section, sheet } from './steps/app'
import { addProperty } from './steps/deals'
import { addFinding, findingRow } from './steps/inspection'
import { preview } from './steps/printouts'
import { attach, makePhoto } from './steps/repairs'
import { expectSoon, goOffline, reconnect } from './steps/sync'
import { shareOut } from './support/storedFiles'
import { expect, test } from './support/test'

test("a member's printout has the owner's colour and owns up to a photo that will not download, and an overwritten photo can be saved", async ({
  page: olivia,
  newDevice,
}) => {
  test.slow()
  await signUp(olivia, 'Olivia Owens')
  await createSharedWorkspace(olivia)
  await openTab(olivia, 'Settings')
  await button(olivia, /^Colours/).click()
  await fill(sheet(olivia), { Primary: '#7A1F3D' })
  await button(olivia, 'Save colours').click()
  await openTab(olivia, 'Deals')
  await addProperty(olivia)
  await openTab(olivia, 'Inspection')
  await addFinding(olivia, { title: 'Cracked slab' })
  await findingRow(olivia, 'Cracked slab').click()
  const uploaded = olivia.waitForResponse((answer) => answer.request().method() === 'PUT')
  await attach(olivia, 'Photos', await makePhoto(olivia, 'Slab'))
  await uploaded
  await button(olivia, 'Close').click()
  await button(olivia, 'Back').click()

  const carl = await newDevice()
  await carl.route('**/files/**', (route) => route.abort())
  await inviteAndJoin(olivia, carl, 'Carl Cruz', 'Coordinator')
  await button(carl, /12 Alder Lane/).click()
  await button(carl, 'Generate').click()
  await button(carl, /^Repair record/).click()
  await expect(sheet(carl).getByText(/This copy lacks 1 photo/)).toBeVisible()
  await expect(preview(carl)).toHaveAttribute('srcdoc', /#7A1F3D[^]*Photo not available/)
  await carl.unrouteAll()
  await carl.reload()

  // Olivia adds a photo, offline, to a finding that Carl deletes.
  await button(olivia, /12 Alder Lane/).click()
  await openTab(olivia, 'Inspection')
  await findingRow(olivia, 'Cracked slab').click()
  await goOffline(olivia)
  await attach(olivia, 'Photos', await makePhoto(olivia, 'Close-up'))
  await expect(button(sheet(olivia), /^Open /)).toHaveCount(2)
  await button(olivia, 'Close').click()
  await openTab(carl, 'Inspection')
  await findingRow(carl, 'Cracked slab').click()
  await button(carl, 'Delete finding').click()
  const pushed = carl.waitForResponse('**/sync/push')
  await button(carl, 'Delete for good').click()
  await pushed
  const kept = olivia.waitForResponse((answer) => answer.request().method() === 'PUT', {
    timeout: 60_000,
  })
  await reconnect(olivia)
  const fileName = new URL((await kept).url()).pathname

  await openTab(carl, 'Activity')
  await expectSoon(section(carl).getByText(/^Overwritten/)).toBeVisible()
  const { hash } = await shareOut(carl, 'Save file: Photo 2')
  expect(fileName).toBe(`/files/${hash}.jpg`)
})
