import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { Row, RowCard, useSheets } from '@/components/ui'
import { useWorkspace } from '@/features/workspace'
import { CopySheet } from './CopySheet'

export function CopyToWorkspaceRow(): ReactElement | null {
  const sheets = useSheets()
  if (useWorkspace().workspace.kind !== 'local') return null
  return (
    <RowCard>
      <Row
        icon={Copy}
        title="Copy to workspace"
        subtitle="Share chosen deals with your team"
        onPress={() => sheets.open(<CopySheet />)}
      />
    </RowCard>
  )
}
