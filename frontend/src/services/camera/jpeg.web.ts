import { fittedSize, JPEG_QUALITY, type Photo } from './types'

async function drawScaled(uri: string, longestSide: number): Promise<HTMLCanvasElement> {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), fittedSize(image, longestSide))
  const context = canvas.getContext('2d')
  if (!context) throw new Error('This browser cannot draw pictures.')
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas
}

export async function uprightJpeg(uri: string, longestSide: number): Promise<Photo> {
  const canvas = await drawScaled(uri, longestSide)
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  )
  if (!blob) throw new Error('The picture could not be encoded.')
  const bytes = new Uint8Array(await blob.arrayBuffer())
  return { bytes, width: canvas.width, height: canvas.height }
}

export async function photoDataUri(uri: string, longestSide: number): Promise<string> {
  return (await drawScaled(uri, longestSide)).toDataURL('image/jpeg', JPEG_QUALITY)
}
