import { headlineOf, type ActivityEntry } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Card,
  ConfirmSheet,
  Inline,
  Loaded,
  messageOf,
  Notice,
  Sheet,
  showProblem,
  Stack,
  Text,
  useSheets,
} from '@/components/ui'
import { syncTouch } from '@/database'
import { dismissLostChanges, listLostChanges, type LostChange } from '@/database/queries/syncQueue'
import { useOpenWorkspace, useRead } from '@/features/workspace'
import { SaveFileButton } from './SaveFileButton'

const CHANGES_AT_A_TIME = 25
const ENTRIES_SHOWN = 6

function useDismiss(): (changes: readonly LostChange[]) => Promise<{ ok: boolean }> {
  const { store } = useOpenWorkspace()
  return async (changes) => {
    const ids = changes.map(({ id }) => id)
    try {
      await dismissLostChanges(store.db, ids)
    } catch (error) {
      showProblem(messageOf(error))
      return { ok: false }
    }
    await store.announce([{ ...syncTouch, releasesFile: true }])
    return { ok: true }
  }
}

function fileNameOf({ entries, fileKey }: LostChange): string {
  const withFiles = entries.filter(({ targetType }) => /document|attachment/.test(targetType))
  const entry = entries.find((one) => one.fileKey === fileKey) ?? (!withFiles[1] && withFiles[0])
  return (entry && entry.targetLabel) || 'File'
}

function LostEntry({ entry, reason }: { entry: ActivityEntry; reason: string }): ReactElement {
  const values = entry.detail.split('\n').filter((line) => line !== '' && line !== reason)
  return (
    <Stack gap="none">
      <Text variant="smallStrong">{headlineOf([entry])}</Text>
      {values.length > 0 && (
        <Text variant="small" tone="body" selectable>
          {values.join('\n')}
        </Text>
      )}
    </Stack>
  )
}

function LostChangeCard({ change }: { change: LostChange }): ReactElement {
  const sheets = useSheets()
  const dismiss = useDismiss()
  const { entries, reason, fileKey } = change
  const address = entries.find((entry) => entry.address)?.address
  const question = (
    <ConfirmSheet
      destructive
      title="Dismiss this change?"
      text="Save its file first if you need it. This device may hold the only copy."
      confirmLabel="Dismiss"
      onConfirm={() => dismiss([change])}
    />
  )
  return (
    <Card>
      {address ? <Text variant="strong">{address}</Text> : null}
      {entries.slice(0, ENTRIES_SHOWN).map((entry) => (
        <LostEntry key={entry.id} entry={entry} reason={reason} />
      ))}
      {entries.length > ENTRIES_SHOWN && (
        <Text variant="small">{`And ${entries.length - ENTRIES_SHOWN} more`}</Text>
      )}
      <Notice tone="warning" text={reason} />
      {fileKey && (
        <Inline spread wrap>
          <SaveFileButton fileKey={fileKey} name={fileNameOf(change)} />
          <Button compact variant="text" label="Dismiss" onPress={() => sheets.open(question)} />
        </Inline>
      )}
    </Card>
  )
}

/** The user's changes that did not stand, with the values that they had entered. */
export function LostChangesSheet(): ReactElement {
  const dismiss = useDismiss()
  const query = useRead({ key: ['lostChanges'], reads: ['sync'] }, ({ db }) =>
    listLostChanges(db, CHANGES_AT_A_TIME),
  )
  if (query.data?.length === 0 && !query.isFetching) return <ClosesItself />
  // A change with a file is dismissed on its own, so that no file goes unnoticed.
  const plain = query.data?.filter(({ fileKey }) => !fileKey) ?? []
  return (
    <Sheet
      title="Changes that were not kept"
      subtitle="This is what you had entered."
      footer={plain.length > 0 && <Button label="Got it" onPress={() => dismiss(plain)} />}
    >
      <Loaded query={query}>
        {(changes) => changes.map((change) => <LostChangeCard key={change.id} change={change} />)}
      </Loaded>
    </Sheet>
  )
}
