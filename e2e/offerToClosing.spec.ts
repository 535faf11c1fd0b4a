import { chromium, type BrowserContext, type Page, type TestInfo } from '@playwright/test'
import { button, openTab, section, sheet, startApp } from './steps/app'
import { approveBid, bidLine, recordBid, requestBids } from './steps/bids'
import { deadlineRow } from './steps/deadlines'
import { addProperty, moveToStage } from './steps/deals'
import { expectPageShown, goToPage, importPdf, makePdf, type TestFile } from './steps/documents'
import { addFinding } from './steps/inspection'
import { completeRepairWithPhoto, tickAll } from './steps/repairs'
import { enterTerms } from './steps/terms'
import { samplePath } from './support/samples'
import { checkScreen } from './support/screens'
import { expect, test, watchForFaults } from './support/test'

const finding = 'Loose stair railing'

/** Runs one browser process on a profile that outlives it. */
async function inBrowser(testInfo: TestInfo, visit: (page: Page) => Promise<void>) {
  const { baseURL, viewport, locale, timezoneId, channel, launchOptions } = testInfo.project.use
  const options = { ...launchOptions, baseURL, viewport, locale, timezoneId, channel }
  const context: BrowserContext = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    options,
  )
  try {
    const page = await context.newPage()
    const faults = watchForFaults(page, baseURL!)
    await visit(page)
    expect(faults).toEqual([])
  } finally {
    await context.close()
  }
}

async function runToClosing(page: Page, pdf: TestFile | string) {
  await startApp(page, { now: '2025-03-03T15:00:00Z' })
  await addProperty(page, { client: 'Dana Ruiz' })
  await enterTerms(page, {
    Price: '412000',
    'Down payment': '5',
    'Acceptance date': '3/3/2025',
    'Closing date': '4/11/2025',
    'Inspection days': '10',
    Financing: 'Conventional',
  })
  await moveToStage(page, 'Under Contract')
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Inspection contingency')).toContainText('Mar 13')
  await expect(deadlineRow(page, 'Closing')).toContainText('Apr 11')

  await moveToStage(page, 'Inspection')
  await openTab(page, 'Documents')
  await importPdf(page, pdf)
  await button(section(page), /11 pages/).click()
  await expectPageShown(page, 1)
  await goToPage(page, 7)
  await addFinding(page, { title: finding, severity: 'Safety', location: 'Stairs' })
  await button(page, 'Back').click()

  await requestBids(page, { findings: [finding], contractors: ['Omar Haddad', 'Mei Tanaka'] })
  await recordBid(page, { contractor: 'Omar Haddad', amount: '640', days: '3' })
  await recordBid(page, { contractor: 'Mei Tanaka', amount: '815', days: '1' })
  await approveBid(page, 'Omar Haddad')
  await moveToStage(page, 'Repairs')
  await completeRepairWithPhoto(page)

  await moveToStage(page, 'Walkthrough')
  await tickAll(page)
  await moveToStage(page, 'Closing')
  await moveToStage(page, 'Closed')
}

async function expectItAllThere(page: Page) {
  await page.goto('/')
  await button(page, /Closed.*\$412,000.*12 Alder Lane.*Dana Ruiz/).click()
  await expect(
    section(page).getByText(/with 5% down and a conventional loan of \$391,400/),
  ).toBeVisible()
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Inspection contingency')).toContainText('Mar 13')
  await openTab(page, 'Bids')
  await expect(bidLine(page, 'Omar Haddad')).toContainText('Approved')
  await expect(bidLine(page, 'Mei Tanaka')).toContainText('Rejected')

  await openTab(page, 'Repairs')
  await button(section(page), /Complete/).click()
  await expect(sheet(page).locator('img')).toHaveJSProperty('naturalWidth', 800)
  await button(page, 'Close').click()
  await openTab(page, 'Checklist')
  await expect(section(page).getByRole('checkbox', { checked: true }).first()).toBeVisible()
  await expect(section(page).getByRole('checkbox', { checked: false })).toHaveCount(0)
  await openTab(page, 'Activity')
  await expect(section(page).getByText('Stage: Closing → Closed')).toBeVisible()

  await openTab(page, 'Inspection')
  await button(section(page), /page 7/i).click()
  await expectPageShown(page, 7)
}

const pdfs = {
  'a made PDF': () => makePdf(11),
  'the TREC 20-18 contract': () => samplePath('trec-20-18-contract-blank.pdf'),
}

for (const [name, getPdf] of Object.entries(pdfs)) {
  test(`a deal runs from offer to closing with ${name}, and outlives a restart`, async () => {
    const pdf = await getPdf()
    await inBrowser(test.info(), (page) => runToClosing(page, pdf))
    await inBrowser(test.info(), expectItAllThere)
  })
}

test('the sample deal is dated from today, and its Overview leads to what needs attention', async ({
  page,
}) => {
  await startApp(page, { now: '2026-09-15T15:00:00Z' })
  await button(page, 'Load a sample deal').click()
  await expect(section(page).getByText('28 days to go')).toBeVisible()
  await expect(deadlineRow(page, 'Inspection contingency').last()).toContainText('3 days left')
  await checkScreen(page, 'overview')

  await button(page, 'Stage: Inspection').click()
  await expect(sheet(page).getByRole('group', { name: 'Still open' })).toBeVisible()
  await expect(button(page, 'Move to Repairs')).toBeEnabled()
  await checkScreen(page, 'stage')
  await button(page, 'Close').click()

  await button(
    section(page).getByRole('group', { name: 'Needs attention' }),
    /Electrical repairs/,
  ).click()
  await expect(page).toHaveURL(/\/bids/)
  await page.goto('/')
  await expect(button(page, /48 Sample Street.*Inspection contingency.*3 days left/)).toBeVisible()
  await checkScreen(page, 'deals-sample')
})

test('onboarding shows the disclaimer and the ways in', async ({ page }) => {
  await page.addInitScript(
    () => (localStorage['device-settings'] = '{"state":{"theme":"system"},"version":0}'),
  )
  await page.goto('/')
  await expect(page.getByText(/not legal advice/)).toBeVisible()
  await expect(page.getByRole('button')).toHaveText([
    'Use on this device',
    'Sign in',
    'Restore from a backup',
  ])
  await checkScreen(page, 'onboarding')
})
