import { expect, type Page } from '@playwright/test'
import { button, choice, openTab, section, sheet } from './app'
import type { TestFile } from './documents'
import { pickWith } from './files'

/** A PNG drawn by the browser. Each label gives different bytes. */
export async function makePhoto(page: Page, label = 'Done') {
  const dataUrl = await page.evaluate((text) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 })
    const pen = canvas.getContext('2d')!
    pen.fillStyle = 'tan'
    pen.fillRect(0, 0, 800, 600)
    pen.fillStyle = 'sienna'
    pen.fill(new Path2D('M0 420L400 120L800 420V600H0z'))
    pen.fillStyle = 'white'
    pen.font = '96px sans-serif'
    pen.textAlign = 'center'
    pen.fillText(text, 400, 480)
    return canvas.toDataURL()
  }, label)
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64')
  return { name: `${label}.png`, mimeType: 'image/png', buffer }
}

/** In an open finding, repair or checklist item. */
export async function attach(
  page: Page,
  source: 'Camera' | 'Photos' | 'File',
  ...files: TestFile[]
) {
  await pickWith(button(sheet(page), source), files)
}

/** Completes the repair that `title` names, or else the first one, and closes its sheet. */
export async function completeRepairWithPhoto(page: Page, title: RegExp = / pays/) {
  await openTab(page, 'Repairs')
  await button(section(page), title).first().click()
  await attach(page, 'Camera', await makePhoto(page))
  await expect(button(page, 'Open Photo 1')).toBeVisible()
  await button(page, 'Mark complete').click()
  await expect(button(page, 'Reopen')).toBeVisible()
  await button(page, 'Close').click()
}

/** Ticks every open item of both lists. */
export async function tickAll(page: Page) {
  await openTab(page, 'Checklist')
  const progress = section(page).getByRole('progressbar')
  const count = async (name: string) => Number(await progress.getAttribute(`aria-value${name}`))
  const unticked = section(page).getByRole('checkbox', { checked: false })
  for (const list of ['Walkthrough', 'Closing']) {
    await choice(section(page), list).click()
    await expect(progress).toHaveAccessibleName(`${list} progress`)
    const total = await count('max')
    for (let done = await count('now'); done < total; done++) {
      // The list reuses its rows as it scrolls, so the box is held by its name.
      const name = (await unticked.first().getAttribute('aria-label'))!
      await section(page).getByRole('checkbox', { name, exact: true }).click()
      await expect(progress).toHaveAttribute('aria-valuenow', String(done + 1))
    }
  }
}
