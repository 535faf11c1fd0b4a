// Writes the deal of `busyDeal.ts` through the real write path, and prints the database as JSON.
import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { openTestStore } from '../../frontend/tests/sqlite/testStore'
import { keyOf } from '../../frontend/tests/support/hashes'
import { HOSTILE } from './busyDeal'

const UNBROKEN = 'https://example.com/' + 'report'.repeat(30) + '/END'

const defects = [
  ['Double-tapped breaker in the main panel', 'safety', 'Garage', 'Two conductors share one lug.'],
  ['No GFCI protection at the counter', 'safety', 'Kitchen', null],
  ['Lifted flashing at the chimney', 'major', 'Roof', 'Staining on the decking below it.'],
  ['Water heater is past its service life', 'major', 'Utility room', null],
  ['Slow drain at the second sink', 'minor', 'Main bathroom', null],
  ['Fogged window pane', 'minor', 'Bedroom 2', 'The seal has failed.'],
] as const

async function write(findings: number, photos: number) {
  let now = '2025-03-01T16:00:00.000Z'
  const { sqlite, store, run } = await openTestStore({ now: () => now })
  const meet = async (
    name: string,
    role: shared.PersonRole,
    company: string | null,
    mail: string,
  ) => {
    const contact = { email: `${mail}@example.com`, phone: `(512) 555-01${10 + name.length}` }
    return (await run(shared.addPerson, { name, role, company, ...contact })).id
  }
  const buyer = await meet('José Muñoz', 'buyer', null, 'jose.munoz')
  const seller = await meet('Ольга Петрова', 'seller', null, 'olga')
  const lender = await meet('Priya Shah', 'lender', 'Hill Country Home Loans', 'priya.shah')
  const omar = await meet('Omar Haddad', 'contractor', 'Brightline Electric', 'omar')
  const mei = await meet('Mei Tanaka', 'contractor', 'Northside Wiring', 'mei')
  const property = { ...plainProperty, listPriceCents: 425_000_00, clientId: buyer }
  const transactionId = await run(shared.addProperty, property)
  const act = <Input, Result>(action: shared.DealAction<Input, Result>, input: NoInfer<Input>) =>
    run(action, { ...input, transactionId })
  const deal = async () => shared.dealFrom(await store.read({ transactionIds: [transactionId] }))!
  const file = async (title: string, category: shared.DocumentCategory, pageCount: number) => {
    const stored = { fileKey: keyOf(title, 'pdf'), byteSize: pageCount * 90_000, pageCount }
    return (await act(shared.addDocument, { title, category, ...stored })).document.id
  }
  const photoKeys: string[] = []
  const photograph = (owner: shared.AttachmentOwner) => {
    photoKeys.push(keyOf(`photo ${photoKeys.length}`, 'jpg'))
    return act(shared.addAttachment, { owner, name: null, fileKey: photoKeys.at(-1)!, byteSize: 1 })
  }

  await act(shared.addParticipant, { personId: seller, role: 'seller' })
  await act(shared.addParticipant, { personId: lender, role: 'lender' })
  const offer = await act(shared.logOffer, {
    kind: 'offer',
    madeBy: 'buyer',
    expiresOn: '2025-03-03',
    proposed: {
      priceCents: 405_000_00,
      earnestMoneyCents: 5_000_00,
      financingType: 'conventional',
      loanAmountCents: 329_600_00,
      closingDate: '2025-04-18',
      inspectionDays: 10,
      financingDays: 21,
    },
  })
  now = '2025-03-03T17:20:00.000Z'
  const counter = await act(shared.logOffer, {
    kind: 'counter',
    madeBy: 'seller',
    countersId: offer.id,
    proposed: { priceCents: 412_000_00 },
    notes: 'Washer and dryer stay.',
  })
  await act(shared.acceptOffer, { offerId: counter.id, acceptanceDate: '2025-03-03' })
  await act(shared.addMilestones, { offsets: { earnestMoney: 3, walkthrough: -1 } })
  const contract = await file('Purchase agreement', 'contract', 11)
  for (const personId of [buyer, seller]) {
    const stepId = await act(shared.addSigner, { documentId: contract, personId })
    await act(shared.markSigner, { stepId, status: 'signed' })
  }

  now = '2025-03-10T15:05:00.000Z'
  const documentId = await file('Inspection report', 'inspection', 90)
  const ids: string[] = []
  for (let n = 0; n < findings; n++) {
    const [title, severity, location, notes] = defects[n % defects.length]!
    const odd = n === 6 && { title: HOSTILE, notes: UNBROKEN }
    const finding = { title, severity, location, notes, documentId, page: n + 4, ...odd }
    ids.push(await act(shared.addFinding, finding))
    if (n < photos - 3) await photograph({ findingId: ids[n]! })
  }
  await act(shared.creditFinding, { findingId: ids[3]!, creditCents: 1_200_00 })
  await act(shared.setOutcome, { findingIds: [ids[4]!], outcome: 'as_is' })
  const findingIds = ids.slice(0, 2)
  const request = { title: 'Electrical repairs', findingIds, replyBy: '2025-03-12' }
  const bidRequestId = await act(shared.requestBids, { ...request, contractorIds: [omar, mei] })
  await act(shared.markRequestSent, { bidRequestId, isSent: true })
  const bid = (contractorId: string, amountCents: number, durationDays: number) =>
    act(shared.recordBid, {
      bidRequestId,
      findingIds,
      contractorId,
      amountCents,
      durationDays,
      notes: null,
      documentId: null,
    })
  await bid(mei, 815_00, 1)
  now = '2025-03-12T20:40:00.000Z'
  await act(shared.approveBid, { bidId: await bid(omar, 640_00, 3) })
  const repair = (await deal()).repairs[0]!
  const repairId = repair.id
  await act(shared.editRepair, { ...repair, repairId, scheduledDate: '2025-03-18' })
  await act(shared.addRepair, { findingIds: [ids[2]!] })

  now = '2025-03-20T21:15:00.000Z'
  await photograph({ repairId })
  await photograph({ repairId })
  const invoice = { name: 'Invoice 1042.pdf', fileKey: keyOf('invoice', 'pdf'), byteSize: 1 }
  await act(shared.addAttachment, { owner: { repairId }, ...invoice })
  await act(shared.setRepairStatus, { repairId, status: 'complete' })

  now = '2025-04-16T14:30:00.000Z'
  await act(shared.advanceStage, { stage: 'closing' })
  for (const { id, dueDate } of (await deal()).deadlines)
    if (dueDate! < '2025-04')
      await act(shared.setDeadlineStatus, { deadlineId: id, status: 'done' })
  const walkthrough = shared.checklistOf(await deal(), 'walkthrough')
  const closing = shared.checklistOf(await deal(), 'closing')
  await photograph({ checklistItemId: walkthrough[0]!.id })
  for (const { id } of [...walkthrough, ...closing.slice(0, -2)])
    await act(shared.setChecklistState, { itemId: id, state: 'done' })

  const openItems = closing.slice(-2).map(({ text }) => text)
  return { database: sqlite.serialize().toString('base64'), photoKeys, openItems }
}

console.log(JSON.stringify(await write(Number(process.argv[2]), Number(process.argv[3]))))
