import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { messageOf, showProblem } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { recoverPhotos } from '@/services/camera'
import { ScanDraft } from '@/services/scans'
import { SCAN_PAGES_KEY, scanPurpose, type ScanTarget } from '../hooks/useScan'
import { scanRoutes } from '../scanRoutes'

/** Where Android killed the app behind the camera, adds the photo and returns to its scan. */
export function ScanRecovery(): null {
  const open = useOpenWorkspace()
  const client = useQueryClient()
  useEffect(() => {
    async function resume(): Promise<void> {
      const recovered = await recoverPhotos<ScanTarget>(scanPurpose(open))
      if (!recovered) return
      const { transactionId, replacesId } = recovered.target
      await new ScanDraft(open, transactionId).add(recovered.photos, replacesId)
      await client.invalidateQueries({ queryKey: [open.key, SCAN_PAGES_KEY] })
      router.navigate(scanRoutes.scan(transactionId))
    }
    resume().catch((error: unknown) =>
      showProblem(`Your last photo was not added to its scan. ${messageOf(error)}`),
    )
  }, [client, open])
  return null
}
