import type { ReactElement } from 'react'
import Pdf from 'react-native-pdf'
import { space, usePalette } from '@/theme'
import { MAX_ZOOM, type PdfViewProps } from './types'

const FIT_WIDTH = 0

/** Fills its parent, and draws only the pages in view. */
export function PdfView({
  uri,
  page,
  jumpCount,
  zoom = 1,
  password,
  onLoaded,
  onPageShown,
  onFailed,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // `page` only says where to start, and iOS does not try a new password on an open view.
      key={[uri, page, jumpCount, password].join()}
      source={{ uri }}
      page={page}
      password={password}
      scale={zoom}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      style={{ flex: 1, backgroundColor: usePalette().canvas }}
      onLoadComplete={(pageCount) => onLoaded?.(pageCount)}
      onPageChanged={(shown) => onPageShown?.(shown)}
      onError={({ message }) =>
        onFailed?.(message.startsWith('Password required') ? 'password' : 'unreadable')
      }
    />
  )
}
