export type Bytes = Uint8Array<ArrayBuffer>

/** One upload or download. */
export interface Transfer {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  /** Called whenever more bytes have moved. */
  onProgress(): void
}

export interface UploadAnswer {
  status: number
  body: string
}

/** A flat folder of one workspace's files. */
export interface FileFolder {
  /** A file is under its key whole, or not at all. */
  write(key: string, bytes: Bytes): Promise<void>
  has(key: string): Promise<boolean>
  read(key: string): Promise<Bytes>
  /** An address that an image or a viewer can load. It is never stored: iOS moves the folder. */
  uri(key: string): Promise<string>
  keys(): Promise<string[]>
  remove(key: string): Promise<void>
  /** Throws only where the server gave no answer. */
  upload(key: string, transfer: Transfer): Promise<UploadAnswer>
  /** Keeps what arrives unless `check` throws. */
  download(key: string, transfer: Transfer, check: (bytes: Bytes) => Promise<void>): Promise<void>
}

/** Where a shared workspace's files are kept for its members. */
export interface FileServer {
  /** Throws where the server cannot be reached, or refuses the user. */
  has(key: string): Promise<boolean>
  locate(key: string): Pick<Transfer, 'url' | 'headers'>
}
