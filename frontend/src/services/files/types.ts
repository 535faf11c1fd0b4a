export type Bytes = Uint8Array<ArrayBuffer>

/** A flat folder of one workspace's files. */
export interface FileFolder {
  /** A file is under its key whole, or not at all. */
  write(key: string, bytes: Bytes): Promise<void>
  read(key: string): Promise<Bytes>
  /** An address that an image or a viewer can load. It is never stored: iOS moves the folder. */
  uri(key: string): Promise<string>
  keys(): Promise<string[]>
  remove(key: string): Promise<void>
}
