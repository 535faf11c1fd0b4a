import { PDFDocument } from '@cantoo/pdf-lib'
import {
  button,
  choice,
  field,
  openTab,
  pickNewPerson,
  section,
  sheet,
  startApp,
} from './steps/app'
import { addProperty } from './steps/deals'
import {
  documentRow,
  expectPageShown,
  goToPage,
  importPdf,
  makePdf,
  pdfFile,
  readDocument,
} from './steps/documents'
import { addFinding } from './steps/inspection'
import { checkScreen } from './support/screens'
import { sha256, shareOut, storedFiles } from './support/storedFiles'
import { expect, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await startApp(page, { now: '2025-03-03T18:00:00Z' })
  await addProperty(page)
  await openTab(page, 'Documents')
})

test('documents are renamed, given a status, filtered, searched and deleted', async ({ page }) => {
  const report = await makePdf(4)
  await importPdf(page, report)
  await importPdf(page, await makePdf(1, 'scan0042.pdf'))
  const title = 'Côte <b>survey</b>: lot 4/5, with the easement along the north fence'

  await button(page, 'Details of Scan0042').click()
  await choice(sheet(page), 'Signed').click()
  await button(page, 'Edit title and category').click()
  await field(page, 'Title').fill(' ')
  await button(page, 'Save document').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('Enter a title.')
  await field(page, 'Title').fill(title)
  await choice(sheet(page), 'Disclosure').click()
  await checkScreen(page, 'document-edit')
  await button(page, 'Save document').click()
  await expect(sheet(page).getByRole('heading', { name: title })).toBeVisible()
  expect((await shareOut(page)).name).toMatch(/^Côte b survey b lot 4 5, .*\.pdf$/)
  await button(page, 'Close').click()
  await expect(documentRow(page, title)).toContainText(/Disclosure · 1 page.*Signed/)

  await button(page, 'Filter documents').click()
  await checkScreen(page, 'documents')
  await choice(section(page), 'Inspection').click()
  await expect(documentRow(page, title)).toBeHidden()
  await expect(documentRow(page, 'Inspection report')).toBeVisible()
  await choice(section(page), 'Signed').click()
  await expect(page.getByText('No documents match')).toBeVisible()
  await button(page, 'Show all').click()
  await page.getByRole('searchbox', { name: 'Search documents' }).fill('COTE fence')
  await expect(documentRow(page, 'Inspection report')).toBeHidden()

  await readDocument(page, title)
  await button(page, 'Document details').click()
  await button(page, 'Delete document').click()
  await button(page, 'Delete').click()
  await expect(documentRow(page, 'Inspection report')).toBeVisible()
  await expect(documentRow(page, title)).toBeHidden()
  await expect.poll(() => storedFiles(page)).toEqual([`${sha256(report.buffer)}.pdf`])
})

test('a document is routed through two signers', async ({ page }) => {
  await importPdf(page, await makePdf(2, 'Contract.pdf'))
  await button(page, 'Details of Contract').click()
  await expect(sheet(page)).toContainText('The app sends no signing requests.')
  for (const name of ['Sam Okafor', 'Dana Ruiz']) {
    await button(page, 'Add signer').click()
    await pickNewPerson(page, name)
  }
  await button(page, /^2\. Dana Ruiz/).click()
  await button(page, 'Move earlier').click()
  await expect(sheet(page)).toContainText('Signer 1 of 2')
  await checkScreen(page, 'document-signer')
  await button(page, 'Done').click()
  await button(page, 'Mark sent: Dana Ruiz').dblclick({ delay: 80 })
  await expect(button(page, /^1\. Dana Ruiz/)).toContainText(/SentMar 3, 2025, 12:0\d PM/)
  await checkScreen(page, 'document-details')

  await page.clock.setSystemTime(new Date('2025-03-06T15:00:00Z'))
  await page.reload()
  await expect(documentRow(page, 'Contract')).toContainText('SentWaiting on Dana Ruiz, 3 days')
  await checkScreen(page, 'documents-waiting')
  await openTab(page, 'Overview')
  await button(page, /Contract: Waiting on Dana Ruiz, 3 days/).click()
  await button(page, 'Mark signed: Dana Ruiz').click()
  await expect(choice(sheet(page), 'Partially signed')).toBeChecked()

  await button(page, /^2\. Sam Okafor/).click()
  await choice(sheet(page), 'Declined').click()
  await button(page, 'Done').click()
  await button(page, 'Close').click()
  await openTab(page, 'Overview')
  await button(page, /Contract: Declined by Sam Okafor/).click()
  await button(page, /^2\. Sam Okafor/).click()
  await choice(sheet(page), 'Signed').click()
  await button(page, 'Done').click()
  await expect(choice(sheet(page), 'Signed')).toBeChecked()

  await choice(sheet(page), 'Void').click()
  await button(page, /^2\. Sam Okafor/).click()
  await button(page, 'Remove signer').click()
  await expect(button(page, /^2\. Sam Okafor/)).toBeHidden()
  await expect(choice(sheet(page), 'Void')).toBeChecked()
})

test('a 300-page report opens at page 212 without drawing the others', async ({ page }) => {
  await importPdf(page, await makePdf(300))
  await readDocument(page, 'Inspection report')
  await page.goto(page.url().replace('page=1', 'page=212'))
  await expectPageShown(page, 212)
  await expect(page.getByText('Inspection report, sheet 212')).toBeInViewport()
  const drawn = await page
    .locator('[data-page-number]:has(canvas)')
    .evaluateAll((pages) => pages.map((element) => Number(element.dataset.pageNumber)))
  expect(drawn.filter((number) => Math.abs(number - 212) > 3)).toEqual([])

  const width = async () => (await page.locator('[data-page-number="212"]').boundingBox())!.width
  const fitted = await width()
  await button(page, 'Zoom in').click()
  await expect.poll(width).toBeCloseTo(fitted * 1.5, -1)
  await expectPageShown(page, 212)
  await button(page, 'Zoom out').click()
  await button(page, 'Next page').click()
  await expectPageShown(page, 213)
  await checkScreen(page, 'reader')

  await button(page, /^Page \d+ of 300/).click()
  await field(page, 'Page').fill('301')
  await button(page, 'Go').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('Enter a page from 1 to 300.')
  await checkScreen(page, 'reader-jump')
  await button(page, 'Close').click()
  await goToPage(page, 300)
  await goToPage(page, 7)
  await page.getByRole('group', { name: 'Pages' }).evaluate((pages) => pages.scrollTo(0, 0))
  await expectPageShown(page, 1)
  await goToPage(page, 7)
})

test('a locked PDF is stored, and the reader asks for its password', async ({ page }) => {
  const pdf = await PDFDocument.load((await makePdf(3, 'Payoff letter')).buffer)
  pdf.encrypt({ userPassword: 'alder lane', ownerPassword: 'lender' })
  await importPdf(page, pdfFile('Payoff letter.pdf', await pdf.save()))
  await documentRow(page, 'Payoff letter').click()

  const password = page.getByLabel('Password', { exact: true })
  await password.fill('elm street')
  await password.press('Enter')
  await expect(page.getByText('That password did not open it.')).toBeVisible()
  await checkScreen(page, 'reader-password')
  await password.fill('alder lane')
  await button(page, 'Open').click()
  await expect(page.getByText('Payoff letter, sheet 1')).toBeInViewport()
  await button(page, 'Back').click()
  await expect(documentRow(page, 'Payoff letter')).toContainText('3 pages')
})

test('a document lists what cites it, and stays with its property', async ({ page }) => {
  const report = await makePdf(6)
  await importPdf(page, report)
  await readDocument(page, 'Inspection report')
  await goToPage(page, 4)
  await addFinding(page, { title: 'Cracked flue', severity: 'Safety' })
  await button(page, 'Document details').click()
  await expect(sheet(page).getByRole('group', { name: 'Cited by' })).toContainText(
    'Cracked flueFinding · page 4',
  )
  await button(page, 'Close').click()
  await button(page, 'Back').click()
  const firstDeal = page.url()

  await openTab(page, 'Overview')
  await button(page, 'Add another deal').click()
  await button(page, 'Start deal').click()
  await expect(button(page, /^Buyer side/)).toBeVisible()
  await openTab(page, 'Documents')
  await button(page, /^Attach from this property/).click()
  await checkScreen(page, 'documents-earlier')
  await button(page, 'Attach Inspection report').click()
  await expect(documentRow(page, 'Inspection report')).toBeVisible()
  await expect(button(page, /^Attach from this property/)).toBeHidden()
  const secondDeal = page.url()

  await page.goto(firstDeal)
  await button(page, 'Details of Inspection report').click()
  await button(page, 'Delete document').click()
  await expect(sheet(page)).toContainText('These stay, and lose their linkCracked flue')
  await checkScreen(page, 'document-delete')
  await button(page, 'Delete').click()
  await openTab(page, 'Inspection')
  await expect(section(page)).toContainText('Cracked flue')
  await expect(section(page)).not.toContainText('Inspection report')

  await page.goto(secondDeal)
  await readDocument(page, 'Inspection report')
  expect((await shareOut(page)).hash).toBe(sha256(report.buffer))
})
