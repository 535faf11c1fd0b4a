import { countOf, wallClockAt } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { JobProgress, useJob } from '@/components/job'
import { Button, messageOf, Notice, Sheet, Text, useThisSheet } from '@/components/ui'
import { useOpenWorkspace, useWorkspace } from '@/features/workspace'
import { shareZip, writeBackup } from '@/services/archive'
import { describeBackup } from '../describeContents'
import { useLastBackup } from '../hooks/useLastBackup'

const TITLE = 'Back up'

export function BackupSheet(): ReactElement {
  const open = useOpenWorkspace()
  const { timeZone } = useWorkspace().workspace
  const { note } = useLastBackup()
  const { close } = useThisSheet()
  const { progress, end } = useJob(async (report) => {
    const name = `Deal Workspace backup ${wallClockAt(open.store.newContext().now, timeZone).date}.zip`
    const manifest = await shareZip(name, (add) => writeBackup(open, add, report))
    await note(manifest.madeAt)
    return { name, manifest }
  })

  if (!end) return <JobProgress title={TITLE} progress={progress} />
  if ('error' in end) {
    return (
      <Sheet title={TITLE}>
        <Notice
          tone="bad"
          text={`No backup was made. It needs as much free space as your files take. (${messageOf(end.error)})`}
        />
      </Sheet>
    )
  }
  const { name, manifest } = end.result
  return (
    <Sheet title={TITLE} footer={<Button label="Done" onPress={close} />}>
      <Notice tone="good" text={`"${name}" holds ${describeBackup(manifest)}.`} />
      {manifest.lostFiles.length > 0 && (
        <Notice
          tone="warning"
          text={`It lacks ${countOf(manifest.lostFiles.length, 'file')} that this device has lost or damaged. Keep your earlier backups.`}
        />
      )}
      <Text>
        Check that it was saved somewhere other than this device. It has no password, so keep it
        private.
      </Text>
    </Sheet>
  )
}
