import { BadBackup, countOf, formatInstant } from '@deal-workspace/shared'
import { useEffect, useState, type ReactElement } from 'react'
import { JobProgress, useJob } from '@/components/job'
import { Button, messageOf, Notice, Sheet, showDone, Text, useThisSheet } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { checkBackup, restoreBackup, type CheckedBackup } from '@/services/archive'
import { devicePlace } from '@/services/devicePlace'
import type { PickedFile } from '@/services/picker'
import { formDrafts } from '@/stores/formDrafts'
import { describeBackup, describeStored } from '../describeContents'
import { useLastBackup } from '../hooks/useLastBackup'

const TITLE = 'Restore from a backup'

function Refused({ name, error }: { name: string; error: unknown }): ReactElement {
  const cause =
    error instanceof BadBackup ? error.message : `could not be restored. (${messageOf(error)})`
  return (
    <Sheet title={TITLE}>
      <Notice tone="bad" text={`"${name}" ${cause}`} />
      <Text>Nothing was changed.</Text>
    </Sheet>
  )
}

function Restoring({ name, checked }: { name: string; checked: CheckedBackup }): ReactElement {
  const open = useOpenWorkspace()
  const { note } = useLastBackup()
  const { close } = useThisSheet()
  const { progress, end } = useJob(async (report) => {
    await restoreBackup(open, checked, report)
    formDrafts.clear()
    await note(checked.archive.manifest.madeAt)
    close()
    showDone('Backup restored')
  })
  if (end && 'error' in end) return <Refused name={name} error={end.error} />
  return <JobProgress title={TITLE} progress={progress} />
}

/** Checks the chosen file, says what it holds and what will go, and only then restores it. */
export function RestoreSheet({ picked }: { picked: PickedFile }): ReactElement {
  const { store } = useOpenWorkspace()
  const [isConfirmed, setConfirmed] = useState(false)
  const { progress, end } = useJob(async (report) => ({
    checked: await checkBackup(picked, report),
    present: await describeStored(store.db),
  }))
  useEffect(() => () => picked.discard(), [picked])

  if (!end) return <JobProgress title={TITLE} progress={progress} />
  if ('error' in end) return <Refused name={picked.name} error={end.error} />
  const { checked, present } = end.result
  if (isConfirmed) return <Restoring name={picked.name} checked={checked} />

  const { manifest } = checked.archive
  const madeAt = formatInstant(manifest.madeAt, devicePlace().timeZone)
  return (
    <Sheet
      title={TITLE}
      subtitle={picked.name}
      footer={
        <Button
          label={present ? 'Replace with this backup' : 'Restore'}
          variant={present ? 'destructive' : 'filled'}
          onPress={() => setConfirmed(true)}
        />
      }
    >
      <Text>{`Made ${madeAt}. It holds ${describeBackup(manifest)}.`}</Text>
      {manifest.lostFiles.length > 0 && (
        <Notice
          tone="warning"
          text={`It lacks ${countOf(manifest.lostFiles.length, 'file')} that had been lost before it was made.`}
        />
      )}
      {present && (
        <Notice
          tone="warning"
          text={`Everything now in the local workspace will go: ${present}, with their deadlines, the activity trail and the workspace's settings. This cannot be undone, so back up first if you may need them.`}
        />
      )}
    </Sheet>
  )
}
