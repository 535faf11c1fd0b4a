import type { Pictures } from '@deal-workspace/shared'
import { pictureDataUri, PICTURES_AT_ONCE, type PictureShape } from '@/services/camera'
import type { FileStore } from '@/services/files'

const LOGO: PictureShape = { longestSide: 800, format: 'png' }
const GRID_PHOTO: PictureShape = { longestSide: 720, format: 'jpeg' }

/** It leaves out a picture that is not on this device or cannot be read. The printout says so. */
export async function loadPictures(
  files: FileStore,
  logoKey: string | null,
  photoKeys: readonly string[],
): Promise<Pictures> {
  const pictures = new Map<string, string>()
  const waiting = [...new Set(logoKey ? [...photoKeys, logoKey] : photoKeys)]
  async function work(): Promise<void> {
    for (let key = waiting.pop(); key; key = waiting.pop()) {
      const shape = key === logoKey ? LOGO : GRID_PHOTO
      const picture = await files
        .uri(key)
        .then((uri) => pictureDataUri(uri, shape))
        .catch(() => null)
      if (picture) pictures.set(key, picture)
    }
  }
  await Promise.all(Array.from({ length: PICTURES_AT_ONCE }, work))
  return pictures
}
