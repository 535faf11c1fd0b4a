import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement, ReactNode } from 'react'
import { Chip, Inline } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { space } from '@/theme'
import { useIsPending, useIsUploading } from '../hooks/usePending'

export const PENDING_SYNC = 'Pending sync'

interface PendingSyncProps {
  /** A record, an action, or a deal with all that is in it. */
  id: string
  /** The record's file, which reads "Uploading" once the record itself has gone. */
  fileKey?: string
  /** On a line of its own, where it is not in a row of chips. */
  alone?: boolean
}

function Marker({ id, fileKey = '', alone }: PendingSyncProps): ReactElement | null {
  const isPending = useIsPending(id)
  const isUploading = useIsUploading(fileKey)
  if (!isPending && !isUploading) return null
  const chip = isPending ? (
    <Chip icon={RefreshCw} label={PENDING_SYNC} />
  ) : (
    <Chip icon={CloudUpload} label="Uploading" />
  )
  return alone ? <Inline style={{ paddingTop: space.xs }}>{chip}</Inline> : chip
}

export function PendingSync(props: PendingSyncProps): ReactNode {
  return useOpenWorkspace().link && <Marker {...props} />
}
