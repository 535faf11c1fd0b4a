import { describe, expect, it } from 'vitest'
import { saveTerms } from '../terms'
import { MemoryWorkspace } from '../testing'
import { InspectedDeal } from '../testing/inspectedDeal'
import { bidRequestContent, html, layOutPrintout } from '.'

const sender = { name: 'Alex Agent', phone: '512-555-0100', email: 'alex@example.com' }

function printed(house: InspectedDeal) {
  const { deal } = house
  const printout = layOutPrintout(deal, bidRequestContent(deal, deal.bidRequests[0]!, sender), {
    sender,
    today: '2025-03-05',
    inks: { primary: 'navy', accent: 'navy' },
    pictures: new Map(),
  })
  return { ...printout, text: printout.html.replace(/<style>.*<\/style>/s, '') }
}

function dealWithSecrets() {
  const workspace = new MemoryWorkspace()
  const clientId = workspace.addPerson('José Muñoz', {
    email: 'jmunoz@example.com',
    phone: '(737) 555-0142',
    company: 'Bluebonnet Trust',
  })
  const house = new InspectedDeal(
    workspace,
    workspace.addDeal({ clientId, listPriceCents: 425_000_00 }),
  )
  house.run(saveTerms, {
    terms: {
      priceCents: 412_000_00,
      earnestMoneyCents: 7_300_00,
      financingType: 'conventional',
      loanAmountCents: 329_600_00,
      concessionsCents: 6_100_00,
      acceptanceDate: '2025-02-20',
      closingDate: '2025-04-18',
    },
  })
  return house
}

describe('the bid request', () => {
  it("holds no price, terms, client's details or other bids", () => {
    const house = dealWithSecrets()
    const documentId = house.report('Muñoz inspection report', 20)
    const flue = house.finding('Cracked flue', {
      severity: 'safety',
      location: 'Chimney',
      notes: 'Second tile',
      documentId,
      page: 14,
    })
    house.finding('Worn carpet')
    const contractorId = house.workspace.addPerson('Rival Roofing')
    const request = house.request([flue], { replyBy: '2025-03-07', contractorIds: [contractorId] })
    house.bid(request, 2_345, 3, { contractorId })

    const { text, title } = printed(house)
    expect(title).toBe('Bid request - 12 Alder Lane')
    for (const wanted of [
      '12 Alder Lane',
      'Austin, TX 78757',
      'Cracked flue',
      'Safety',
      'Chimney',
      'Second tile',
      'page 14',
      'Fri, Mar 7, 2025',
      'Mar 5, 2025',
      'not legal advice',
      ...Object.values(sender),
    ])
      expect(text).toContain(wanted)
    expect(text).not.toMatch(/\$|412|425|329|7,?300|6,?100|conventional|Feb 20|Apr 18/i)
    expect(text).not.toMatch(/Jos|Muñoz|jmunoz|737|0142|Bluebonnet/i)
    expect(text).not.toMatch(/Rival|2,?345|carpet/)
  })

  it("withholds the price and the client's details where a note quotes them", () => {
    const house = dealWithSecrets()
    const notes =
      'JOSÉ MUÑOZ (jmunoz@example.com, +1 737.555.0142) pays $412,000, or 412k, not 425000. Model 4120001.'
    house.request([house.finding('Leak under José Muñoz’s sink', { notes })])
    const { text } = printed(house)
    expect(text).toContain(
      '[withheld] ([withheld], [withheld]) pays [withheld], or [withheld], not [withheld]. Model 4120001.',
    )
    expect(text).not.toMatch(/Muñoz/i)
  })

  it('keeps typed text as text', () => {
    const workspace = new MemoryWorkspace()
    const typed = '<b>1/2" R&D</b>'
    const house = new InspectedDeal(
      workspace,
      workspace.addDeal({ address: `../${typed}`, city: typed }),
    )
    house.request([house.finding(typed, { location: typed, notes: typed })])
    const { text } = printed(house)
    expect(text).not.toContain('1/2"')
    expect(text.split('&#60;b&#62;1/2&#34; R&#38;D&#60;/b&#62;')).toHaveLength(8)
  })
})

it('html escapes values once, and nests', () => {
  const items = ['<', 0].map((item) => html`<i title="${"'"}">${item}</i>`)
  expect(html`${items}${null}${false}`.source).toBe(
    '<i title="&#39;">&#60;</i><i title="&#39;">0</i>',
  )
})
