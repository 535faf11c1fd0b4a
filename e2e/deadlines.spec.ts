import { button, choice, fill, openTab, section, sheet, startApp } from './steps/app'
import { addDeadline, confirmDateMoves, deadlineRow } from './steps/deadlines'
import { addProperty } from './steps/deals'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('acceptance 5: a deadline on July 4 wears the Independence Day badge', async ({ page }) => {
  await startApp(page, { now: '2025-06-20T15:00:00Z' })
  await addProperty(page)
  await openTab(page, 'Deadlines')
  await checkScreen(page, 'deadlines-empty')
  await addDeadline(page, 'Survey', '2025-07-04')
  await expect(
    deadlineRow(page, 'Survey').getByText('Independence Day', { exact: true }),
  ).toBeVisible()
  await addDeadline(page, 'Insurance quote', '7/5/25', { 'Cutoff time': '5 pm' })
  await expect(deadlineRow(page, 'Insurance quote')).toContainText('Sat, Jul 5, 2025 by 5:00 PM')
  await expect(deadlineRow(page, 'Insurance quote').getByText(/^(Weekend|Saturday)$/)).toBeVisible()
})

test('counting, holidays and a fixed date each show what moves before it is saved', async ({
  page,
}) => {
  await startApp(page, { now: '2026-06-19T15:00:00Z' })
  await addProperty(page)
  await enterTerms(page, {
    Price: '400k',
    'Acceptance date': '6/18/2026',
    'Closing date': '7/31/2026',
    'Inspection days': '15',
  })
  await openTab(page, 'Deadlines')
  const inspection = deadlineRow(page, 'Inspection contingency')

  await button(page, /^Calendar days/).click()
  await choice(page, 'Next business day').click()
  await checkScreen(page, 'counting')
  await button(page, 'Save counting').click()
  await expect(button(page, 'Confirm dates')).toBeVisible()
  await checkScreen(page, 'date-moves')
  await confirmDateMoves(page, 'Fri Jul 3 → Mon Jul 6')
  await expect(inspection).toContainText(
    'Acceptance Jun 18 + 15 days = Fri Jul 3, Independence Day (observed) → Mon Jul 6',
  )

  await button(page, 'Usual milestones').click()
  await fill(page, { 'Earnest money, days after acceptance': '4' })
  await checkScreen(page, 'milestones')
  await button(page, /^Add \d deadlines/).click()
  await expect(deadlineRow(page, 'Earnest money')).toContainText('Mon, Jun 22, 2026')
  await checkScreen(page, 'deadlines')

  await inspection.click()
  await button(page, 'Edit').click()
  await checkScreen(page, 'deadline-form')
  await choice(page, /date/i).click()
  await fill(sheet(page), { 'Due date': 'Jul 10, 2026' })
  await button(page, 'Save deadline').click()
  await expect(sheet(page).getByText('Fixed date')).toBeVisible()
  await checkScreen(page, 'deadline')
  await button(page, /^Go back to counting/).click()
  await expect(sheet(page).getByText('Mon, Jul 6, 2026', { exact: true })).toBeVisible()
  await button(page, 'Close').click()

  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await button(page, /^Holidays/).click()
  await button(page, 'Add holiday').click()
  await fill(sheet(page), { Name: 'State day', Date: '7/6/2026' })
  await button(page, 'Save holiday').click()
  await expect(sheet(page).getByText('Mon Jul 6 → Tue Jul 7').first()).toBeVisible()
  await confirmDateMoves(page)
  await expect(page.getByRole('checkbox', { name: 'State day' })).toBeChecked()
  await checkScreen(page, 'holidays')
  await button(page, 'Close').click()
  await openTab(page, 'Due soon')
  await expect(button(page, /^Inspection contingency/)).toContainText('Tue, Jul 7, 2026')
})

test("Due soon lists every deal's dates by the workspace's clock, and ticks them in place", async ({
  page,
}) => {
  await startApp(page, { now: '2026-09-15T15:00:00Z' })
  await openTab(page, 'Due soon')
  await checkScreen(page, 'due-soon-empty')
  await openTab(page, 'Deals')
  await button(page, 'Load a sample deal').click()
  await button(page, 'Back').click()
  await addProperty(page)
  await openTab(page, 'Deadlines')
  await addDeadline(page, 'Survey', '9/14/2026')
  await addDeadline(page, 'Deposit', '9/15/2026')
  await button(page, 'Back').click()

  await openTab(page, 'Due soon')
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(4)
  await expect(button(page, /^Survey/)).toContainText('1 day overdue')
  await expect(button(page, /^Deposit/)).toContainText('Today')
  await expect(button(page, /^Repair: Flashing/)).toContainText('Sep 24')
  await checkScreen(page, 'due-soon')
  await page.getByRole('checkbox', { name: /^Survey/ }).click()
  await expect(button(page, /^Survey/)).toContainText('Done')

  await openTab(page, 'Settings')
  await button(page, /^Default reminder/).click()
  await checkScreen(page, 'reminder-offset')
  await button(page, 'Close').click()
  await button(page, /^Country/).click()
  await checkScreen(page, 'country')
  await button(page, 'Close').click()
  await button(page, /^Time zone/).click()
  await checkScreen(page, 'time-zone')
  await page.getByRole('searchbox').fill('Pacific/Auckland')
  await button(page, /Auckland/).click()

  await openTab(page, 'Due soon')
  await expect(button(page, /^Survey/)).toBeHidden()
  await expect(button(page, /^Deposit/)).toContainText('1 day overdue')
  await button(page, /^Deposit/).click()
  await expect(sheet(page)).toHaveAccessibleName('Deposit')
  await button(page, 'Waive').click()
  await expect(section(page).getByRole('group', { name: 'Finished' })).toContainText('Waived')
})
