import { attachmentExtension, isPhoto, type Attachment } from '@deal-workspace/shared'
import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import { Image, useWindowDimensions, View } from 'react-native'
import { PdfView } from '@/components/pdf'
import { EmptyState } from '@/components/ui'
import { StoredFile } from '@/features/sync'

/** What the sheet's title, footer and margins leave of the window. */
const SHARE_OF_WINDOW = 0.68

export function FullView({ attachment }: { attachment: Attachment }): ReactElement {
  const height = useWindowDimensions().height * SHARE_OF_WINDOW
  const [hasFailed, setFailed] = useState(false)
  const fail = (): void => setFailed(true)
  const isPdf = attachmentExtension(attachment.fileKey) === 'pdf'
  if (hasFailed || !(isPdf || isPhoto(attachment))) {
    return (
      <EmptyState icon={FileText} title="No preview" text="Share it to open it in another app." />
    )
  }
  return (
    <StoredFile fileKey={attachment.fileKey}>
      {(uri) =>
        isPdf ? (
          <View style={{ height }}>
            <PdfView uri={uri} page={1} onFailed={fail} />
          </View>
        ) : (
          <Image
            accessible
            accessibilityLabel={attachment.name}
            source={{ uri }}
            resizeMode="contain"
            onError={fail}
            style={{ height }}
          />
        )
      }
    </StoredFile>
  )
}
