import { createHash } from 'node:crypto'

export const sha256 = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex')

/** The key that a file is stored under, worked out by none of the app's own code. */
export const keyOf = (content: Uint8Array | string, extension: string) =>
  `${sha256(content)}.${extension}`
