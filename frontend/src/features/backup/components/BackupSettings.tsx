import { formatInstant } from '@deal-workspace/shared'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import type { ReactElement } from 'react'
import { Group, Row, RowCard, useSheets } from '@/components/ui'
import { useWorkspace } from '@/features/workspace'
import { useChooseBackup } from '../hooks/useChooseBackup'
import { useLastBackup } from '../hooks/useLastBackup'
import { BackupSheet } from './BackupSheet'

/** A shared workspace has none: its server is what gets backed up. */
export function BackupSettings(): ReactElement | null {
  const { kind, timeZone } = useWorkspace().workspace
  const { madeAt } = useLastBackup()
  const sheets = useSheets()
  const chooseBackup = useChooseBackup()
  if (kind !== 'local') return null
  return (
    <Group title="Backup">
      <RowCard>
        <Row
          icon={Archive}
          tone={madeAt === null ? 'warning' : undefined}
          title="Back up now"
          subtitle={
            madeAt === null
              ? 'No backup yet. This device has the only copy.'
              : madeAt && `Last backup: ${formatInstant(madeAt, timeZone)}`
          }
          onPress={() => sheets.open(<BackupSheet />)}
        />
        <Row
          icon={ArchiveRestore}
          title="Restore from a backup"
          subtitle="You see what it replaces first"
          onPress={chooseBackup}
        />
      </RowCard>
    </Group>
  )
}
