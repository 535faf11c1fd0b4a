import { button, choice, field, fill, openTab, section, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('deals are found by address or person, ignoring case and accents', async ({ page }) => {
  await startApp(page)
  await checkScreen(page, 'deals-empty')
  await addProperty(page, { address: '12 Alder Lane', client: 'José Muñoz' })
  await button(page, 'Back').click()
  await addProperty(page, { address: '9 Côte Road', side: 'Seller' })
  await button(page, 'Back').click()
  await checkScreen(page, 'deals')

  const search = page.getByRole('searchbox')
  await search.fill('jose MUNOZ')
  await expect(button(page, /9 Côte Road/)).toBeHidden()
  await expect(button(page, /12 Alder Lane/)).toBeVisible()
  await search.fill('cote')
  await expect(button(page, /12 Alder Lane/)).toBeHidden()
  await expect(button(page, /9 Côte Road/)).toBeVisible()
  await search.fill('%')
  await expect(page.getByText('No deals match')).toBeVisible()
})

test('bad input is named beside its field and kept, and a double tap saves once', async ({
  page,
}) => {
  await startApp(page)
  await button(page, 'Add property').click()
  await fill(page, { 'List price': '412.000' })
  await button(page, 'Save property').click()
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Enter the street address.',
    /could mark thousands or cents/,
  ])
  await expect(field(page, 'List price')).toHaveValue('412.000')
  await checkScreen(page, 'new-property')

  await page.keyboard.press('Escape')
  await button(page, 'Keep editing').click()
  await fill(page, { 'Street address': '12 Alder Lane', 'List price': '412k' })
  await button(page, 'Save property').dblclick()
  await button(page, 'Back').click()
  await expect(button(page, /12 Alder Lane/)).toHaveCount(1)
})

test('an edit shows in Activity with its old and new values, at its own address', async ({
  page,
}) => {
  await startApp(page)
  await addProperty(page)
  for (const price of ['400000', '$412,000']) {
    await button(page, 'Deal menu').click()
    await button(page, 'Edit property').click()
    await fill(page, { 'List price': price })
    await button(page, 'Save property').click()
  }
  await openTab(page, 'Activity')
  await expect(page).toHaveURL(/\/activity$/)
  await page.reload()
  await expect(section(page).getByText('List price: $400,000 → $412,000')).toBeVisible()
  await checkScreen(page, 'activity')
  await choice(section(page), 'Bids').click()
  await expect(section(page).getByText('Nothing here yet')).toBeVisible()
})

test('a swipe moves to the next section', async ({ page }) => {
  await startApp(page)
  await addProperty(page)
  await section(page).hover()
  await page.mouse.wheel(412, 0)
  await expect(page).toHaveURL(/\/terms$/)
  await expect(section(page)).toHaveAccessibleName('Terms')
})

test('a deal is cancelled with a reason, filtered by stage, and brought back', async ({ page }) => {
  await startApp(page)
  await addProperty(page, { address: '3 Birch Court' })
  await button(page, 'Back').click()
  await addProperty(page)
  await button(page, 'Deal menu').click()
  await checkScreen(page, 'deal-menu')
  await button(page, 'Cancel deal').click()
  await fill(page, { Reason: 'Buyer walked away' })
  await checkScreen(page, 'cancel-deal')
  await button(page, 'Cancel deal').click()
  await button(page, 'Back').click()
  await choice(page, 'Cancelled 1').click()
  await expect(button(page, /3 Birch Court/)).toBeHidden()
  await button(page, /12 Alder Lane/).click()
  await button(page, 'Stage: Cancelled').click()
  await button(page, 'Undo: back to Offer').click()
  await expect(button(page, 'Stage: Offer')).toBeVisible()
})

test('deleting a property takes its typed address and leaves its trail', async ({ page }) => {
  await startApp(page)
  await addProperty(page)
  const dealUrl = page.url()
  await button(page, 'Deal menu').click()
  await button(page, 'Delete property').click()
  await fill(page, { 'Type the address to confirm': '12 Alder' })
  await button(page, 'Delete for good').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('Type "12 Alder Lane" to confirm.')
  await checkScreen(page, 'delete-property')
  await fill(page, { 'Type the address to confirm': ' 12  ALDER lane' })
  await button(page, 'Delete for good').click()
  await expect(page.getByText('No properties yet')).toBeVisible()

  await openTab(page, 'Settings')
  await checkScreen(page, 'settings')
  await button(page, /^Workspace activity/).click()
  await expect(page.getByText('Deleted property “12 Alder Lane”')).toBeVisible()
  await expect(page.getByText('Added property “12 Alder Lane”')).toBeVisible()
  await checkScreen(page, 'workspace-activity')

  await page.goto(dealUrl)
  await expect(page.getByText('This deal is no longer here')).toBeVisible()
  await checkScreen(page, 'missing')
})

test('a second tab says that the app is open elsewhere, and takes over once it is not', async ({
  page,
  context,
}) => {
  await startApp(page)
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText(/open in another tab/)).toBeVisible()
  await page.close()
  await button(second, 'Try again').click()
  await expect(second.getByText('No properties yet')).toBeVisible()
})

test('the list keeps its search through a long stay in a deal, and shows what changed', async ({
  page,
}) => {
  await page.clock.install()
  await startApp(page)
  await addProperty(page)
  await button(page, 'Back').click()
  await page.getByRole('searchbox').fill('alder')
  await button(page, /12 Alder Lane/).click()
  await page.clock.fastForward('05:00')
  await enterTerms(page, { Price: '412k' })
  await button(page, 'Back').click()
  await expect(button(page, /\$412,000.*12 Alder Lane/)).toBeVisible()
  await expect(page.getByRole('searchbox')).toHaveValue('alder')
})

test('a failed write says so, keeps the form and changes nothing', async ({ page }) => {
  await startApp(page)
  // A reload drops the prepared statements, so that the insert's SQL is sent again.
  await page.reload()
  await expect(button(page, 'Add property')).toBeVisible()
  // SQLite's worker rejects the trail's insert once, after the property's own rows are written.
  await page.evaluate(() => {
    const send = Worker.prototype.postMessage
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes('INSERT INTO "activityEntry"')) {
        Worker.prototype.postMessage = send
        message.data.source = 'INSERT INTO nowhere VALUES (1)'
      }
      send.call(this, message)
    }
  })
  await button(page, 'Add property').click()
  await fill(page, { 'Street address': '12 Alder Lane' })
  await button(page, 'Save property').click()
  await expect(sheet(page).getByRole('alert')).toContainText(
    'could not be saved, and nothing was changed',
  )

  await button(page, 'Save property').click()
  await button(page, 'Back').click()
  await expect(button(page, /12 Alder Lane/)).toHaveCount(1)
})
