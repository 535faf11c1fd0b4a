import { button, fill, openTab, section, sheet, startApp } from './steps/app'
import { approveBid, bidLine, recordBid, requestBids } from './steps/bids'
import { addProperty } from './steps/deals'
import { addFinding, findingRow } from './steps/inspection'
import { checkScreen } from './support/screens'
import { expect, test } from './support/test'

test('acceptance 8: approving one of two bids rejects the other and creates a Pending repair', async ({
  page,
}) => {
  await startApp(page)
  await addProperty(page)
  await openTab(page, 'Bids')
  await checkScreen(page, 'bids-empty')
  await button(page, 'Go to Inspection').click()
  await checkScreen(page, 'inspection-empty')
  await addFinding(page, { title: 'Cracked flue liner', severity: 'Safety', location: 'Chimney' })
  await requestBids(page, {
    findings: ['Cracked flue liner'],
    contractors: ['Ana Ruiz', 'Bo Lind'],
  })
  await recordBid(page, { contractor: 'Ana Ruiz', amount: '2,400', days: '5' })
  await recordBid(page, { contractor: 'Bo Lind', amount: '$2.9k', days: '2' })
  await expect(bidLine(page, 'Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, $2,400, 5 days, Lowest')
  await expect(bidLine(page, 'Bo Lind')).toHaveAccessibleName('Bo Lind, $2,900, 2 days, Fastest')

  await approveBid(page, 'Ana Ruiz')
  await expect(bidLine(page, 'Bo Lind')).toContainText('Rejected')
  await openTab(page, 'Repairs')
  await expect(button(section(page), /Cracked flue liner/)).toContainText('Pending')
})

test('five bids compare at 360 px, and nothing in the chain is deleted silently', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 860 })
  await startApp(page)
  await addProperty(page)
  await openTab(page, 'Inspection')
  await addFinding(page, { title: 'Cracked flue liner', location: 'Chimney' })
  await addFinding(page, { title: 'Lifted shingles', location: 'Roof' })
  const bids = [
    {
      contractor: 'Hill Country Roofing and Chimney Restoration',
      amount: '112,450.50',
      days: '120',
    },
    { contractor: 'Ana Ruiz', amount: '9,800', days: '4' },
    { contractor: 'Bo Lind', amount: '9,800', days: '10' },
    { contractor: 'Cy Okafor', amount: '11,200', days: '4' },
    { contractor: 'Dee Park', amount: '2,100', days: '1', leavesOut: ['Lifted shingles'] },
  ]
  await requestBids(page, {
    findings: ['Cracked flue liner', 'Lifted shingles'],
    contractors: [...bids.map(({ contractor }) => contractor), 'Eli Stone'],
  })
  await button(page, 'Record a bid').click()
  await button(page, 'Save bid').click()
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Choose the contractor.',
    'Enter an amount.',
    'Enter a number.',
  ])
  await checkScreen(page, 'bid-form')
  await button(page, 'Close').click()
  for (const bid of bids) await recordBid(page, bid)

  const lines = page.getByRole('group', { name: /^Bids for/ }).getByRole('button')
  await expect(lines).toHaveText([
    'Ana Ruiz$9,800.004LowestFastest',
    'Bo Lind$9,800.0010Lowest',
    'Cy Okafor$11,200.004Fastest',
    /Restoration\$112,450.50120$/,
    'Dee Park$2,100.001PartialLeaves out Lifted shingles',
    'Eli StoneNo reply yet',
    'Record a bid',
  ])
  for (const { contractor, amount } of bids)
    await expect(bidLine(page, contractor).getByText(amount)).toBeInViewport({ ratio: 1 })
  await checkScreen(page, 'bids-five')

  await approveBid(page, 'Ana Ruiz')
  await bidLine(page, 'Ana Ruiz').click()
  await button(page, 'Edit bid').click()
  await fill(sheet(page), { Amount: '9,500' })
  await button(page, 'Save bid').click()
  await expect(sheet(page)).toContainText('$9,500')
  await button(page, 'Delete bid').click()
  await expect(sheet(page)).toContainText('Withdraw the approval first')
  await expect(button(page, 'Delete for good')).toBeHidden()
  await button(page, 'Close').click()
  await button(page, 'Withdraw approval').click()
  await checkScreen(page, 'bid-withdraw')
  await button(page, 'Withdraw').click()

  await openTab(page, 'Inspection')
  await findingRow(page, 'Lifted shingles').click()
  await button(page, 'Delete finding').click()
  await expect(button(page, 'Delete for good')).toBeHidden()
  await checkScreen(page, 'finding-in-use')
  await button(sheet(page), /Chimney and Roof repairs/).click()
  await button(page, 'Delete bid request').click()
  await expect(sheet(page).getByRole('group', { name: 'Deleted with it' })).toContainText(
    'Dee Park',
  )
  await checkScreen(page, 'request-delete')
  await button(page, 'Delete for good').click()
  await expect(page.getByText('No bid requests yet')).toBeVisible()
})
