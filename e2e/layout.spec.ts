import type { Page } from '@playwright/test'
import { button, choice, field, fill, openTab, section, startApp } from './steps/app'
import { deadlineRow } from './steps/deadlines'
import { documentRow, expectPageShown } from './steps/documents'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

const panel = (page: Page) => page.getByRole('region', { name: 'Companion panel' })
const resize = (page: Page, width: number) => page.setViewportSize({ width, height: 860 })

/** The section's words that are split over two lines. */
const brokenWords = (page: Page) =>
  section(page).evaluate((root) => {
    const broken: string[] = []
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(/[a-z]+/gi)) {
        const range = new Range()
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        if (range.getClientRects().length > 1) broken.push(word)
      }
    }
    return broken
  })

async function openSample(page: Page, width: number) {
  await resize(page, width)
  await startApp(page, { now: '2026-09-15T15:00:00Z' })
  await button(page, 'Load a sample deal').click()
  await expect(section(page).getByText('28 days to go')).toBeVisible()
}

for (const width of [600, 673, 1114]) {
  test(`acceptance 12: at ${width} px a document shows in the panel, beside its list`, async ({
    page,
  }) => {
    await openSample(page, width)
    await expect(panel(page).getByText('Financing contingency', { exact: true })).toBeVisible()
    await openTab(page, 'Documents')
    await documentRow(page, 'Inspection report').click()
    await expect(panel(page).locator('canvas').first()).toBeInViewport()
    await expect(documentRow(page, 'Inspection report')).toBeInViewport()

    const [left, right] = [(await section(page).boundingBox())!, (await panel(page).boundingBox())!]
    expect(left.width).toBeCloseTo(right.width, 0)
    expect(left.x + left.width).toBeLessThan(width / 2)
    expect(right.x).toBeGreaterThan(width / 2)
  })
}

test('acceptance 12: at 599 px a document takes the whole screen', async ({ page }) => {
  await openSample(page, 599)
  await expect(panel(page)).toBeHidden()
  await openTab(page, 'Documents')
  await documentRow(page, 'Inspection report').click()
  await expect(page).toHaveURL(/\/read\//)
})

test('folding keeps the section, the selection and a half-typed form', async ({ page }) => {
  await openSample(page, 673)
  await button(section(page), /^Priya Shah/).click()
  await expect(panel(page).getByText('priya.shah@example.com')).toBeVisible()
  await openTab(page, 'Inspection')
  await button(section(page), /page 3/i).click()
  await expectPageShown(page, 3)
  await checkScreen(page, 'companion')
  await openTab(page, 'Terms')
  await fill(page, { Price: '41' })

  await resize(page, 360)
  await expect(panel(page)).toBeHidden()
  await expect(field(page, 'Price')).toBeInViewport()
  await resize(page, 673)
  await expect(field(page, 'Price')).toHaveValue('41')
  await expectPageShown(page, 3)
  await button(page, 'Close panel').click()
  await expect(panel(page).getByRole('group', { name: 'Next deadlines' })).toBeVisible()
})

test('side buttons take the place of the carousel, and keep an unsaved form', async ({ page }) => {
  await openSample(page, 412)
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await choice(page, 'Side buttons').click()
  await page.goto('/')
  await button(page, /48 Sample Street/).click()
  await openTab(page, 'Terms')
  await expect(page.getByTestId('carousel')).toHaveCount(0)
  await fill(page, { Price: '41' })
  await openTab(page, 'Deadlines')
  await expect(deadlineRow(page, 'Inspection contingency')).toBeVisible()
  await checkScreen(page, 'side-buttons')
  await openTab(page, 'Terms')
  await expect(field(page, 'Price')).toHaveValue('41')

  // The narrowest that a section gets: half of 600 px, less the buttons.
  await resize(page, 600)
  await expect(field(page, 'Price')).toHaveValue('41')
  for (const tab of await page.getByRole('tab').all()) {
    const name = (await tab.getAttribute('aria-label'))!
    await openTab(page, name)
    await expect(panel(page)).toBeVisible()
    await expect.poll(() => brokenWords(page), name).toEqual([])
    if (process.env.SHOTS_DIR)
      await page.screenshot({ path: `${process.env.SHOTS_DIR}/side-600-${name}.png` })
  }
})
