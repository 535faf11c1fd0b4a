import { button, openTab, section, startApp } from './steps/app'
import { approveBid, bidLine, recordBid, requestBids } from './steps/bids'
import { addProperty } from './steps/deals'
import { addFinding } from './steps/inspection'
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
