import type { Bytes } from '../files'

export interface PickOptions {
  /** MIME types to offer. The system may let others through, so judge each file by its content. */
  types?: string[]
  multiple?: boolean
}

export interface PickedFile {
  name: string
  /** Measured without reading the file. */
  size: number
  read(): Promise<Bytes>
  /** For a file that may be too large for memory. */
  readRange(offset: number, length: number): Promise<Bytes>
  /** Removes the picker's temporary copy. Call it once the file is stored or refused. */
  discard(): void
}
