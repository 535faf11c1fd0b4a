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
  /** Removes the picker's temporary copy. Call it once the file is stored or refused. */
  discard(): void
}
