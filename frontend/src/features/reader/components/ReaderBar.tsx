import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ReactElement } from 'react'
import { MAX_ZOOM } from '@/components/pdf'
import { Button, IconButton, Inline, Stack, useSheets } from '@/components/ui'
import { AddFindingButton } from '@/features/inspection'
import { ReviewButton } from '@/features/scans'
import { makeStyles, space } from '@/theme'
import { JumpSheet } from './JumpSheet'

const ZOOM_STEP = 0.5

interface ReaderBarProps {
  documentId: string
  page: number
  pageCount: number
  zoom: number
  hidesActions?: boolean
  onJump(page: number): void
  onZoom(zoom: number): void
}

export function ReaderBar({
  documentId,
  page,
  pageCount,
  zoom,
  hidesActions,
  onJump,
  onZoom,
}: ReaderBarProps): ReactElement {
  const styles = useStyles()
  const sheets = useSheets()
  return (
    <Inline wrap spread style={styles.bar}>
      <Inline wrap spread gap="none" style={styles.part}>
        <Inline gap="none">
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            disabled={page <= 1}
            onPress={() => onJump(page - 1)}
          />
          <Button
            compact
            variant="text"
            label={`Page ${page} of ${pageCount}`}
            onPress={() => sheets.open(<JumpSheet pageCount={pageCount} onJump={onJump} />)}
          />
          <IconButton
            label="Next page"
            icon={ChevronRight}
            disabled={page >= pageCount}
            onPress={() => onJump(page + 1)}
          />
        </Inline>
        <Inline gap="none">
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            disabled={zoom <= 1}
            onPress={() => onZoom(zoom - ZOOM_STEP)}
          />
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => onZoom(zoom + ZOOM_STEP)}
          />
        </Inline>
      </Inline>
      {!hidesActions && (
        <Inline wrap style={styles.part}>
          <Stack style={styles.part}>
            <ReviewButton documentId={documentId} page={page} />
          </Stack>
          <Stack style={styles.part}>
            <AddFindingButton documentId={documentId} page={page} />
          </Stack>
        </Inline>
      )}
    </Inline>
  )
}

const useStyles = makeStyles((palette) => ({
  bar: {
    rowGap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  part: { flexGrow: 1, maxWidth: '100%' },
}))
