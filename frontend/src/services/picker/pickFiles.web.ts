import { getDocumentAsync } from 'expo-document-picker'
import type { PickedFile, PickOptions } from './types'

export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false })
  return (assets ?? []).flatMap(({ file, uri }) =>
    file
      ? {
          name: file.name,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
          readRange: async (offset, length) =>
            new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          discard: () => URL.revokeObjectURL(uri),
        }
      : [],
  )
}
