import { button, choice, fill, openTab, section, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { chooseFiles, expectPageShown, makePdf } from './steps/documents'
import { attach, makePhoto, tickAll } from './steps/repairs'
import { enterTerms } from './steps/terms'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('a checklist fits its deal, and is edited, ordered, evidenced and ticked', async ({
  page,
}) => {
  await startApp(page)
  await addProperty(page, { type: 'Land' })
  await enterTerms(page, { Financing: 'Cash', Price: '90000' })
  await openTab(page, 'Checklist')
  const rows = section(page).getByRole('checkbox')
  await expect(rows).toHaveCount(3)

  await button(page, 'Add item').click()
  await button(page, 'Save item').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('Say what needs checking.')
  await fill(page, { 'What to check': 'Well cap is locked' })
  await checkScreen(page, 'new-item')
  await button(page, 'Save item').click()
  await button(page, 'Reorder').click()
  await button(page, 'Move up: Well cap is locked').click()
  await expect(button(page, 'Move down: Well cap is locked')).toBeEnabled()
  await checkScreen(page, 'checklist-reorder')
  await button(page, 'Finish').click()

  await button(page, /^Boundaries/).click()
  await choice(sheet(page), 'Not applicable').click()
  await button(page, 'Close').click()
  await button(page, /^Land is in/).click()
  await button(page, 'Delete item').click()
  await button(page, 'Delete item').click()
  await expect(sheet(page)).toBeHidden()

  await button(page, /^Well cap/).click()
  await button(page, 'Edit item').click()
  await fill(page, { 'What to check': 'Well cap is on and locked' })
  await button(page, 'Save item').click()
  await attach(page, 'Photos', await makePhoto(page, 'Well'), await makePhoto(page, 'Cap'))
  await expect(button(page, 'Open Photo 2')).toBeVisible()
  await button(page, 'Link a document').click()
  await button(page, /^Document:/).click()
  await chooseFiles(page, await makePdf(1, 'Well report.pdf'))
  await button(page, 'Save link').click()
  await expect(button(page, 'Unlink Well report')).toBeVisible()
  await checkScreen(page, 'checklist-item')
  await button(page, /^Well report/).click()
  await expectPageShown(page, 1)
  await button(page, 'Back').click()

  await page.reload()
  await expect(rows.first()).toHaveAccessibleName('Well cap is on and locked')
  await expect(button(page, /^Well cap/)).toContainText('3 attachments')
  await rows.first().click()
  await expect(section(page).getByText('1 of 2 done')).toBeVisible()
  await checkScreen(page, 'checklist')

  await choice(section(page), 'Closing').click()
  await expect(button(page, 'Proof of funds on file')).toBeVisible()
  await tickAll(page)
  await expect(section(page).getByText('11 of 11 done')).toBeVisible()
  await checkScreen(page, 'checklist-closing')
})
