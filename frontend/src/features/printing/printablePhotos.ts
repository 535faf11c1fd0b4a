import { photoDataUri } from '@/services/camera'
import type { FileStore } from '@/services/files'

const GRID_PHOTO_PIXELS = 720

/** Data URIs by file key. Photos are scaled one at a time, since many at once exhaust a phone's memory. */
export async function printablePhotos(
  files: FileStore,
  fileKeys: readonly string[],
): Promise<Map<string, string>> {
  const photos = new Map<string, string>()
  for (const key of new Set(fileKeys))
    photos.set(key, await photoDataUri(await files.uri(key), GRID_PHOTO_PIXELS))
  return photos
}
