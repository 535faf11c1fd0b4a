import { button, choice, fill, openTab, section, sheet, startApp } from './steps/app'
import { approveBid, recordBid, requestBids } from './steps/bids'
import { addProperty } from './steps/deals'
import { makePdf } from './steps/documents'
import { downloadWith } from './steps/files'
import { addFinding } from './steps/inspection'
import { attach, completeRepairWithPhoto, makePhoto } from './steps/repairs'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

const LEAK = 'Water heater leaks'

test('acceptance 9: a repair cannot be complete until a photo is attached', async ({ page }) => {
  await startApp(page)
  await addProperty(page)
  await openTab(page, 'Inspection')
  await addFinding(page, { title: LEAK })
  await openTab(page, 'Repairs')
  await checkScreen(page, 'repairs-empty')
  await button(page, 'Add repair').click()
  await button(page, 'Save repair').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose at least one finding.')
  await page.getByRole('checkbox', { name: LEAK }).click()
  await checkScreen(page, 'new-repair')
  await button(page, 'Save repair').click()

  await button(page, 'Mark complete').click()
  await expect(sheet(page).getByRole('alert')).toContainText('Attach a photo or file')
  await expect(choice(sheet(page), 'Pending')).toBeChecked()
  await checkScreen(page, 'repair-blocked')

  await attach(page, 'Camera', await makePhoto(page))
  await expect(button(page, 'Open Photo 1')).toBeVisible()
  await expect(sheet(page).getByRole('alert')).toBeHidden()
  await button(page, 'Mark complete').click()
  await expect(sheet(page).getByText(/^Completed /)).toBeVisible()

  await page.reload()
  await button(section(page), /Water heater leaks.*Complete/).click()
  await button(page, 'Open Photo 1').click()
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 800)
  await button(page, 'Remove Photo 1').click()
  await button(page, 'Remove').click()
  await expect(page.getByRole('alert')).toContainText('keeps at least one photo or file')
})

test('a repair from a bid is scheduled, evidenced, verified and reopened', async ({ page }) => {
  await startApp(page, { now: '2025-03-20T18:00:00Z' })
  await addProperty(page)
  await enterTerms(page, {
    Price: '412000',
    'Acceptance date': '2025-03-03',
    'Closing date': '2025-04-10',
  })
  await openTab(page, 'Inspection')
  await addFinding(page, { title: LEAK, location: 'Garage' })
  await requestBids(page, { findings: [LEAK], contractors: ['Rivera Plumbing'] })
  await recordBid(page, { contractor: 'Rivera Plumbing', amount: '1850', days: '3' })
  await approveBid(page, 'Rivera Plumbing')

  await openTab(page, 'Repairs')
  const card = button(section(page), /Rivera Plumbing/)
  await card.click()
  await button(page, 'Schedule').click()
  await fill(sheet(page), { 'Scheduled date': 'Apr 9, 2025', Notes: 'Lockbox is on the side gate' })
  await choice(sheet(page), 'Buyer').click()
  await expect(sheet(page)).toContainText('The work would end Apr 11, after closing on Apr 10.')
  await checkScreen(page, 'edit-repair')
  await button(page, 'Save repair').click()
  await expect(choice(sheet(page), 'Scheduled')).toBeChecked()

  const notAPicture = { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('text') }
  await attach(page, 'Photos', notAPicture)
  await expect(sheet(page).getByRole('alert')).toContainText('"notes.png" could not be read')
  await attach(page, 'File', await makePdf(2, 'Invoice.pdf'))
  await button(page, 'Open Invoice.pdf').click()
  await expect(page.locator('[data-page-number="1"] canvas').first()).toBeInViewport()
  await checkScreen(page, 'attachment-pdf')
  expect((await downloadWith(button(page, 'Share Invoice.pdf'))).name).toBe('Invoice.pdf')
  await button(page, 'Close').click()
  await button(page, 'Close').click()
  await expect(card).toContainText('Ends after closing')
  await expect(section(page).getByRole('group', { name: 'Repair totals' })).toContainText(
    'Seller pays$0Buyer pays$1,850Credits$0Unresolved1 finding',
  )
  await checkScreen(page, 'repairs')

  await completeRepairWithPhoto(page)
  await card.click()
  await checkScreen(page, 'repair-complete')
  await button(page, /^Verify at the walkthrough/).click()
  await choice(sheet(page), 'Done').click()
  await expect(sheet(page).getByText(/^You · Mar 20, 2025/)).toBeVisible()
  await checkScreen(page, 'verify-item')
  await button(page, 'Open Photo 1').click()
  await expect(sheet(page)).toContainText('2 of 2')
  await checkScreen(page, 'attachment-photo')
  await button(page, 'Close').click()

  await button(sheet(page), /^Repair/).click()
  await button(page, 'Reopen').click()
  await expect(sheet(page)).toContainText('Its Verify item is unticked.')
  await button(page, 'Reopen repair').click()
  await expect(choice(sheet(page), 'In progress')).toBeChecked()
  await expect(button(page, /^Verify at the walkthrough/)).toContainText('Open')
  await button(sheet(page), /^Water heater leaks/).click()
  await expect(page).toHaveURL(/\/inspection$/)
  await expect(sheet(page)).toHaveAccessibleName(LEAK)
})
