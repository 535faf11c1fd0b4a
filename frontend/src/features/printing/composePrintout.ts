import {
  closingPackageContent,
  dealFrom,
  layOutPrintout,
  namingTheUser,
  wallClockAt,
  type Deal,
  type Printout,
  type PrintoutContent,
  type Trail,
  type WallClock,
} from '@deal-workspace/shared'
import { listActivity } from '@/database'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { printoutFile } from '@/services/printer'
import type { OutgoingFile } from '@/services/sharing'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { paperInks } from '@/theme'
import { loadPictures } from './loadPictures'

export type ContentOf = (deal: Deal, trail: Trail, now: WallClock) => PrintoutContent

type Source = Pick<OpenWorkspace, 'store' | 'files'>

/** Reads the deal afresh: a record that was made a moment ago is not yet in the deal on screen. */
export async function composePrintout(
  { store, files }: Source,
  transactionId: string,
  contentOf: ContentOf,
): Promise<Printout> {
  const deal = dealFrom(await store.read({ transactionIds: [transactionId] }))
  if (!deal) throw new Error('This deal is no longer here.')
  const wholeTrail = { transactionId, section: null }
  const trail = await listActivity(store.db, wholeTrail, Number.MAX_SAFE_INTEGER)
  const now = wallClockAt(new Date().toISOString(), deal.workspace.timeZone)
  const sender = useDeviceSettings.getState().profile
  const content = contentOf(...namingTheUser(deal, trail, sender), now)
  return layOutPrintout(deal, content, {
    today: now.date,
    sender,
    inks: paperInks(deal.workspace),
    pictures: await loadPictures(files, deal.workspace.logoKey, content.photoKeys),
  })
}

/** A deal's Closing Package: a PDF on phones, and its HTML in a browser. It asks no question. */
export async function closingPackageFile(
  source: Source,
  transactionId: string,
): Promise<OutgoingFile> {
  return printoutFile(await composePrintout(source, transactionId, closingPackageContent))
}
