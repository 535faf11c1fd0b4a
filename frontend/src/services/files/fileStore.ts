import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { unusedFileKeys, type Database } from '@/database'
import type { Bytes, FileFolder } from './types'

export async function fileKeyOf(bytes: Bytes, extension: string): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
  return `${Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')}.${extension}`
}

/** A workspace's files, kept byte for byte under their SHA-256. */
export class FileStore {
  private queue: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly folder: FileFolder,
    private readonly db: Database,
  ) {}

  read(key: string): Promise<Bytes> {
    return this.folder.read(key)
  }

  uri(key: string): Promise<string> {
    return this.folder.uri(key)
  }

  /**
   * Stores the file, then calls `record` to write the row that refers to it. Where no row comes of
   * that, the file is removed again. `record` must not call `keep` or `sweep`.
   */
  keep<Result>(
    bytes: Bytes,
    extension: string,
    record: (fileKey: string) => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      const key = await fileKeyOf(bytes, extension)
      try {
        await this.folder.write(key, bytes)
        return await record(key)
      } finally {
        await this.removeUnused([key])
      }
    })
  }

  /** Removes every file that nothing refers to. */
  sweep(): Promise<void> {
    return this.inTurn(async () => this.removeUnused(await this.folder.keys()))
  }

  private async removeUnused(keys: string[]): Promise<void> {
    // A file that will not go now is tried again by the next sweep.
    await Promise.allSettled(
      (await unusedFileKeys(this.db, keys)).map((key) => this.folder.remove(key)),
    )
  }

  /** A sweep must never run between a file's write and its row's. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.queue.then(work)
    this.queue = turn.catch(() => undefined)
    return turn
  }
}
