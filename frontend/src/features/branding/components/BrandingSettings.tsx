import { keysOf, noBranding, ownsWorkspace, roleLimits, setBranding } from '@deal-workspace/shared'
import Building from 'lucide-react-native/icons/building'
import Palette from 'lucide-react-native/icons/palette'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { ConfirmSheet, Group, ReadOnly, Row, RowCard, Text, useSheets } from '@/components/ui'
import { useAction, useWorkspace } from '@/features/workspace'
import { BrokerageSheet } from './BrokerageSheet'
import { ColorsSheet, wordColor } from './ColorsSheet'
import { PictureRow } from './PictureRow'

export function BrandingSettings(): ReactElement {
  const { workspace, actor } = useWorkspace()
  const { brokerage, primaryColor, accentColor } = workspace
  const sheets = useSheets()
  const save = useAction(setBranding)
  const isOwner = ownsWorkspace(actor)
  const colors = [primaryColor, accentColor].flatMap((color) => (color ? wordColor(color) : []))
  const resetSheet = (
    <ConfirmSheet
      destructive
      title="Reset branding?"
      text="The colours, logo and background image go. The brokerage name stays."
      confirmLabel="Reset"
      onConfirm={() => save(noBranding)}
    />
  )
  return (
    <ReadOnly value={!isOwner}>
      <Group title="Branding">
        <RowCard>
          <Row
            edits
            icon={Building}
            title="Brokerage name"
            subtitle={brokerage ?? 'Printed at the top of each PDF'}
            onPress={() => sheets.open(<BrokerageSheet />)}
          />
          <Row
            edits
            icon={Palette}
            title="Colours"
            subtitle={colors.join(' and ') || 'Primary and accent'}
            onPress={() => sheets.open(<ColorsSheet />)}
          />
          <PictureRow picture="logo" />
          <PictureRow picture="background" />
          {keysOf(noBranding).some((field) => workspace[field] !== null) && (
            <Row
              edits
              icon={RotateCcw}
              tone="secondary"
              title="Reset branding"
              onPress={() => sheets.open(resetSheet)}
            />
          )}
        </RowCard>
        {!isOwner && <Text variant="small">{roleLimits.identity}</Text>}
      </Group>
    </ReadOnly>
  )
}
