import type { Bytes } from '../files'

export interface OutgoingFile {
  bytes: Bytes
  /** With its extension. Characters that a file name cannot hold are dropped. */
  name: string
  mimeType: string
}
