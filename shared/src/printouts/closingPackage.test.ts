import { expect, it } from 'vitest'
import { checklistOf, removeChecklistItem, setChecklistState } from '../checklists'
import { approveBid } from '../inspection'
import { MemoryWorkspace } from '../testing'
import { InspectedDeal } from '../testing/inspectedDeal'
import { setBranding } from '../workspaces'
import { browserPage, closingPackageContent, layOutPrintout, missingForClosing } from '.'

function packageOf({ deal, workspace }: InspectedDeal, name: string | null = null) {
  const now = { date: '2025-03-05', time: '12:00' }
  return layOutPrintout(deal, closingPackageContent(deal, workspace.entries.toReversed(), now), {
    today: now.date,
    sender: { name, phone: null, email: null },
    inks: { primary: 'navy', accent: 'navy' },
    pictures: new Map(),
  })
}

it('is incomplete until each closing item is done or not applicable', () => {
  const house = new InspectedDeal()
  const [last, ...others] = checklistOf(house.deal, 'closing')
  for (const { id } of others) house.run(setChecklistState, { itemId: id, state: 'done' })
  expect(missingForClosing(house.deal)).toEqual([last!.text])
  expect(packageOf(house).watermark).toBe('Incomplete')

  house.run(setChecklistState, { itemId: last!.id, state: 'not_applicable' })
  expect(missingForClosing(house.deal)).toEqual([])
  expect(packageOf(house).watermark).toBeNull()
})

it('is incomplete with an empty closing list', () => {
  const house = new InspectedDeal()
  for (const { id } of checklistOf(house.deal, 'closing'))
    house.run(removeChecklistItem, { itemId: id })
  expect(missingForClosing(house.deal)).toEqual(['The closing checklist has no items'])
  expect(packageOf(house).watermark).toBe('Incomplete')
})

it('reports a logo that it could not show', () => {
  const house = new InspectedDeal()
  expect(packageOf(house).lacks).toEqual([])
  house.workspace.run(setBranding, { logoKey: `${'b'.repeat(64)}.png` })
  expect(packageOf(house).lacks).toEqual(['the logo'])
})

it('keeps typed text as text', () => {
  const typed = '</head><body><script>$& "x"'
  const workspace = new MemoryWorkspace()
  workspace.actor.name = typed
  workspace.run(setBranding, { brokerage: typed })
  const clientId = workspace.addPerson(typed, { company: typed })
  const house = new InspectedDeal(workspace, workspace.addDeal({ address: typed, clientId }))
  const documentId = house.report(typed, 9)
  const finding = house.finding(typed, { location: typed, notes: typed, documentId, page: 2 })
  const request = house.request([finding], { title: typed })
  house.run(approveBid, {
    bidId: house.bid(request, 9, 1, { notes: typed, contractorId: clientId }),
  })

  const page = browserPage(packageOf(house, typed))
  expect(page).toContain('&#60;script&#62;$&#38; &#34;x&#34;')
  expect(page).not.toMatch(/<script|"x"/)
  expect(page.match(/<\/head>|<body>|class="watermark"/g)).toHaveLength(3)
})
