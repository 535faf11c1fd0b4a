import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

export interface Photo {
  width: number
  height: number
  /** Stands for the pixels, so that different photos are different files. */
  subject: string
  format?: 'jpeg' | 'heic'
}

const pair = (value: number) => [value >> 8, value & 0xff]

/** A file with a real JPEG or HEIC signature and size, which is all that the app reads of one. */
export function photoBytes({ width, height, subject, format = 'jpeg' }: Photo) {
  const signature = format === 'jpeg' ? [0xff, 0xd8] : Buffer.from('\0\0\0\x18ftypheic')
  const frame = [0xff, 0xc0, ...pair(17), 8, ...pair(height), ...pair(width), 3]
  const note = Buffer.from(`<<${JSON.stringify({ width, height, subject })}>>`)
  return Uint8Array.from([...signature, ...frame, ...Array(9).fill(1), ...note, 0xff, 0xd9])
}

export function readPhoto(uri: string): Photo {
  const note = /<<(\{.*\})>>/.exec(readFileSync(fileURLToPath(uri), 'utf8'))
  if (!note) throw new Error('Could not load the image')
  return JSON.parse(note[1]!)
}
