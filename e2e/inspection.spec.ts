import { button, choice, field, fill, openTab, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { expectPageShown, importPdf, makePdf } from './steps/documents'
import { fillFinding, findingRow, saveAndAddAnother } from './steps/inspection'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('findings keep their page, sort by severity, and are filtered and settled in bulk', async ({
  page,
}) => {
  await startApp(page)
  await addProperty(page)
  await openTab(page, 'Documents')
  await importPdf(page, await makePdf(12))
  await openTab(page, 'Inspection')

  await button(page, 'Add finding').click()
  await expect(button(page, 'Source document: Inspection report')).toBeVisible()
  await fillFinding(page, { title: 'Thin insulation', location: 'Attic' })
  await fill(sheet(page), { Page: '13' })
  await button(page, 'Save').click()
  await expect(sheet(page).getByRole('alert')).toHaveText('That document has only 12 pages.')
  await checkScreen(page, 'finding-form')
  await fill(sheet(page), { Page: '3' })
  await saveAndAddAnother(page)
  await expect(field(page, 'Location')).toHaveValue('Attic')
  await expect(field(page, 'Page')).toHaveValue('3')
  await fillFinding(page, {
    title: 'Lifted shingles along the north ridge, with nails showing',
    severity: 'Major',
    location: 'Roof',
  })
  await saveAndAddAnother(page)
  await fillFinding(page, { title: 'Open junction box', severity: 'Safety', location: 'at' })
  await choice(sheet(page), 'Attic').click()
  await fill(sheet(page), { Page: '9' })
  await checkScreen(page, 'finding-form-suggesting')
  await button(page, 'Save').dblclick()

  await expect(choice(page, 'All 3')).toBeVisible()
  const topOf = async (title: string) => (await findingRow(page, title).boundingBox())!.y
  await expect(async () => {
    expect(await topOf('Open junction box')).toBeLessThan(await topOf('Lifted shingles'))
    expect(await topOf('Lifted shingles')).toBeLessThan(await topOf('Thin insulation'))
  }).toPass()
  await checkScreen(page, 'findings')
  await button(page, 'Open page 9 of Inspection report').click()
  await expectPageShown(page, 9)
  await button(page, 'Back').click()

  await choice(page, 'Safety 1').click()
  await expect(findingRow(page, 'Thin insulation')).toBeHidden()
  await choice(page, 'All 3').click()
  await button(page, 'Filter').click()
  await choice(sheet(page), 'Attic 2').click()
  await choice(sheet(page), 'Open 2').click()
  await checkScreen(page, 'findings-filter')
  await button(page, 'Show 2 findings').click()
  await button(page, 'Select').click()
  await button(page, 'Select all').click()
  await checkScreen(page, 'findings-selected')
  await button(page, 'Set outcome').click()
  await checkScreen(page, 'findings-outcome')
  await button(sheet(page), 'Accepted as is').click()
  await button(page, 'Clear filters').click()
  await expect(findingRow(page, 'Thin insulation')).toContainText('Accepted as is')
  await expect(findingRow(page, 'Lifted shingles')).toContainText('Roof · Open')

  await findingRow(page, 'Lifted shingles').click()
  await button(page, 'Edit finding').click()
  await fill(sheet(page), { Title: 'Lifted shingles' })
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog', { name: 'Lifted shingles', exact: true })).toBeVisible()
  await button(page, 'Delete finding').click()
  await expect(sheet(page)).toContainText('Nothing depends on it')
  await button(page, 'Delete for good').click()
  await expect(choice(page, 'All 2')).toBeVisible()
})
