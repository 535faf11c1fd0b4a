import { unusedFileKeys, type Database } from '@/database'
import { awaitedFileKeys } from '@/database/queries/syncQueue'
import { takeTurns } from '../takeTurns'
import { fileKeyOf } from './fileKey'
import { Transfers } from './transfers'
import type { Bytes, FileFolder, FileServer } from './types'

/**
 * A workspace's files, kept byte for byte under their SHA-256. In a shared workspace, a file that
 * is not here yet is downloaded when it is first wanted.
 */
export class FileStore {
  /** A sweep must never run between a file's write and its row's. */
  private readonly inTurn = takeTurns()
  readonly transfers: Transfers | null

  constructor(
    private readonly folder: FileFolder,
    private readonly db: Database,
    server: FileServer | null = null,
  ) {
    this.transfers = server && new Transfers(folder, server)
  }

  /** Whether the file is on this device. */
  holds(key: string): Promise<boolean> {
    return this.folder.has(key)
  }

  /** The files that this device holds and the server lacks. */
  async unsentKeys(): Promise<string[]> {
    const awaited = await awaitedFileKeys(this.db)
    const held = await Promise.all(awaited.map((key) => this.holds(key)))
    return awaited.filter((_, position) => held[position])
  }

  async read(key: string): Promise<Bytes> {
    await this.obtain(key)
    return this.folder.read(key)
  }

  async uri(key: string): Promise<string> {
    await this.obtain(key)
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

  /** `keep` for a copied deal: brings each file from another workspace's store, one at a time. */
  keepCopies<Result>(
    source: FileStore,
    keys: string[],
    record: () => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      try {
        for (const key of keys)
          if (!(await this.holds(key))) await this.folder.write(key, await source.read(key))
        return await record()
      } finally {
        await this.removeUnused(keys)
      }
    })
  }

  /** Lends the folder to a backup or a restore. No file is kept or swept until `work` ends. */
  withFolder<Result>(work: (folder: FileFolder) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => work(this.folder))
  }

  /** Removes every file that nothing refers to. */
  sweep(): Promise<void> {
    return this.inTurn(async () => this.removeUnused(await this.folder.keys()))
  }

  private async obtain(key: string): Promise<void> {
    if (this.transfers && !(await this.holds(key))) await this.transfers.download(key)
  }

  private async removeUnused(keys: string[]): Promise<void> {
    // A file that will not go now is tried again by the next sweep.
    await Promise.allSettled(
      (await unusedFileKeys(this.db, keys)).map((key) => this.folder.remove(key)),
    )
  }
}
