import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib'
import { expect, type Page } from '@playwright/test'
import { button, openTab } from './app'
import { importPdf, pdfFile, type TestFile } from './documents'
import { pickWith } from './files'

/** A photo of a printed page, drawn by the browser. */
export async function photoOfPage(page: Page, heading: string, width = 900, height = 1200) {
  const dataUrl = await page.evaluate(
    ({ text, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      const pen = canvas.getContext('2d')!
      pen.fillStyle = 'ivory'
      pen.fillRect(0, 0, size.width, size.height)
      pen.fillStyle = 'black'
      pen.font = 'bold 80px serif'
      pen.fillText(text, 80, 160)
      pen.fillStyle = 'gray'
      for (let y = 240; y < size.height - 80; y += 56) pen.fillRect(80, y, size.width - 160, 12)
      return canvas.toDataURL()
    },
    { text: heading, width, height },
  )
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64')
  return { name: `${heading}.png`, mimeType: 'image/png', buffer }
}

/** On the Scan screen, taps Camera, Photos or a Retake button, and hands it these photos. */
export async function capture(page: Page, source: string, ...photos: TestFile[]) {
  await pickWith(button(page, source), photos)
  await expect(page.getByLabel('Adding pages')).toBeHidden()
}

/** A PDF with these lines on each page. */
export async function pdfSaying(name: string, pages: string[][]) {
  const pdf = await PDFDocument.create()
  const font = await pdf.embedFont(StandardFonts.Helvetica)
  for (const lines of pages) {
    const text = { x: 60, y: 720, size: 14, lineHeight: 28, font }
    pdf.addPage([612, 792]).drawText(lines.join('\n'), text)
  }
  return pdfFile(name, await pdf.save())
}

/** Imports a deal's first document and opens its Scan Review. */
export async function importAndReview(page: Page, file: TestFile | string, title: RegExp) {
  await openTab(page, 'Documents')
  await importPdf(page, file)
  await page.getByRole('button', { name: title }).first().click()
  await button(page, 'Review terms').click()
  await expect(page.getByRole('heading', { name: 'Scan Review' })).toBeVisible()
}

export const suggestion = (page: Page, label: string) =>
  page.getByRole('group', { name: new RegExp(`^${label}.* suggestion$`, 'i') })

/** The viewer stays mounted behind Scan Review, with pages of its own. */
export async function expectPageInReview(page: Page, number: number) {
  await expect(button(page, new RegExp(`^Page ${number} of`))).toBeVisible()
  await expect(page.locator(`[data-page-number="${number}"] canvas:visible`)).toBeInViewport()
}
