import type { Page } from '@playwright/test'
import { button, choice, field, fill, openTab, section, sheet, startApp } from './steps/app'
import { addContractors, approveBid, bidLine, recordBid } from './steps/bids'
import { addProperty } from './steps/deals'
import { expectPageShown, goToPage, importPdf, makePdf, readDocument } from './steps/documents'
import { addFinding, fillFinding, findingRow, saveAndAddAnother } from './steps/inspection'
import { attach, completeRepairWithPhoto, makePhoto } from './steps/repairs'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

const FLUE = 'Cracked flue liner'
const FLASHING = 'Gap of <1/2"> in the flashing'
const WINDOW = 'Fogged window'

/** Taps a row of the open sheet, and expects the sheet of the record that it leads to. */
async function follow(page: Page, row: RegExp, leadsTo: string | RegExp) {
  await button(sheet(page), row).click()
  await expect(sheet(page)).toHaveAccessibleName(leadsTo)
}

test('a defect goes from page 14 of the report to a tick at the walkthrough', async ({ page }) => {
  test.slow()
  await startApp(page, { now: '2025-03-05T18:00:00Z' })
  await addProperty(page, { client: 'José Muñoz' })
  await enterTerms(page, {
    Price: '412000',
    'Seller concessions': '2000',
    'Acceptance date': '2025-03-03',
    'Closing date': '2025-04-18',
  })

  await test.step('record findings in the viewer', async () => {
    await openTab(page, 'Documents')
    await importPdf(page, await makePdf(16, 'Muñoz inspection.pdf'))
    await readDocument(page, 'Muñoz inspection')
    await goToPage(page, 14)
    await button(page, 'Add finding').click()
    await fillFinding(page, {
      title: FLUE,
      severity: 'Safety',
      location: 'Chimney',
      notes: 'Second tile from the top.\nJosé Muñoz can let you in.',
    })
    await saveAndAddAnother(page)
    await expect(field(page, 'Page')).toHaveValue('14')
    await fillFinding(page, { title: FLASHING, severity: 'Major', location: 'Roof' })
    await button(page, 'Save and add photos').click()
    await attach(page, 'Photos', await makePhoto(page, 'North'), await makePhoto(page, 'East'))
    await expect(button(page, 'Open Photo 2')).toBeVisible()
    await checkScreen(page, 'finding')
    await button(page, 'Close').click()
    await expectPageShown(page, 14)
    await goToPage(page, 15)
    await addFinding(page, { title: WINDOW, location: 'Kitchen' })
    await button(page, 'Back').click()
  })

  await test.step('credit one', async () => {
    await openTab(page, 'Inspection')
    await findingRow(page, WINDOW).click()
    await choice(sheet(page), 'Credit').click()
    await fill(sheet(page), { 'Credit amount': '450' })
    await button(page, 'Save credit').click()
    await expect(choice(sheet(page), 'Credit $450')).toBeChecked()
    await button(page, 'Close').click()
    await checkScreen(page, 'credits')
    await button(page, 'Offer as amendment').click()
    await button(page, 'View amendment').click()
    await expect(sheet(page)).toContainText(/\$2,000.*\$2,450/)
    await button(sheet(page), 'Accept').click()
    await button(page, 'Accept amendment').click()
    await expect(field(page, 'Seller concessions')).toHaveValue('2,450')
    await openTab(page, 'Inspection')
    await expect(section(page)).toContainText('Counted in the seller concessions')
  })

  await test.step('send two out to three contractors', async () => {
    await button(page, 'Select').click()
    for (const title of [FLUE, FLASHING]) await findingRow(page, title).click()
    await button(page, 'Request bids').click()
    await addContractors(page, ['Ana Ruiz', 'Bo Lind', 'Cy Okafor'])
    await fill(sheet(page), { 'Reply by': '3/10/2025' })
    await checkScreen(page, 'request-form')
    await button(page, 'Create and send').click()
    await fill(sheet(page), {
      'Your name': 'Alex Agent',
      Phone: '512-555-0100',
      Email: 'alex@example.com',
    })
    await checkScreen(page, 'profile')
    await button(page, 'Continue').click()

    const preview = page.frameLocator('iframe[title="Preview"]').locator('body')
    for (const text of [
      '12 Alder Lane',
      FLUE,
      FLASHING,
      'page 14',
      'Mar 10, 2025',
      'Alex Agent',
      '512-555-0100',
    ])
      await expect(preview).toContainText(text)
    await expect(preview).not.toContainText(/\$|412|José|Muñoz|Apr 18|Fogged|Ana Ruiz/)
    await expect(preview.getByRole('img')).toHaveCount(2)
    await expect(preview.getByRole('img').first()).toHaveJSProperty('naturalWidth', 720)
    await checkScreen(page, 'request-preview')
    await button(page, 'Print or save as PDF').click()
    await expect(section(page)).toContainText('2 findings · Sent Mar 5 · Reply by Mar 10')
  })

  await test.step('compare, approve, withdraw and approve another', async () => {
    await recordBid(page, { contractor: 'Ana Ruiz', amount: '900', days: '1', leavesOut: [FLUE] })
    await recordBid(page, { contractor: 'Bo Lind', amount: '3,200', days: '6' })
    await expect(section(page).getByText('No reply yet')).toHaveCount(1)
    await recordBid(page, { contractor: 'Cy Okafor', amount: '3,650', days: '3' })
    await expect(bidLine(page, 'Ana Ruiz')).toHaveAccessibleName(
      `Ana Ruiz, $900, 1 day, Partial, Leaves out ${FLUE}`,
    )
    await expect(bidLine(page, 'Bo Lind')).toHaveAccessibleName(/6 days, Lowest$/)
    await expect(bidLine(page, 'Cy Okafor')).toHaveAccessibleName(/3 days, Fastest$/)
    await openTab(page, 'Inspection')
    await expect(button(page, `3 bids: ${FLASHING}`)).toBeVisible()
    await checkScreen(page, 'findings-chain')
    await button(page, `2 bids: ${FLUE}`).click()
    await expect(sheet(page)).toHaveAccessibleName('Chimney and Roof repairs')
    await checkScreen(page, 'request')
    await button(page, 'Close').click()

    await approveBid(page, 'Bo Lind')
    await expect(section(page).getByText('Rejected')).toHaveCount(2)
    await bidLine(page, 'Bo Lind').click()
    await checkScreen(page, 'bid')
    await button(page, 'Withdraw approval').click()
    await button(page, 'Withdraw').click()
    await expect(bidLine(page, 'Bo Lind')).toHaveAccessibleName(/6 days, Lowest$/)
    await expect(section(page).getByText('Rejected')).toHaveCount(0)
    await approveBid(page, 'Cy Okafor')
    await openTab(page, 'Repairs')
    await expect(button(section(page), /Chimney and Roof repairs/)).toHaveText([/Cy Okafor/])
  })

  await completeRepairWithPhoto(page)

  await test.step('walk the chain forwards, then back, and verify it', async () => {
    await openTab(page, 'Inspection')
    await expect(button(page, `Repaired: ${FLUE}`)).toBeVisible()
    await findingRow(page, FLUE).click()
    await follow(page, /^Bid approved/, 'Chimney and Roof repairs')
    await follow(page, /^Cy Okafor, /, 'Bid from Cy Okafor')
    await follow(page, /^Repair: Complete/, 'Chimney and Roof repairs')
    await follow(page, /^Verify at the walkthrough/, /^Verify/)
    await expect(button(page, 'Open Photo 1')).toBeVisible()

    await follow(page, /^Repair\b/, 'Chimney and Roof repairs')
    await follow(page, /^Approved bid/, 'Bid from Cy Okafor')
    await follow(page, /^Bid request/, 'Chimney and Roof repairs')
    await follow(page, new RegExp(`^${FLUE}`), FLUE)
    await checkScreen(page, 'finding-repaired')
    await button(sheet(page), /^Page 14/).click()
    await expectPageShown(page, 14)
    await checkScreen(page, 'reader-with-findings')
    await button(page, '2 findings on this page').click()
    await follow(page, new RegExp(`^${FLUE}`), FLUE)
    await button(page, 'Close').click()
    await button(page, 'Close').click()
    await button(page, 'Back').click()

    await openTab(page, 'Checklist')
    const verify = section(page).getByRole('checkbox', { name: /^Verify/ })
    await verify.click()
    await expect(verify).toBeChecked()
  })

  await openTab(page, 'Activity')
  await choice(section(page), 'Repairs').click()
  await expect(section(page)).toContainText('The approval of its bid was withdrawn')
})
