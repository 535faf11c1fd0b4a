import { portableFileName } from '@deal-workspace/shared'
import type { OutgoingDraft, OutgoingFile } from './types'

const DOWNLOAD_STARTS_WITHIN_MS = 60_000
// A page is not told when a download ends, and removing its source earlier would break it.
const DOWNLOAD_ENDS_WITHIN_MS = 30 * 60_000

function download(content: Blob, name: string): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(content)
  link.download = portableFileName(name)
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS)
}

/** In a browser, sharing is a download. */
export async function shareFile({ bytes, name, mimeType }: OutgoingFile): Promise<void> {
  download(new Blob([bytes], { type: mimeType }), name)
}

async function openOutbox(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory()
  return root.getDirectoryHandle('outbox', { create: true })
}

/** Removes the copies of what was downloaded at least this long ago. */
export async function emptyOutbox(ageMs = 0): Promise<void> {
  const outbox = await openOutbox()
  for await (const entry of outbox.values()) {
    const { lastModified } = await (entry as FileSystemFileHandle).getFile()
    if (ageMs === 0 || Date.now() - lastModified >= ageMs) await outbox.removeEntry(entry.name)
  }
}

export async function draftOutgoing(name: string, mimeType: string): Promise<OutgoingDraft> {
  const outbox = await openOutbox()
  // A draft that will not go now is tried again before the next.
  const tidy = (): Promise<void> => emptyOutbox(DOWNLOAD_ENDS_WITHIN_MS).catch(() => undefined)
  await tidy()
  const draft = await outbox.getFileHandle(crypto.randomUUID(), { create: true })
  const stream = await draft.createWritable()
  return {
    // Given bare bytes, Chromium reports a full disk as a broken pipe.
    append: (bytes) => stream.write(new Blob([bytes])),
    async share() {
      await stream.close()
      download(new Blob([await draft.getFile()], { type: mimeType }), name)
      setTimeout(tidy, DOWNLOAD_ENDS_WITHIN_MS)
    },
    async discard() {
      await stream.abort()
      await outbox.removeEntry(draft.name)
    },
  }
}
