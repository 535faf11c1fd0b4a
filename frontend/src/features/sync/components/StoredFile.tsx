import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactElement, ReactNode } from 'react'
import { Button, EmptyState, Loaded, type IconShape } from '@/components/ui'
import { FileUnavailable } from '@/services/files'
import { useFileUri } from '../hooks/useFileUri'

/** How a file that did not load is shown, whole or as a thumbnail. */
export function lookOfMissingFile(error: unknown): { icon: IconShape; title: string } {
  return error instanceof FileUnavailable && error.obstacle === 'uploading'
    ? { icon: CloudUpload, title: 'Uploading' }
    : { icon: CloudOff, title: 'Not downloaded' }
}

interface StoredFileProps {
  fileKey: string
  children(uri: string): ReactNode
}

/** Shows a file once it is on this device, and until then why it is not. */
export function StoredFile({ fileKey, children }: StoredFileProps): ReactElement {
  const query = useFileUri(fileKey)
  if (!(query.error instanceof FileUnavailable)) return <Loaded query={query}>{children}</Loaded>
  return (
    <EmptyState {...lookOfMissingFile(query.error)} text={query.error.message}>
      <Button variant="outline" label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  )
}
