import type { Bytes } from '../files'

/** An upright picture, without the original's location or other metadata. */
export interface Photo {
  bytes: Bytes
  width: number
  height: number
}

/** What the photos are for. It is stored before the camera opens, so `target` must be plain JSON. */
export interface PhotoErrand<Target = unknown> {
  purpose: string
  target: Target
}

export class CameraDenied extends Error {
  constructor() {
    super('The camera is turned off for this app.')
  }
}

/** PNG keeps a logo's transparency. */
export interface PictureShape {
  longestSide: number
  format: 'jpeg' | 'png'
}

export const JPEG_QUALITY = 0.8

/** The size that fits within `longestSide`, never larger than the original. */
export function fittedSize(
  { width, height }: Omit<Photo, 'bytes'>,
  longestSide: number,
): Omit<Photo, 'bytes'> {
  const scale = Math.min(1, longestSide / Math.max(width, height))
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale))
  return { width: scaled(width), height: scaled(height) }
}
