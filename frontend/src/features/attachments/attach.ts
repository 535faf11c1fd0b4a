import {
  addAttachment,
  attachmentExtension,
  attachmentSizeProblem,
  PHOTO_EXTENSION,
  type AttachmentOwner,
  type InDeal,
} from '@deal-workspace/shared'
import type { Photo } from '@/services/camera'
import type { Bytes } from '@/services/files'
import type { OpenWorkspace } from '@/services/openWorkspace'
import type { PickedFile } from '@/services/picker'

export type AttachTarget = InDeal<{ owner: AttachmentOwner }>

interface Content {
  name: string | null
  extension: string
  bytes: Bytes
}

/** Names the workspace, so that a recovered photo never lands in another. */
export const attachPurpose = ({ key }: OpenWorkspace): string => `attachment/${key}`

/** Stores one file with its row. Throws the refusal, where there is one. */
async function attach(
  { files, store }: OpenWorkspace,
  target: AttachTarget,
  { name, extension, bytes }: Content,
): Promise<void> {
  const outcome = await files.keep(bytes, extension, (fileKey) =>
    store.write(addAttachment, { ...target, name, fileKey, byteSize: bytes.byteLength }),
  )
  if (!outcome.ok) throw outcome.refusal
}

/** One that fails does not stop the rest. The first failure is thrown at the end. */
async function attachEach<Item>(
  items: readonly Item[],
  attachOne: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = []
  for (const item of items) await attachOne(item).catch((error: unknown) => failures.push(error))
  if (failures.length > 0) throw failures[0]
}

export function attachPhotos(
  open: OpenWorkspace,
  target: AttachTarget,
  photos: readonly Photo[],
): Promise<void> {
  return attachEach(photos, ({ bytes }) =>
    attach(open, target, { name: null, extension: PHOTO_EXTENSION, bytes }),
  )
}

export function attachFiles(
  open: OpenWorkspace,
  target: AttachTarget,
  files: readonly PickedFile[],
): Promise<void> {
  return attachEach(files, async (file) => {
    const { name, size } = file
    try {
      const problem = attachmentSizeProblem(name, size)
      if (problem) throw new Error(problem)
      await attach(open, target, {
        name,
        extension: attachmentExtension(name),
        bytes: await file.read(),
      })
    } finally {
      file.discard()
    }
  })
}
