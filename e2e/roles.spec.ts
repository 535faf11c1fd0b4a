import type { Locator, Page } from '@playwright/test'
import { createSharedWorkspace, inviteAndJoin, signUp } from './steps/accounts'
import { button, field, openTab, section, sheet } from './steps/app'
import { addProperty, moveToStage } from './steps/deals'
import { expectPageShown } from './steps/documents'
import { downloadWith } from './steps/files'
import { logOffer } from './steps/offers'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

const findings = 'Double-tapped breaker|Outlets lack|Flashing lifted|Slow drain'
const sampleCard = (page: Page) => button(page, /\$412,000/)

/** Fails on any control that is enabled and is not known to only read, export or navigate. */
async function expectOnly(place: Locator, readers: string) {
  const allowed = new RegExp(`^(Close$|${readers})`)
  const others = async () => {
    const names = await place
      .locator('button, input, textarea, [role=button], [role=radio], [role=checkbox]')
      .evaluateAll((controls) =>
        controls
          .filter((one) => !one.matches(':disabled, [readonly], [aria-disabled=true]'))
          .map((one) => (one.ariaLabel ?? (one as HTMLElement).innerText).replace(/\s+/g, ' ')),
      )
    return names.filter((name) => !allowed.test(name))
  }
  await expect.poll(others).toEqual([])
}

async function expectSheet(page: Page, opener: RegExp, locked: string | RegExp, readers = '$.') {
  await button(page, opener).first().click()
  await expect(button(sheet(page), locked).first()).toBeDisabled()
  await expectOnly(sheet(page), readers)
  await button(page, 'Close').click()
}

async function expectSection(page: Page, name: string, locked: string | RegExp, readers: string) {
  await openTab(page, name)
  await expect(button(section(page), locked).first()).toBeDisabled()
  await expectOnly(section(page), readers)
}

/** A reload syncs at once, where waiting for the timer would be slow. */
const catchUp = (page: Page, shown: Locator) =>
  expect(async () => {
    if (!(await shown.isVisible())) await page.reload()
    await expect(shown).toBeVisible({ timeout: 8000 })
  }).toPass()

async function startWithSample(owner: Page) {
  await signUp(owner, 'Olive Owner')
  await createSharedWorkspace(owner)
  await button(owner, 'Load a sample deal').click()
  await expect(button(owner, 'Stage: Inspection')).toBeVisible()
}

test('a viewer can read and export a deal, and edit nothing', async ({
  page: owner,
  newDevice,
}) => {
  test.slow()
  await startWithSample(owner)
  await logOffer(owner, 'Amendment', { Price: '409000' })
  await button(owner, 'Back').click()
  const page = await newDevice()
  await inviteAndJoin(owner, page, 'Vic Viewer', 'Viewer')

  await expect(button(page, 'Add property')).toBeDisabled()
  await sampleCard(page).click()
  await expect(page.getByText('Read-only: you are a viewer')).toBeVisible()
  await expect(button(page, /^Stage:/)).toHaveCount(0)
  await checkScreen(page, 'viewer-overview')

  const deadlines = '\\w+ contingency|Closing'
  const people = '(\\w\\w|Call) (Dana Ruiz|Priya Shah)'
  await expectSection(
    page,
    'Overview',
    'Add another deal',
    `Electrical|See all|${deadlines}|${people}`,
  )
  await expectSheet(page, /^Deal menu$/, 'Edit property')

  await openTab(page, 'Terms')
  await expect(field(page, 'Price')).not.toBeEditable()
  await expectOnly(section(page), "Buyer's amendment")
  await expectSheet(page, /^Buyer's amendment/, /^Accept/)

  await expectSection(page, 'Deadlines', 'Add deadline', `${deadlines}|Add all to Calendar`)
  await expectSheet(page, /^Inspection contingency/, 'Mark done', 'Add to Calendar')
  expect((await downloadWith(button(page, 'Add all to Calendar'))).name).toMatch(/\.ics$/)

  const steps = '2 bids|Repair'
  const filters = 'All|Safety|Major|Minor|Filter'
  await expectSection(
    page,
    'Inspection',
    'Add finding',
    `${findings}|${steps}|${filters}|Open page`,
  )
  await expectSheet(page, /^Slow drain/, /^Edit/, 'Page 4')

  const bidders = 'Omar Haddad|Mei Tanaka'
  await expectSection(page, 'Bids', 'New bid request', `Electrical repairs|${bidders}`)
  await expectSheet(page, /^Omar Haddad/, 'Approve bid', `${findings}|Bid request|Contractor`)
  await expectSheet(page, /^Electrical repairs/, /^Edit/, `${findings}|${bidders}|Send`)

  await expectSection(page, 'Repairs', 'Add repair', findings)
  await expectSheet(page, /^Flashing lifted/, 'Mark complete', `${findings}|Verify at`)

  await openTab(page, 'Checklist')
  const ticks = section(page).getByRole('checkbox')
  await expect(ticks.first()).toBeDisabled()
  await expect(ticks.and(page.getByRole('checkbox', { disabled: false }))).toHaveCount(0)
  await expect(button(section(page), /^Add/).first()).toBeDisabled()
  await expectSheet(page, /^Utilities are on/, /^Edit/)

  await openTab(page, 'Activity')
  await expect(
    section(page)
      .getByText(/^Olive Owner/)
      .first(),
  ).toBeVisible()

  await button(page, 'Generate').click()
  await expect(button(page, 'Export deal file')).toBeEnabled()
  await button(page, /^Summary/).click()
  await expect(button(page, 'Print or save as PDF')).toBeEnabled()
  await page.reload()

  await expectSection(page, 'Documents', 'Import PDF', '(Details of )?Inspection report')
  await expectSheet(page, /^Details of/, /^Add signer/, `Share|Read|${findings}`)
  await button(page, /^Inspection report/).click()
  await expectPageShown(page, 1)
  await expect(button(page, /^Add finding/)).toBeDisabled()
  await button(page, 'Review terms').click()
  for (const name of ['Find terms in this document', 'Enter a term', 'Add a deadline'])
    await expect(button(page, name)).toBeDisabled()
  await expect(page.getByText('Viewers can read')).toHaveCount(0)

  await page.goto('/due-soon')
  await expect(page.getByRole('checkbox', { name: /^Closing/ })).toBeDisabled()
  await openTab(page, 'People')
  await expect(button(page, 'Add person')).toBeDisabled()
  await openTab(page, 'Settings')
  for (const name of [/^Country/, /^Time zone/, /^Default reminder/])
    await expect(button(page, name)).toBeDisabled()
  await expectSheet(page, /^Holidays/, 'Add holiday', '(Previous|Next) year')
  await openTab(page, 'People')
  await button(page, /^Dana Ruiz/).click()
  await expect(button(page, 'Edit person')).toBeDisabled()
})

test('an agent edits a deal once it is assigned to them', async ({ page: owner, newDevice }) => {
  test.slow()
  await startWithSample(owner)
  await button(owner, 'Add another deal').click()
  await button(owner, 'Start deal').click()
  await expect(button(owner, 'Stage: Offer')).toBeVisible()
  await owner.goto('/')
  const page = await newDevice()
  await inviteAndJoin(owner, page, 'Ada Agent', 'Agent')

  await addProperty(page, { address: '9 Birch Road' })
  await expect(section(page).getByText('Assigned to Ada Agent')).toBeVisible()
  await expect(button(page, /^Assigned to/)).toHaveCount(0)
  await button(page, 'Back').click()
  await checkScreen(page, 'team-deals')
  await page.getByRole('checkbox', { name: 'Mine' }).click()
  await expect(sampleCard(page)).toBeHidden()
  await expect(button(page, /9 Birch Road.*Ada Agent/)).toBeVisible()
  await page.getByRole('checkbox', { name: 'Mine' }).click()
  await sampleCard(page).click()
  await expect(page.getByText('Read-only: assigned to Olive Owner')).toBeVisible()
  await expectSheet(page, /^Deal menu$/, 'Edit property')

  await sampleCard(owner).click()
  await button(owner, 'Assigned to Olive Owner').click()
  await checkScreen(owner, 'assign')
  await button(owner, /^Ada Agent/).click()
  await openTab(owner, 'Activity')
  await expect(owner.getByText('Assigned to: Olive Owner → Ada Agent')).toBeVisible()

  await catchUp(page, button(page, 'Stage: Inspection'))
  await moveToStage(page, 'Repairs')
  await button(page, /^Stage:/).click()
  await expect(button(page, /^Undo/)).toBeDisabled()
  await checkScreen(page, 'agent-stage')
  await button(page, 'Close').click()

  // The property's other deal is still the owner's.
  await expect(button(page, 'Add another deal')).toBeDisabled()
  await button(page, 'Deal menu').click()
  await expect(button(page, 'Delete property')).toBeDisabled()
  await button(page, 'Edit property').click()
  await expect(field(page, 'Street address')).not.toBeEditable()
  await expect(button(page, /^Client:/)).toBeEnabled()
  await checkScreen(page, 'agent-property')

  await page.goto('/people')
  await button(page, /^Dana Ruiz/).click()
  await button(page, 'Edit person').click()
  await expect(button(page, 'Save person')).toBeEnabled()
  await expect(button(page, 'Delete')).toBeDisabled()
  await catchUp(owner, button(owner, 'Stage: Repairs'))
})
