import { portableFileName } from '@deal-workspace/shared'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { OutgoingDraft, OutgoingFile } from './types'

const outbox = (): Directory => new Directory(Paths.cache, 'outbox')

/** Removes the copy of what was last shared. */
export async function emptyOutbox(): Promise<void> {
  if (outbox().exists) outbox().delete()
}

/** The recipient sees the file's own name, so what is shared is always a copy. */
async function newOutboxFile(name: string): Promise<File> {
  // Android returns before the other app has read the copy, so it stays until the next share.
  await emptyOutbox()
  outbox().create({ intermediates: true, idempotent: true })
  const copy = new File(outbox(), portableFileName(name))
  copy.create({ overwrite: true })
  return copy
}

export async function shareFile({ bytes, name, mimeType }: OutgoingFile): Promise<void> {
  const copy = await newOutboxFile(name)
  copy.write(bytes)
  await shareAsync(copy.uri, { mimeType, dialogTitle: name })
}

export async function draftOutgoing(name: string, mimeType: string): Promise<OutgoingDraft> {
  const draft = await newOutboxFile(name)
  return {
    async append(bytes) {
      const handle = draft.open(FileMode.Append)
      try {
        handle.writeBytes(bytes)
      } finally {
        handle.close()
      }
    },
    share: () => shareAsync(draft.uri, { mimeType, dialogTitle: name }),
    async discard() {
      if (draft.exists) draft.delete()
    },
  }
}
