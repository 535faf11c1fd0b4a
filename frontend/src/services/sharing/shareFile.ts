import { portableFileName } from '@deal-workspace/shared'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { OutgoingDraft, OutgoingFile } from './types'

/** The recipient sees the file's own name, so what is shared is always a copy. */
function newOutboxFile(name: string): File {
  // Android returns before the other app has read the copy, so it stays until the next share.
  const outbox = new Directory(Paths.cache, 'outbox')
  if (outbox.exists) outbox.delete()
  outbox.create({ intermediates: true })
  const copy = new File(outbox, portableFileName(name))
  copy.create()
  return copy
}

export async function shareFile({ bytes, name, mimeType }: OutgoingFile): Promise<void> {
  const copy = newOutboxFile(name)
  copy.write(bytes)
  await shareAsync(copy.uri, { mimeType, dialogTitle: name })
}

export async function draftOutgoing(name: string, mimeType: string): Promise<OutgoingDraft> {
  const draft = newOutboxFile(name)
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
