import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator'
import { fittedSize, JPEG_QUALITY, type Photo, type PictureShape } from './types'

/** Each holds a full-size bitmap while it is scaled, and many would exhaust a phone's memory. */
export const PICTURES_AT_ONCE = 1

/** Loading applies the photo's orientation, so its size is only known after a first render. */
async function saveScaled(
  uri: string,
  { longestSide, format }: PictureShape,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri)
  const held: { release(): void }[] = [context]
  try {
    const upright = await context.renderAsync()
    held.push(upright)
    const scaled = await context.resize(fittedSize(upright, longestSide)).renderAsync()
    held.push(scaled)
    return await scaled.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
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

export async function uprightPicture(uri: string, shape: PictureShape): Promise<Photo> {
  const { uri: saved, width, height } = await saveScaled(uri, shape)
  return { bytes: await readOnce(saved, (file) => file.bytes()), width, height }
}

/** A stored picture for a printout, which can load no file by its path. */
export async function pictureDataUri(uri: string, shape: PictureShape): Promise<string> {
  const saved = await saveScaled(uri, shape)
  return `data:image/${shape.format};base64,${await readOnce(saved.uri, (file) => file.base64())}`
}
