import { withPageMoved, withPageTurned, type ScanPage } from '@deal-workspace/shared'
import { useMutation } from '@tanstack/react-query'
import { useDealPlace } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { pickPhotos, takePhoto, type PhotoErrand } from '@/services/camera'
import type { ScanDraft } from '@/services/scans'
import { scanPurpose, useScan, type ScanTarget } from './useScan'

export interface ScanEditing {
  /** Adds a page, or retakes the one named. */
  photograph(replacesId?: string): Promise<unknown>
  pickFromLibrary(): Promise<unknown>
  turn(pageId: string): void
  move(pageId: string, by: -1 | 1): void
  remove(pages: readonly ScanPage[]): Promise<{ ok: boolean }>
  isCapturing: boolean
  /** Why the last change failed. */
  problem: Error | null
}

export function useScanEditing(): ScanEditing {
  const purpose = scanPurpose(useOpenWorkspace())
  const { transactionId } = useDealPlace()
  const { change } = useScan()
  const { mutate, mutateAsync, isPending, variables, error } = useMutation({
    networkMode: 'always',
    mutationFn: ({ work }: { work(draft: ScanDraft): Promise<void>; captures?: true }) =>
      change(work),
  })
  const errand = (replacesId?: string): PhotoErrand<ScanTarget> => ({
    purpose,
    target: { transactionId, replacesId },
  })
  const capture = (work: (draft: ScanDraft) => Promise<void>): Promise<unknown> =>
    Promise.allSettled([mutateAsync({ work, captures: true })])
  const arrange = (order: (pages: ScanPage[]) => ScanPage[]): void =>
    mutate({ work: (draft) => draft.arrange(order) })

  return {
    photograph: (replacesId) =>
      capture(async (draft) => {
        const photo = await takePhoto(errand(replacesId))
        if (photo) await draft.add([photo], replacesId)
      }),
    pickFromLibrary: () => capture(async (draft) => draft.add(await pickPhotos(errand()))),
    turn: (pageId) => arrange((pages) => withPageTurned(pages, pageId)),
    move: (pageId, by) => arrange((pages) => withPageMoved(pages, pageId, by)),
    async remove(pages) {
      // The question closes either way, since a failure shows on the screen behind it.
      await Promise.allSettled([mutateAsync({ work: (draft) => draft.remove(pages) })])
      return { ok: true }
    },
    isCapturing: isPending && variables.captures === true,
    problem: error,
  }
}
