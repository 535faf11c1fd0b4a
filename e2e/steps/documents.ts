import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib'
import { expect, type Page } from '@playwright/test'
import { button, field, section } from './app'
import { pickWith } from './files'

export interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

export const pdfFile = (name: string, bytes: Uint8Array | string): TestFile => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
})

/** A PDF whose pages read "<name>, sheet 1" and so on, so that no two names share a file. */
export async function makePdf(pages: number, name = 'Inspection report.pdf') {
  const pdf = await PDFDocument.create()
  const font = await pdf.embedFont(StandardFonts.Helvetica)
  for (let number = 1; number <= pages; number++) {
    const text = `${name.replace(/\.pdf$/, '')}, sheet ${number}`
    pdf.addPage([612, 792]).drawText(text, { x: 60, y: 700, size: 24, font })
  }
  return pdfFile(name, await pdf.save())
}

/** Taps Import PDF, in the Documents section or the document picker, and picks these files. */
export async function chooseFiles(page: Page, files: TestFile | TestFile[] | string | string[]) {
  await pickWith(button(page, 'Import PDF'), files)
}

/** In the Documents section, imports a made file or a path. */
export async function importPdf(page: Page, file: TestFile | string) {
  const rows = section(page).getByRole('button', { name: /^Details of / })
  await expect(button(page, 'Import PDF')).toBeVisible()
  const before = await rows.count()
  await chooseFiles(page, file)
  await expect(rows).toHaveCount(before + 1)
  await expect(button(page, 'Import PDF')).toBeVisible()
}

export const documentRow = (page: Page, title: string) =>
  section(page)
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })

/** Waits until the reader has drawn a page and names it in its bar. */
export async function expectPageShown(page: Page, number: number) {
  await expect(button(page, new RegExp(`^Page ${number} of`))).toBeVisible()
  await expect(page.locator(`[data-page-number="${number}"] canvas`).first()).toBeInViewport()
}

export async function readDocument(page: Page, title: string) {
  await documentRow(page, title).click()
  await expectPageShown(page, 1)
}

export async function goToPage(page: Page, number: number) {
  await button(page, /^Page \d+ of/).click()
  await field(page, 'Page').fill(String(number))
  await button(page, 'Go').click()
  await expectPageShown(page, number)
}
