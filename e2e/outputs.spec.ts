import type { Page } from '@playwright/test'
import { button, fill, openTab, section, sheet } from './steps/app'
import { preview, printedPages } from './steps/printouts'
import { HOSTILE, seedBusyDeal } from './support/busyDeal'
import { checkScreen } from './support/screens'
import { startSeeded } from './support/seeding'
import { expect, test } from './support/test'

const now = '2025-04-16T18:00:00Z'

async function generate(page: Page, output: RegExp) {
  await button(page, 'Generate').click()
  await button(sheet(page), output).click()
}

async function closeSheets(page: Page) {
  while (await sheet(page).isVisible()) await button(sheet(page), 'Close').click()
}

function expectAll(pages: string[], wanted: string[]) {
  const text = pages.join(' ')
  expect(
    wanted.filter((phrase) => !text.includes(phrase)),
    text,
  ).toEqual([])
}

const letterhead = ['Apr 16, 2025', '12 Alder Lane', 'not legal advice', 'Page 1 of']
const summary = [
  'Buyer offers $412,000 with 20% down',
  'Buyer (client) José Muñoz',
  'Ольга Петрова',
  'Inspection contingency Thu, Mar 13, 2025 Done',
  'Fri, Apr 18, 2025 2 days left',
  'Needs attention',
]
const repairs = [
  '1. Double-tapped breaker in the main panel',
  'Safety · Garage · Inspection report, page 4',
  'Outcome: Repaired',
  'Outcome: Credit of $1,200',
  'Omar Haddad $640 Lowest 3 days Approved Mar 12, 2025',
  'Mei Tanaka $815 1 day Fastest Rejected',
  'Mar 18, 2025 – Mar 20, 2025',
  'Photo 2 · Mar 20, 2025',
  'Invoice 1042.pdf',
]

test('each output prints, and a finished checklist lifts the watermark', async ({ page }) => {
  const seed = seedBusyDeal()
  await startSeeded(page, { ...seed, now })
  await button(page, /12 Alder Lane/).click()
  await button(page, 'Generate').click()
  await checkScreen(page, 'generate')

  await button(sheet(page), /^Summary/).click()
  expectAll(await printedPages(page, 'summary'), [...letterhead, ...summary])
  await checkScreen(page, 'summary-preview')
  await closeSheets(page)

  await generate(page, /^Repair record/)
  expectAll(await printedPages(page, 'repair-record'), [...letterhead, ...repairs])
  await expect(
    preview(page)
      .contentFrame()
      .getByRole('img', { name: /^Photo/ }),
  ).toHaveCount(5)
  await closeSheets(page)

  await generate(page, /^Bid request/)
  await checkScreen(page, 'bid-request-choice')
  await button(sheet(page), /^Electrical repairs/).click()
  await fill(sheet(page), { 'Your name': 'Alex Agent', Phone: '512-555-0100' })
  await button(page, 'Continue').click()
  const request = await printedPages(page, 'bid-request')
  expectAll(request, [...letterhead, 'No GFCI protection', 'Report, page 5', 'Alex Agent'])
  expect(request.join()).not.toMatch(/\$|Muñoz|Haddad/)
  await closeSheets(page)

  await generate(page, /^Closing package/)
  await expect(sheet(page).getByRole('listitem')).toHaveText(seed.openItems)
  await checkScreen(page, 'missing-items')
  await button(page, 'Open checklist').click()
  for (const name of seed.openItems) {
    await section(page).getByRole('checkbox', { name }).click()
    await expect(section(page).getByRole('checkbox', { name })).toBeChecked()
  }
  await openTab(page, 'Overview')
  await generate(page, /^Closing package/)
  const whole = await printedPages(page, 'closing-package')
  expectAll(whole, [
    ...letterhead,
    ...summary,
    ...repairs,
    'Price: $405,000 → $412,000',
    'Signed José Muñoz · Signed Mar 3, 2025',
    ...seed.openItems.map((text) => `${text} Done`),
    'Added document “Inspection report”',
    'Prepared by Alex Agent',
    'Approved Mar 12, 2025 · Alex Agent',
  ])
  expect(whole.join()).not.toMatch(/Incomplete|Still missing|lacks|\bYou\b/)
})

test('an unfinished package is watermarked on every page, and owns up to missing photos', async ({
  page,
}) => {
  const seed = seedBusyDeal({ findings: 40, photos: 24 })
  await startSeeded(page, { ...seed, now, photoKeys: seed.photoKeys.slice(2) })
  await button(page, /12 Alder Lane/).click()
  await generate(page, /^Closing package/)
  await button(page, 'Generate anyway').click()
  await expect(sheet(page).getByText(/This copy lacks 2 photos/)).toBeVisible()

  const pages = await printedPages(page, 'incomplete-package')
  expect(pages.length).toBeGreaterThanOrEqual(10)
  for (const text of pages) expect(text).toContain('Incomplete')
  expectAll(pages.slice(0, 1), ['This copy lacks 2 photos', ...seed.openItems])
  expect(pages.join().match(/Photo not available/g)).toHaveLength(2)
  expectAll(pages, [HOSTILE])
  const root = preview(page).contentFrame().locator('html')
  expect(await root.evaluate((html) => html.scrollWidth - html.clientWidth)).toBe(0)
  await checkScreen(page, 'incomplete-preview')
})
