import type { Page } from '@playwright/test'
import { button, choice, fill, openTab, pickNewPerson, section, sheet, startApp } from './steps/app'
import { addProperty } from './steps/deals'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

async function typePerson(page: Page, role: string, details: Record<string, string>) {
  await button(page, 'Add person').click()
  await choice(sheet(page), role).click()
  await fill(sheet(page), details)
  await button(page, 'Save person').click()
}

async function addPerson(page: Page, role: string, details: Record<string, string>) {
  await typePerson(page, role, details)
  await expect(page.getByRole('heading', { name: details.Name, level: 2 })).toBeVisible()
  await button(page, 'Back').click()
}

const dana = {
  Name: 'Dana Ruíz',
  Company: 'Hill Country Mortgage',
  Email: 'dana@example.com',
  Phone: '(512) 555-0100',
}

test('the directory is searched, and a repeated email or phone offers the existing person', async ({
  page,
}) => {
  await startApp(page)
  await openTab(page, 'People')
  await checkScreen(page, 'people-empty')
  await addPerson(page, 'Lender', dana)
  await addPerson(page, 'Attorney', {
    Name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    Company: 'Featherstonehaugh, Cholmondeley & Partners LLP',
  })

  await typePerson(page, 'Agent', { Name: 'D. Ruiz', Phone: '+1 512.555.0100' })
  await expect(sheet(page)).toHaveAccessibleName('Already in People')
  await checkScreen(page, 'person-duplicate')
  await button(page, 'Use Dana Ruíz').click()
  await expect(button(page, /^dana@example.com/)).toBeVisible()
  await button(page, 'Back').click()
  await typePerson(page, 'Buyer', { Name: 'Leo Ruíz', Email: 'Dana <DANA@example.com>' })
  await button(page, 'Keep both').click()
  await button(page, 'Back').click()
  await expect(button(page, /^D\. Ruiz/)).toBeHidden()
  await checkScreen(page, 'people')

  for (const text of ['ruiz HILL', '+1 512-555-0100', '5550100']) {
    await page.getByRole('searchbox').fill('maximiliana')
    await expect(button(page, /^Dana Ruíz/)).toBeHidden()
    await page.getByRole('searchbox').fill(text)
    await expect(button(page, /^Dana Ruíz/)).toBeVisible()
    await expect(button(page, /^Leo Ruíz/)).toBeHidden()
  }
})

test('a participant is picked by role, shows the deal on their card, and cannot be deleted', async ({
  page,
}) => {
  await startApp(page)
  await openTab(page, 'People')
  await addPerson(page, 'Contractor', { Name: 'Abe Roofer' })
  await addPerson(page, 'Lender', dana)
  await openTab(page, 'Deals')
  await addProperty(page, { client: 'Sam Lee' })

  await button(page, 'Add participant').click()
  await choice(sheet(page), 'Lender').click()
  await checkScreen(page, 'participant')
  await button(page, /^Person:/).click()
  await expect(button(sheet(page), / (Ruíz|Lee|Roofer)/)).toHaveText([/Dana/, /Sam/, /Abe/])
  await checkScreen(page, 'person-picker')
  await button(page, /^Dana Ruíz/).click()
  await button(page, 'Add to deal').click()
  await button(page, 'Add participant').click()
  await button(page, /^Person:/).click()
  await pickNewPerson(page, 'Pat Owner')
  await button(page, 'Add to deal').click()
  await expect(button(section(page), /^(Sam|Pat|Dana) /)).toHaveText([
    /Buyer, your client/,
    /Seller/,
    /Lender · Hill Country Mortgage/,
  ])
  await button(page, 'Call Dana Ruíz').scrollIntoViewIfNeeded()
  await checkScreen(page, 'participants')

  await button(page, /^Dana Ruíz/).click()
  await expect(button(page, /^12 Alder Lane/)).toContainText('Lender')
  await checkScreen(page, 'person')
  await button(page, 'Edit person').click()
  await fill(sheet(page), { Name: 'Dana Cole' })
  await checkScreen(page, 'edit-person')
  await button(page, 'Save person').click()
  await button(page, 'Edit person').click()
  await button(page, 'Delete').click()
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'Dana Cole cannot be deleted while linked to 12 Alder Lane (Lender).',
  )
  await checkScreen(page, 'delete-person-refused')
  await button(sheet(page), 'Close').click()
  await button(sheet(page), 'Close').click()

  await button(page, /^12 Alder Lane/).click()
  await button(page, 'Change or remove Dana Cole').click()
  await button(page, 'Remove from deal').click()
  await expect(button(section(page), /^(Sam|Pat|Dana) /)).toHaveText([/Sam/, /Pat/])
  await page.goto('/people')
  await button(page, /^Dana Cole/).click()
  await button(page, 'Edit person').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete for good').click()
  await expect(button(page, /^Abe Roofer/)).toBeVisible()
  await expect(button(page, /^Dana Cole/)).toBeHidden()
})
