import { attachmentExtension, isPhoto, type Attachment } from '@deal-workspace/shared'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { lookOfMissingFile, useFileUri } from '@/features/sync'
import { makeStyles, radius } from '@/theme'

const SMALLEST_WITH_WORDS = 72

function Picture({ fileKey, side }: { fileKey: string; side: number }): ReactElement | null {
  const { data: uri, error } = useFileUri(fileKey)
  if (error) {
    const { icon, title } = lookOfMissingFile(error)
    return (
      <>
        <Icon shape={icon} size={side / 3} />
        {side >= SMALLEST_WITH_WORDS && (
          <Text variant="chip" centered maxFontSizeMultiplier={1}>
            {title}
          </Text>
        )}
      </>
    )
  }
  // Android would otherwise hold each photo in memory at its full size.
  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null
}

interface ThumbnailProps {
  attachment: Attachment
  side: number
}

export function Thumbnail({ attachment, side }: ThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[useStyles().tile, { width: side, height: side }]}>
      {isPhoto(attachment) ? (
        <Picture fileKey={attachment.fileKey} side={side} />
      ) : (
        <>
          <Icon shape={FileText} size={side / 3} />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {attachmentExtension(attachment.fileKey)}
          </Text>
        </>
      )}
    </View>
  )
}

const useStyles = makeStyles((palette) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}))
