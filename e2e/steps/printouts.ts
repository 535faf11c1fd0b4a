import { writeFileSync } from 'node:fs'
import { expect, type Page } from '@playwright/test'
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { button } from './app'

export const preview = (page: Page) => page.locator('iframe[title="Preview"]')

/** Prints the previewed page as the browser's dialog would, and gives the text of each sheet. */
export async function printedPages(page: Page, name: string) {
  await expect(button(page, 'Print or save as PDF')).toBeEnabled()
  const printer = await page.context().newPage()
  await printer.setContent((await preview(page).getAttribute('srcdoc'))!)
  const bytes = await printer.pdf({ preferCSSPageSize: true })
  await printer.close()
  if (process.env.SHOTS_DIR) writeFileSync(`${process.env.SHOTS_DIR}/${name}.pdf`, bytes)

  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise
  const pages: string[] = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent()
    const lines = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
    pages.push(lines.join('').replace(/\s+/g, ' '))
  }
  await pdf.destroy()
  return pages
}
