import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator'
import { fittedSize, JPEG_QUALITY, type Photo } from './types'

/** Loading applies the photo's orientation, so its size is only known after a first render. */
async function saveScaled(uri: string, longestSide: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri)
  const held: { release(): void }[] = [context]
  try {
    const upright = await context.renderAsync()
    held.push(upright)
    const scaled = await context.resize(fittedSize(upright, longestSide)).renderAsync()
    held.push(scaled)
    return await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  } finally {
    for (const native of held) native.release()
  }
}

async function readOnce<Content>(
  uri: string,
  read: (file: File) => Promise<Content>,
): Promise<Content> {
  const file = new File(uri)
  try {
    return await read(file)
  } finally {
    file.delete()
  }
}

export async function uprightJpeg(uri: string, longestSide: number): Promise<Photo> {
  const { uri: saved, width, height } = await saveScaled(uri, longestSide)
  return { bytes: await readOnce(saved, (file) => file.bytes()), width, height }
}

/** A stored photo for a printout, which can load no file by its path. */
export async function photoDataUri(uri: string, longestSide: number): Promise<string> {
  const saved = await saveScaled(uri, longestSide)
  return `data:image/jpeg;base64,${await readOnce(saved.uri, (file) => file.base64())}`
}
