import { countOf, formatInstant } from '@deal-workspace/shared'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactElement, type ReactNode } from 'react'
import {
  Button,
  Group,
  IconButton,
  Notice,
  Row,
  RowCard,
  Sheet,
  Stack,
  useSheets,
} from '@/components/ui'
import { readSyncState } from '@/database/sync/state'
import { useOpenWorkspace, useRead, useShownWorkspace } from '@/features/workspace'
import { useSyncHealth, useSyncNow } from '../hooks/useSync'
import { PENDING_SYNC } from './PendingSync'

function SyncNowButton(): ReactElement {
  const syncNow = useSyncNow()
  const [isBusy, setBusy] = useState(false)
  async function sync(): Promise<void> {
    setBusy(true)
    await syncNow()
    setBusy(false)
  }
  return (
    <Button
      variant="outline"
      icon={RefreshCw}
      label={isBusy ? 'Syncing…' : 'Sync now'}
      onPress={sync}
    />
  )
}

function Standing({ timeZone }: { timeZone: string }): ReactElement | null {
  const { files } = useOpenWorkspace()
  const hasProblem = useSyncHealth(({ problem }) => problem !== null)
  const { data } = useRead({ key: ['syncStanding'], reads: ['sync'] }, async ({ db }) => ({
    ...(await readSyncState(db)),
    unsentFiles: (await files.unsentKeys()).length,
  }))
  if (!data) return null

  const { unanswered, unsentFiles, syncedAt, phase } = data
  const waiting = [
    unanswered > 0 && countOf(unanswered, 'change'),
    unsentFiles > 0 && countOf(unsentFiles, 'file'),
  ].filter(Boolean)
  const isCurrent = !hasProblem && waiting.length === 0
  const idleTitle = isCurrent ? 'Up to date' : 'Nothing waiting to be sent'
  return (
    <>
      <RowCard>
        <Row
          icon={isCurrent ? CloudCheck : CloudAlert}
          tone={isCurrent ? 'good' : 'warning'}
          title={waiting.length > 0 ? `${PENDING_SYNC}: ${waiting.join(' and ')}` : idleTitle}
          subtitle={syncedAt && `Last synced ${formatInstant(syncedAt, timeZone)}`}
        />
      </RowCard>
      {(phase === 'comparing' || phase === 'offering') && (
        <Notice text="The server was restored from a backup. This device is sending what it lacks." />
      )}
    </>
  )
}

/** What waits, when the last sync was, and what is wrong. It also suits a workspace not yet downloaded. */
export function SyncStatus(): ReactElement {
  const shown = useShownWorkspace()
  const { problem, fileProblem } = useSyncHealth((health) => health)
  const reassurance = shown ? ' Your work stays on this device until it can be sent.' : ''
  return (
    <Stack gap="sm">
      {shown && <Standing timeZone={shown.workspace.timeZone} />}
      {problem && <Notice tone="warning" text={problem.message + reassurance} />}
      {fileProblem && !problem && (
        <Notice
          tone="warning"
          text={`A file has not been sent, and will be tried again. ${fileProblem}`}
        />
      )}
      {(shown || problem) && <SyncNowButton />}
    </Stack>
  )
}

export function SyncSettings(): ReactNode {
  return (
    useOpenWorkspace().link && (
      <Group title="Sync">
        <SyncStatus />
      </Group>
    )
  )
}

export function SyncSheet(): ReactElement {
  return (
    <Sheet title="Sync">
      <SyncStatus />
    </Sheet>
  )
}

/** For a screen's header. It shows at a glance whether the workspace is in step. */
export function SyncButton(): ReactNode {
  const sheets = useSheets()
  const isStuck = useSyncHealth(({ problem, fileProblem }) => Boolean(problem ?? fileProblem))
  return (
    useOpenWorkspace().link && (
      <IconButton
        label={isStuck ? 'Sync status: not in sync' : 'Sync status'}
        icon={isStuck ? CloudAlert : CloudCheck}
        tone={isStuck ? 'warning' : 'secondary'}
        onPress={() => sheets.open(<SyncSheet />)}
      />
    )
  )
}
