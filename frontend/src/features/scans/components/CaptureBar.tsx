import { countOf, MAX_SCAN_PAGES } from '@deal-workspace/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { Button, Inline, Notice, Stack, useSheets } from '@/components/ui'
import { CameraDenied } from '@/services/camera'
import { makeStyles, space } from '@/theme'
import type { ScanEditing } from '../hooks/useScanEditing'
import { SaveScanSheet } from './SaveScanSheet'

interface CaptureBarProps {
  pageCount: number
  editing: ScanEditing
}

export function CaptureBar({ pageCount, editing }: CaptureBarProps): ReactElement {
  const sheets = useSheets()
  const { problem } = editing
  const isFull = pageCount >= MAX_SCAN_PAGES
  const adds = { edits: true, grow: true, disabled: isFull }
  return (
    <Stack gap="sm" style={useStyles().bar}>
      {problem && (
        <Notice tone="bad" text={problem.message}>
          {problem instanceof CameraDenied && (
            <Button label="Enable in Settings" variant="outline" onPress={Linking.openSettings} />
          )}
        </Notice>
      )}
      {isFull && !problem && <Notice text={`A scan holds ${MAX_SCAN_PAGES} pages at most.`} />}
      <Inline wrap>
        <Button
          {...adds}
          variant={pageCount === 0 ? 'filled' : 'outline'}
          icon={Camera}
          label="Camera"
          onPress={() => editing.photograph()}
        />
        <Button
          {...adds}
          variant="outline"
          icon={Images}
          label="Photos"
          onPress={editing.pickFromLibrary}
        />
      </Inline>
      {pageCount > 0 && (
        <Button
          edits
          label={`Save ${countOf(pageCount, 'page')}`}
          onPress={() => sheets.open(<SaveScanSheet pageCount={pageCount} />)}
        />
      )}
    </Stack>
  )
}

const useStyles = makeStyles((palette) => ({
  bar: { padding: space.md, borderTopWidth: 1, borderColor: palette.divider },
}))
