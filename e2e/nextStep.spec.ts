import { button, fill, openTab, section, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { logOffer } from './steps/offers'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('the Overview leads a listing from an offer, through a cancellation, to the next buyer', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 760 })
  await startApp(page, { now: '2025-03-03T15:00:00Z' })
  await addProperty(page, { side: 'Seller', client: 'Grace Liu' })
  await logOffer(page, 'Offer', { Price: '350k', 'Closing date': '4/15/25' })
  await openTab(page, 'Overview')
  await expect(section(page)).toContainText('Proposed price$350,000')
  await expect(section(page)).toContainText("Buyer's offer is not accepted yet.")
  await expect(button(page, 'Enter the offer')).toBeHidden()
  const top = async (text: string) =>
    (await section(page).getByText(text, { exact: true }).boundingBox())!.y
  expect(await top('Apr 15, 2025')).toBe(await top('$350,000'))
  await checkScreen(page, 'overview-proposed')

  await button(page, 'Open the offer').click()
  await button(page, 'Accept').click()
  await button(page, 'Accept offer').click()
  await expect(sheet(page)).toBeHidden()
  await openTab(page, 'Overview')
  await button(page, 'Mark as Under Contract').click()
  await expect(button(page, 'Stage: Under Contract')).toBeVisible()
  await expect(button(page, 'Mark as Under Contract')).toBeHidden()

  await button(page, 'Deal menu').click()
  await button(page, 'Cancel deal').click()
  await fill(page, { Reason: 'Buyer backed out' })
  await button(page, 'Cancel deal').click()
  await expect(section(page)).toContainText('The deal is cancelled.')
  await checkScreen(page, 'overview-cancelled')
  await button(page, 'Start a new deal here').click()
  await button(page, 'Start deal').click()
  await expect(button(page, 'Enter the offer')).toBeVisible()
  await button(section(page), /Cancelled/).click()
  await expect(section(page)).toContainText('Cancelled: Buyer backed out')
  await expect(button(page, 'Start a new deal here')).toBeHidden()
})
