import { turnedSize, type ScanPage } from '@deal-workspace/shared'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import { useOpenWorkspace } from '@/features/workspace'

interface PagePictureProps {
  page: ScanPage
  /** The box that the turned photo fits in. */
  width: number
  height: number
}

export function PagePicture({ page, width, height }: PagePictureProps): ReactElement {
  const { key, files } = useOpenWorkspace()
  const { data: uri } = useQuery({
    // By page, since a photo that is removed and added again has a new address in a browser.
    queryKey: ['scanPageUri', key, page.id],
    queryFn: () => files.uri(page.fileKey),
  })
  const turned = turnedSize(page)
  const scale = Math.min(width / turned.width, height / turned.height)
  return (
    <View aria-hidden style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={{
            position: 'absolute',
            width: page.width * scale,
            height: page.height * scale,
            borderRadius: 4,
            transform: [{ rotate: `${90 * page.quarterTurns}deg` }],
          }}
        />
      )}
    </View>
  )
}
