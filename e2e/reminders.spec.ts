import type { Locator, Page } from '@playwright/test'
import { button, openTab, section, sheet, startApp } from './steps/app'
import { addDeadline, confirmDateMoves, deadlineRow } from './steps/deadlines'
import { addProperty } from './steps/deals'
import { downloadWith } from './steps/files'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

declare global {
  interface Window {
    rung: Notification[]
  }
}

async function startWithInspectionDeadline(page: Page) {
  await startApp(page, { now: '2025-03-03T18:00:00Z' })
  await addProperty(page)
  await enterTerms(page, { 'Acceptance date': '2025-03-03', 'Inspection days': '10' })
  await openTab(page, 'Deadlines')
}

const download = async (control: Locator) => String((await downloadWith(control)).buffer)

test('acceptance 3: a 10-day inspection contingency makes a deadline, and a reminder is scheduled', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications'])
  await page.addInitScript(() => {
    window.rung = []
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options)
        window.rung.push(this)
      }
    }
  })
  await startWithInspectionDeadline(page)

  const row = deadlineRow(page, 'Inspection contingency')
  await expect(row).toContainText('Mar 13, 2025')
  await expect(row).toContainText('Reminds Wed Mar 12, 9:00 AM')
  await expect(section(page).getByText(/ring only while this page is open/)).toBeVisible()
  await checkScreen(page, 'reminders-on')

  await openTab(page, 'Overview')
  const rung = () => page.evaluate(() => window.rung.map(({ title, body }) => [title, body]))
  await page.clock.setSystemTime(new Date('2025-03-12T13:55:00Z'))
  await page.clock.fastForward('01:00')
  expect(await rung()).toEqual([])
  await page.clock.fastForward('05:00')
  await expect.poll(rung).toEqual([['Inspection contingency', 'Due Thu Mar 13 · 12 Alder Lane']])

  await page.evaluate(() => window.rung[0]!.dispatchEvent(new Event('click')))
  await expect(sheet(page).getByText('Reminder was due Wed Mar 12, 9:00 AM')).toBeVisible()
  await checkScreen(page, 'reminders-sheet')
})

test('blocked notifications say so, and the calendar file keeps its ids', async ({
  page,
  context,
}) => {
  await context.grantPermissions([])
  await startWithInspectionDeadline(page)
  await addDeadline(page, 'Survey; north, east', '3/20/2025')
  await expect(deadlineRow(page, 'Inspection contingency')).toContainText('Notifications are off')
  await checkScreen(page, 'reminders-denied')
  await button(page, 'Enable in Settings').click()
  await expect(sheet(page).getByText(/allow notifications for this site/)).toBeVisible()
  await checkScreen(page, 'reminders-steps')
  await page.keyboard.press('Escape')

  const all = await download(button(page, 'Add all to Calendar'))
  expect(all.match(/DTSTART.*/g)).toEqual([
    'DTSTART;VALUE=DATE:20250313',
    'DTSTART;VALUE=DATE:20250320',
  ])
  expect(all).toContain('SUMMARY:Survey\\; north\\, east · 12 Alder Lane')

  await openTab(page, 'Terms')
  await section(page).getByRole('textbox', { name: 'Inspection days' }).fill('11')
  await button(page, 'Save terms').click()
  await confirmDateMoves(page)
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Inspection contingency')).toContainText('Mar 14, 2025')
  await deadlineRow(page, 'Inspection contingency').click()
  const moved = await download(button(page, 'Add to Calendar'))
  expect(moved).toContain('DTSTART;VALUE=DATE:20250314')
  expect(moved.match(/UID.*/g)).toEqual([all.match(/UID.*/)![0]])
})
