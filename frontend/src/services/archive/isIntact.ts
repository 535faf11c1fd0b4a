import { attachmentExtension } from '@deal-workspace/shared'
import { fileKeyOf, type Bytes } from '../files'

/** Whether these are the bytes that the key was made from. */
export async function isIntact(key: string, bytes: Bytes): Promise<boolean> {
  return (await fileKeyOf(bytes, attachmentExtension(key))) === key
}
