import {
  copyDeal,
  fileKeysOf,
  recordTypes,
  type CopyResult,
  type DateMove,
  type DealCopy,
} from '@deal-workspace/shared'
import { messageOf } from '@/components/ui'
import { listDealsToCopy, readDealCopy } from '@/database/queries/dealCopies'
import type { OpenWorkspace } from '@/services/openWorkspace'

export interface CopyOrder {
  source: OpenWorkspace
  target: OpenWorkspace
  transactionIds: readonly string[]
}

export type CopiedDeal = { id: string; address: string } & (CopyResult | { problem: string })

/** The dates that would move. A deal that would be refused is left for the copy to report. */
export async function previewCopy({
  source,
  target,
  transactionIds,
}: CopyOrder): Promise<DateMove[]> {
  const moves: DateMove[] = []
  for (const id of transactionIds) {
    const outcome = await target.store.preview(copyDeal, await readDealCopy(source.store.db, id))
    if (outcome.ok) moves.push(...outcome.result.moves)
  }
  return moves.sort((left, right) => left.from.localeCompare(right.from))
}

function fileKeysIn({ records }: DealCopy): string[] {
  return recordTypes
    .filter((type) => type !== 'workspace')
    .flatMap((type) => records[type].flatMap((record) => fileKeysOf(type, record)))
}

async function copyOne({ source, target }: CopyOrder, id: string): Promise<CopyResult> {
  const copy = await readDealCopy(source.store.db, id)
  const outcome = await target.files.keepCopies(source.files, fileKeysIn(copy), () =>
    target.store.write(copyDeal, copy),
  )
  if (!outcome.ok) throw outcome.refusal
  return outcome.result
}

/** Each deal arrives whole or not at all, and one that fails does not stop the rest. */
export async function copyDeals(
  order: CopyOrder,
  report: (step: string, share: number) => void,
): Promise<CopiedDeal[]> {
  const deals = await listDealsToCopy(order.source.store.db, order.transactionIds)
  const copied: CopiedDeal[] = []
  for (const deal of deals) {
    report(deal.address, copied.length / deals.length)
    const ending = await copyOne(order, deal.id).catch((error: unknown) => ({
      problem: messageOf(error),
    }))
    copied.push({ ...deal, ...ending })
  }
  return copied
}
