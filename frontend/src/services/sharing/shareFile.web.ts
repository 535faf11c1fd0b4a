import { portableFileName } from '@deal-workspace/shared'
import type { OutgoingFile } from './types'

const DOWNLOAD_STARTS_WITHIN_MS = 60_000

/** In a browser, sharing is a download. */
export async function shareFile({ bytes, name, mimeType }: OutgoingFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = portableFileName(name)
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS)
}
