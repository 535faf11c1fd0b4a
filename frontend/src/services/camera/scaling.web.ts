import { fittedSize, JPEG_QUALITY, type Photo, type PictureShape } from './types'

export const PICTURES_AT_ONCE = 4

async function drawScaled(
  uri: string,
  { longestSide, format }: PictureShape,
  quality: ImageSmoothingQuality,
): Promise<HTMLCanvasElement> {
  // A bitmap is decoded off the main thread. An <img> is decoded again on it when it is drawn.
  const image = await createImageBitmap(await (await fetch(uri)).blob())
  const canvas = Object.assign(document.createElement('canvas'), fittedSize(image, longestSide))
  // The pixels are read straight back, so a trip to the GPU would only cost time.
  const context = canvas.getContext('2d', { willReadFrequently: true })
  if (!context) throw new Error('This browser cannot draw pictures.')
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white'
  if (format === 'jpeg') context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = quality
  context.drawImage(image, 0, 0, canvas.width, canvas.height)
  image.close()
  return canvas
}

export async function uprightPicture(uri: string, shape: PictureShape): Promise<Photo> {
  const canvas = await drawScaled(uri, shape, 'high')
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, `image/${shape.format}`, JPEG_QUALITY),
  )
  if (!blob) throw new Error('The picture could not be encoded.')
  const bytes = new Uint8Array(await blob.arrayBuffer())
  return { bytes, width: canvas.width, height: canvas.height }
}

/** A printout shows dozens of small pictures, so speed counts for more than sharpness. */
export async function pictureDataUri(uri: string, shape: PictureShape): Promise<string> {
  return (await drawScaled(uri, shape, 'medium')).toDataURL(`image/${shape.format}`, JPEG_QUALITY)
}
