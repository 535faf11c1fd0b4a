import { PDFDocument } from '@cantoo/pdf-lib'
import { button, choice, field, fill, openTab, section, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { expectPageShown, pdfFile, readDocument } from './steps/documents'
import { downloadWith } from './steps/files'
import { capture, photoOfPage } from './steps/scans'
import { checkScreen } from './support/screens'
import { storedFiles } from './support/storedFiles'
import { expect, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await startApp(page, { now: '2025-03-03T18:00:00Z' })
  await addProperty(page)
  await openTab(page, 'Documents')
  await button(page, 'Scan').click()
})

test('three photos become three pages, through an interruption', async ({ page }) => {
  test.slow()
  await expect(page.getByText('No pages yet')).toBeVisible()
  await checkScreen(page, 'scan-empty')
  // Each photo has its own shape, which tells the pages apart in the PDF.
  await capture(page, 'Camera', await photoOfPage(page, 'Blurred', 500, 1000))
  await capture(
    page,
    'Photos',
    await photoOfPage(page, 'Sideways', 1200, 900),
    await photoOfPage(page, 'Stray', 700, 1000),
    await photoOfPage(page, 'Signatures', 1000, 1000),
  )
  await button(page, 'Remove page 3').click()
  await button(page, 'Remove page').click()
  await expect(button(page, 'Save 3 pages')).toBeVisible()
  await capture(page, 'Retake page 1', await photoOfPage(page, 'Addendum', 800, 1200))
  await button(page, 'Rotate page 2').click()
  await button(page, 'Move page 3 up').click()
  await checkScreen(page, 'scan-pages')
  await button(page, 'View page 3').click()
  await checkScreen(page, 'scan-page')

  await page.goto(page.url().replace(/scan$/, 'documents'))
  await button(page, 'Resume scan').click()
  await button(page, 'Save 3 pages').click()
  expect(await storedFiles(page)).toHaveLength(3)
  await fill(page, { Title: 'Signed addendum' })
  await choice(page, 'Addendum').click()
  await checkScreen(page, 'scan-save')
  await button(page, 'Save PDF').click()

  await expect(page.getByText(/cannot read text in a camera scan/)).toBeVisible()
  await expectPageShown(page, 1)
  await checkScreen(page, 'review-scan')
  expect(await storedFiles(page)).toEqual([expect.stringMatching(/\.pdf$/)])

  await button(page, 'Next page').click()
  await button(page, 'Enter a term').click()
  await choice(page, 'Earnest money').click()
  await fill(page, { 'Earnest money': 'plenty' })
  await button(page, 'Save term').click()
  await expect(field(page, 'Earnest money')).toHaveAttribute('aria-invalid', 'true')
  await checkScreen(page, 'review-term')
  await fill(page, { 'Earnest money': '5,000' })
  await button(page, 'Save term').click()
  await button(page, 'Add a deadline').click()
  await fill(page, { Title: 'Survey due', 'Due date': '3/20/2025' })
  await checkScreen(page, 'review-deadline')
  await button(page, 'Save deadline').click()
  await expect(button(page, 'Save deadline')).toBeHidden()

  await button(page, 'Back').click()
  await expect(button(page, 'Scan')).toBeVisible()
  await readDocument(page, 'Signed addendum')
  const pdf = await PDFDocument.load((await downloadWith(button(page, 'Share'))).buffer)
  expect(
    pdf.getPages().map((sheet) => [sheet.getWidth(), sheet.getHeight(), sheet.getRotation().angle]),
  ).toEqual([
    [528, 792, 0],
    [792, 792, 0],
    [792, 594, 90],
  ])

  await button(page, 'Back').click()
  await openTab(page, 'Deadlines')
  await expect(section(page)).toContainText('Survey due')
  await openTab(page, 'Activity')
  await expect(section(page).getByText('From "Signed addendum", page 2')).toHaveCount(2)
  await expect(section(page)).toContainText('Earnest money: blank → $5,000')
})

test('a file that is no picture is refused, and a discarded scan leaves nothing', async ({
  page,
}) => {
  await capture(page, 'Camera', await photoOfPage(page, 'Addendum'))
  await capture(page, 'Photos', { ...pdfFile('notes.png', 'not a picture'), mimeType: 'image/png' })
  await expect(page.getByRole('alert')).toContainText('"notes.png" could not be read')
  const poster = '<svg xmlns="http://www.w3.org/2000/svg" width="16000" height="16000"/>'
  await capture(page, 'Photos', { ...pdfFile('poster.svg', poster), mimeType: 'image/svg+xml' })
  await expect(page.getByRole('alert')).toContainText('"poster.svg" is too large')
  await expect(button(page, 'Save 1 page')).toBeVisible()
  await button(page, 'Discard').click()
  await button(page, 'Discard scan').click()
  await expect(page.getByText('No pages yet')).toBeVisible()
  expect(await storedFiles(page)).toEqual([])
})
