import type { AttachmentOwner, Section } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { routes } from '@/components/navigation'
import { messageOf, showDone, showProblem } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { recoverPhotos } from '@/services/camera'
import type { OpenWorkspace } from '@/services/openWorkspace'
import { attachPhotos, attachPurpose, type AttachTarget } from '../attach'

function placeOf(owner: AttachmentOwner): [Section, string] {
  if ('findingId' in owner) return ['inspection', owner.findingId]
  return 'repairId' in owner ? ['repairs', owner.repairId] : ['checklist', owner.checklistItemId]
}

async function recover(open: OpenWorkspace): Promise<void> {
  const recovered = await recoverPhotos<AttachTarget>(attachPurpose(open))
  if (!recovered) return
  const { target, photos } = recovered
  await attachPhotos(open, target, photos)
  router.push(routes.deal(target.transactionId, ...placeOf(target.owner)))
  showDone(photos.length > 1 ? 'Your photos are attached' : 'Your photo is attached')
}

/** Where Android killed the app behind the camera, attaches the photo and returns to its record. */
export function PhotoRecovery(): null {
  const open = useOpenWorkspace()
  useEffect(() => {
    recover(open).catch((error: unknown) =>
      showProblem(`Your last photo was not attached. ${messageOf(error)}`),
    )
  }, [open])
  return null
}
