// Takes the README's pictures from the real web build, with the sample deal and two typed ones.
import { chromium } from '@playwright/test'
import { startTestServer } from '../backend/tests/support/testServer'
import { findBrowser } from '../scripts/browser'
import { button, openTab, section, startApp } from './steps/app'
import { addProperty, moveToStage } from './steps/deals'
import { expectPageShown } from './steps/documents'
import { enterTerms } from './steps/terms'

const server = await startTestServer()
const browser = await chromium.launch({ executablePath: findBrowser(), channel: 'chromium' })
const page = await browser.newPage({
  baseURL: server.url,
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 1.5,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['notifications'],
})

async function picture(name: string) {
  await page.mouse.move(0, 0)
  // Long enough for a toast to leave.
  await page.waitForTimeout(5000)
  await page.screenshot({ path: `docs/images/${name}.png` })
}

try {
  await startApp(page, { now: '2026-09-15T15:00:00Z' })
  await button(page, 'Load a sample deal').click()
  await picture('overview')
  await openTab(page, 'Deadlines')
  await picture('deadlines')
  const sampleUrl = page.url()
  await button(page, 'Back').click()

  await addProperty(page, { address: '88 Juniper Court', type: 'Condo', client: 'Noor Haddad' })
  await enterTerms(page, {
    Price: '289k',
    'Acceptance date': 'Sep 11, 2026',
    'Closing date': 'Oct 16, 2026',
    'Inspection days': '10',
  })
  await moveToStage(page, 'Under Contract')
  await button(page, 'Back').click()
  await addProperty(page, { address: '7 Quarry Road', side: 'Seller', client: 'Luis Ortega' })
  await button(page, 'Back').click()
  await picture('deals')

  await page.setViewportSize({ width: 1114, height: 720 })
  await page.goto(sampleUrl)
  await openTab(page, 'Inspection')
  await button(section(page), /page 3/i).click()
  await expectPageShown(page, 3)
  await picture('unfolded')
} finally {
  await browser.close()
  await server.close()
}
