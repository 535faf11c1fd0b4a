import { portableFileName } from '@deal-workspace/shared'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { OutgoingFile } from './types'

/** Opens the share sheet on a copy, since the recipient sees the file's own name. */
export async function shareFile({ bytes, name, mimeType }: OutgoingFile): Promise<void> {
  // Android returns before the other app has read the copy, so it stays until the next share.
  const outbox = new Directory(Paths.cache, 'outbox')
  if (outbox.exists) outbox.delete()
  outbox.create({ intermediates: true })
  const copy = new File(outbox, portableFileName(name))
  copy.create()
  copy.write(bytes)
  await shareAsync(copy.uri, { mimeType, dialogTitle: name })
}
