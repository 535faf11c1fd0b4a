import { fittedSize, JPEG_QUALITY, type Photo, type PictureShape } from './types'

export const PICTURES_AT_ONCE = 4

async function drawScaled(
  uri: string,
  { longestSide, format }: PictureShape,
): Promise<HTMLCanvasElement> {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), fittedSize(image, longestSide))
  const context = canvas.getContext('2d')
  if (!context) throw new Error('This browser cannot draw pictures.')
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white'
  if (format === 'jpeg') context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas
}

export async function uprightPicture(uri: string, shape: PictureShape): Promise<Photo> {
  const canvas = await drawScaled(uri, shape)
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, `image/${shape.format}`, JPEG_QUALITY),
  )
  if (!blob) throw new Error('The picture could not be encoded.')
  const bytes = new Uint8Array(await blob.arrayBuffer())
  return { bytes, width: canvas.width, height: canvas.height }
}

export async function pictureDataUri(uri: string, shape: PictureShape): Promise<string> {
  return (await drawScaled(uri, shape)).toDataURL(`image/${shape.format}`, JPEG_QUALITY)
}
