import { describe, expect, it } from 'vitest'
import { acceptOffer, logOffer, saveTerms, setOfferStatus } from '../terms'
import { InspectedDeal } from '../testing/inspectedDeal'
import { creditFinding, creditStanding, deleteFinding, offerCredits } from '.'

function withCredits() {
  const house = new InspectedDeal()
  house.run(saveTerms, {
    terms: { priceCents: 400_000_00, acceptanceDate: '2025-03-01', concessionsCents: 2000_00 },
  })
  const credit = (dollars: number, findingId = house.finding('Leak')) => {
    house.run(creditFinding, { findingId, creditCents: dollars * 100 })
    return findingId
  }
  const first = credit(300)
  credit(150)
  return {
    house,
    first,
    credit,
    offer: () => house.run(offerCredits, {}),
    accept: () => house.run(acceptOffer, { offerId: house.deal.offers.at(-1)!.id }),
    history: () =>
      house.deal.offers.map(
        ({ status, proposed }) => `${status} ${proposed.concessionsCents! / 100}`,
      ),
  }
}

describe('credits', () => {
  it('make one amendment, and are counted once, however often they are offered', () => {
    const { house, offer, accept, history } = withCredits()
    offer()
    offer()
    expect(history()).toEqual(['proposed 2450'])
    expect(house.deal.terms.concessionsCents).toBe(2000_00)
    accept()
    expect(offer).toThrow('no credit left')
    expect(house.deal.terms.concessionsCents).toBe(2450_00)
  })

  it('add only the difference after an acceptance, up or down', () => {
    const { house, first, credit, offer, accept, history } = withCredits()
    for (const change of [
      () => undefined,
      () => credit(100),
      () => house.run(deleteFinding, { id: first }),
    ]) {
      change()
      offer()
      accept()
    }
    expect(history()).toEqual(['accepted 2450', 'accepted 2550', 'accepted 2250'])
    expect(creditStanding(house.deal)).toMatchObject({ totalCents: 250_00, state: 'counted' })
  })

  it('replace an amendment that a new credit or new concessions have outdated', () => {
    const { house, first, credit, offer, history } = withCredits()
    offer()
    credit(500, first)
    offer()
    house.run(saveTerms, { terms: { concessionsCents: 3000_00 } })
    expect(creditStanding(house.deal).state).toBe('stale')
    offer()
    expect(history()).toEqual(['withdrawn 2450', 'withdrawn 2650', 'proposed 3650'])
  })

  it('can be offered again once declined, and the old amendment then stays closed', () => {
    const { house, offer, accept } = withCredits()
    offer()
    const offerId = house.deal.offers[0]!.id
    house.run(setOfferStatus, { offerId, status: 'declined' })
    offer()
    accept()
    expect(() => house.run(setOfferStatus, { offerId, status: 'proposed' })).toThrow(
      'later amendment',
    )
    expect(house.deal.terms.concessionsCents).toBe(2450_00)
  })

  it('are settled by an accepted counter at another figure', () => {
    const { house, offer, accept } = withCredits()
    offer()
    const countersId = house.deal.offers[0]!.id
    house.run(logOffer, {
      kind: 'counter',
      madeBy: 'seller',
      countersId,
      proposed: { concessionsCents: 2300_00 },
    })
    offer()
    accept()
    expect(creditStanding(house.deal).state).toBe('counted')
    expect(house.deal.terms.concessionsCents).toBe(2300_00)
  })
})
