import type { ScanPage } from '@deal-workspace/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import { useDealPlace } from '@/features/current-deal'
import { useOpenWorkspace, useRead } from '@/features/workspace'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { ScanDraft } from '@/services/scans'

/** Where a photo belongs. It is stored while the camera is open. */
export interface ScanTarget {
  transactionId: string
  replacesId?: string
}

/** Names the workspace, so that a recovered photo never lands in another. */
export const scanPurpose = ({ key }: OpenWorkspace): string => `scan/${key}`

export const SCAN_PAGES_KEY = 'scanPages'

export interface Scan {
  query: UseQueryResult<ScanPage[]>
  /** Changes the draft, then shows it again, also where the change failed halfway. */
  change<Result>(work: (draft: ScanDraft) => Promise<Result>): Promise<Result>
}

/** The current deal's unfinished scan. */
export function useScan(): Scan {
  const { transactionId } = useDealPlace()
  const draft = new ScanDraft(useOpenWorkspace(), transactionId)
  const query = useRead({ key: [SCAN_PAGES_KEY, transactionId], reads: [] }, () => draft.pages())
  return { query, change: (work) => work(draft).finally(() => query.refetch()) }
}
