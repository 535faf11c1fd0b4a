import type { Bytes } from '../files'

export interface OutgoingFile {
  bytes: Bytes
  /** With its extension. Characters that a file name cannot hold are dropped. */
  name: string
  mimeType: string
}

/** A file on its way out that may be too large for memory, so it is written to disk in pieces. */
export interface OutgoingDraft {
  append(bytes: Bytes): Promise<void>
  share(): Promise<void>
  discard(): Promise<void>
}
