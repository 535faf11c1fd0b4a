import { isPhoto, type Attachment } from '@deal-workspace/shared'
import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import { Image, useWindowDimensions } from 'react-native'
import { EmptyState, Loaded } from '@/components/ui'
import { useFileUri } from '../hooks/useFileUri'

/** What the sheet's title, footer and margins leave of the window. */
const SHARE_OF_WINDOW = 0.68

export function FullView({ attachment }: { attachment: Attachment }): ReactElement {
  const query = useFileUri(attachment.fileKey)
  const height = useWindowDimensions().height * SHARE_OF_WINDOW
  const [hasFailed, setFailed] = useState(false)
  if (hasFailed || !isPhoto(attachment)) {
    return (
      <EmptyState icon={FileText} title="No preview" text="Share it to open it in another app." />
    )
  }
  return (
    <Loaded query={query}>
      {(uri) => (
        <Image
          accessible
          accessibilityLabel={attachment.name}
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailed(true)}
          style={{ height }}
        />
      )}
    </Loaded>
  )
}
