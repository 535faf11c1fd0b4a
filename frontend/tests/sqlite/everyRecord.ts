import { randomUUID } from 'node:crypto'
import * as shared from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { changeScanPages } from '@/database/queries/scanPages'
import type { WorkspaceStore } from '@/database/workspaceStore'
import { keyOf } from '../support/hashes'
import { runOn } from './runOn'

export function madeFile(text: string, extension: string) {
  const bytes = new TextEncoder().encode(text)
  return { bytes, fileKey: keyOf(bytes, extension), byteSize: bytes.length }
}

/** The files that `addEveryRecord` names. The caller stores them. */
export const namedFiles = {
  report: madeFile('%PDF-1.4 an inspection report', 'pdf'),
  receipt: madeFile('A receipt', 'txt'),
  scanned: madeFile('A page of an unfinished scan', 'jpg'),
}

/** Gives every table a row, through the real actions: an open deal, a cancelled one and a deleted one. */
export async function addEveryRecord(store: WorkspaceStore) {
  const run = runOn(store)
  const stored = ({ fileKey, byteSize }: ReturnType<typeof madeFile>) => ({ fileKey, byteSize })

  const transactionId = await run(shared.loadSampleDeal, stored(namedFiles.report))
  const deal = shared.dealFrom(await store.read({ transactionIds: [transactionId] }))!
  const documentId = deal.documents[0]!.id
  const signer = await run(shared.addPerson, {
    name: 'Zoë "Z" O’Côté 山田 🏠',
    role: 'seller',
    company: '[1, 2]',
    email: 'zoe@example.com',
    phone: null,
  })
  await run(shared.addSigner, { transactionId, documentId, personId: signer.id })
  await run(shared.addHoliday, { date: '2025-03-17', name: 'Office closed' })
  await run(shared.logOffer, {
    transactionId,
    kind: 'amendment',
    madeBy: 'seller',
    proposed: { priceCents: 415_000_00 },
    documentId,
  })
  const price = { page: 1, label: 'Price', value: '399000', excerpt: 'Price\t$399,000\n\\' }
  await run(shared.proposeFields, {
    transactionId,
    documentId,
    fields: [{ ...price, target: 'terms.price', confidence: 0.1 + 0.2 }],
  })
  await run(shared.approveBid, { transactionId, bidId: deal.bids[0]!.id })
  await run(shared.addAttachment, {
    transactionId,
    owner: { repairId: deal.repairs[0]!.id },
    name: 'Receipt.txt',
    ...stored(namedFiles.receipt),
  })
  await run(shared.removeChecklistItem, { transactionId, itemId: deal.checklistItems[0]!.id })
  const page = { fileKey: namedFiles.scanned.fileKey, width: 30, height: 40, quarterTurns: 1 }
  await changeScanPages(store.db, transactionId, () => [{ id: randomUUID(), ...page }])

  const cancelledId = await run(shared.addProperty, { ...plainProperty, address: '7 Birch Court' })
  await run(shared.cancelDeal, {
    transactionId: cancelledId,
    cancelReason: 'Financing fell through',
  })

  const deletedId = await run(shared.addProperty, { ...plainProperty, address: '9 Elm Row' })
  const [property] = (await store.read({ transactionIds: [deletedId] })).property
  await run(shared.deleteProperty, { propertyId: property!.id, typedAddress: '9 Elm Row' })
  return transactionId
}

/** All that the app can read of a workspace, in the order that it reads it. */
export async function readEverything(store: WorkspaceStore) {
  const { db } = store
  const idsOf = async (table: 'transaction' | 'person') =>
    (await db.selectFrom(table).select('id').execute()).map(({ id }) => id)
  const scope = { transactionIds: await idsOf('transaction'), personIds: await idsOf('person') }
  const rowsOf = (table: 'activityEntry' | 'tombstone' | 'scanPage') =>
    db
      .selectFrom(table)
      .selectAll()
      .orderBy('rowid' as 'id')
      .execute()
  return {
    ...(await store.read(scope)),
    activityEntry: await rowsOf('activityEntry'),
    tombstone: await rowsOf('tombstone'),
    scanPage: await rowsOf('scanPage'),
    dealCard: await db.selectFrom('dealCard').selectAll().orderBy('transactionId').execute(),
  }
}
