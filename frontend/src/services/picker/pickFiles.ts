import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'
import type { PickedFile, PickOptions } from './types'

/** Empty where the user backed out. */
export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: types ?? '*/*',
    multiple: multiple ?? false,
    copyToCacheDirectory: true,
  })
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri)
    return {
      name,
      // The picker's own figure is missing for some cloud providers.
      size: copy.size,
      read: () => copy.bytes(),
      async readRange(offset, length) {
        const handle = copy.open(FileMode.ReadOnly)
        try {
          handle.offset = offset
          return handle.readBytes(length)
        } finally {
          handle.close()
        }
      },
      discard() {
        if (copy.exists) copy.delete()
      },
    }
  })
}
