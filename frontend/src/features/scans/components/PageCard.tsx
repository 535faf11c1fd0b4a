import type { ScanPage } from '@deal-workspace/shared'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  Inline,
  Sheet,
  Stack,
  Tappable,
  Text,
  useSheets,
} from '@/components/ui'
import { space } from '@/theme'
import type { ScanEditing } from '../hooks/useScanEditing'
import { PagePicture } from './PagePicture'

const WIDEST_PREVIEW = 520

function PagePreview({ page, title }: { page: ScanPage; title: string }): ReactElement {
  const window = useWindowDimensions()
  const width = Math.min(WIDEST_PREVIEW, window.width - 2 * space.md)
  return (
    <Sheet title={title}>
      <PagePicture page={page} width={width} height={window.height * 0.7} />
    </Sheet>
  )
}

interface PageCardProps {
  page: ScanPage
  number: number
  isLast: boolean
  editing: ScanEditing
}

export function PageCard({ page, number, isLast, editing }: PageCardProps): ReactElement {
  const sheets = useSheets()
  const title = `Page ${number}`
  const name = `page ${number}`
  const removal = (
    <ConfirmSheet
      destructive
      title={`Remove ${name}?`}
      text="Its photo is removed from this scan."
      confirmLabel="Remove page"
      onConfirm={() => editing.remove([page])}
    />
  )

  return (
    <Card style={{ padding: space.sm }}>
      <Inline>
        <Tappable
          aria-label={`View ${name}`}
          onPress={() => sheets.open(<PagePreview page={page} title={title} />)}
        >
          <PagePicture page={page} width={104} height={120} />
        </Tappable>
        <Stack gap="xs" grow>
          <Inline wrap spread style={{ paddingLeft: 12 }}>
            <Text variant="strong">{title}</Text>
            <Button
              edits
              compact
              variant="text"
              label="Retake"
              spokenLabel={`Retake ${name}`}
              onPress={() => editing.photograph(page.id)}
            />
          </Inline>
          <Inline wrap spread gap="none">
            <Inline gap="none">
              <IconButton
                edits
                label={`Move ${name} up`}
                icon={ArrowUp}
                disabled={number === 1}
                onPress={() => editing.move(page.id, -1)}
              />
              <IconButton
                edits
                label={`Move ${name} down`}
                icon={ArrowDown}
                disabled={isLast}
                onPress={() => editing.move(page.id, 1)}
              />
              <IconButton
                edits
                label={`Rotate ${name}`}
                icon={RotateCw}
                onPress={() => editing.turn(page.id)}
              />
            </Inline>
            <IconButton
              edits
              label={`Remove ${name}`}
              icon={Trash}
              tone="secondary"
              onPress={() => sheets.open(removal)}
            />
          </Inline>
        </Stack>
      </Inline>
    </Card>
  )
}
