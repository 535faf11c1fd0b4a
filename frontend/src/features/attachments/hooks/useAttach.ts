import type { AttachmentOwner } from '@deal-workspace/shared'
import { useState } from 'react'
import { useDealPlace } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { pickPhotos, takePhoto } from '@/services/camera'
import { pickFiles } from '@/services/picker'
import { attachFiles, attachPhotos, attachPurpose } from '../attach'

export interface Attaching {
  fromCamera(): Promise<void>
  fromPhotos(): Promise<void>
  fromFiles(): Promise<void>
  isBusy: boolean
  /** Why the last try failed. */
  problem: unknown
}

export function useAttach(owner: AttachmentOwner): Attaching {
  const open = useOpenWorkspace()
  const target = { transactionId: useDealPlace().transactionId, owner }
  const errand = { purpose: attachPurpose(open), target }
  const [state, setState] = useState({ isBusy: false, problem: null as unknown })

  const tracked = (work: () => Promise<void>) => async (): Promise<void> => {
    setState({ isBusy: true, problem: null })
    const problem = await work().catch((error: unknown) => error)
    setState({ isBusy: false, problem })
  }

  return {
    ...state,
    fromCamera: tracked(async () => {
      const photo = await takePhoto(errand)
      if (photo) await attachPhotos(open, target, [photo])
    }),
    fromPhotos: tracked(async () => attachPhotos(open, target, await pickPhotos(errand))),
    fromFiles: tracked(async () => attachFiles(open, target, await pickFiles({ multiple: true }))),
  }
}
