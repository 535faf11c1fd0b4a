import type { FileFolder, FileServer, Transfer, UploadAnswer } from './types'
import { isIntact } from './fileKey'

/** A transfer has no overall limit, so that 50 MB gets through a slow link. It ends when nothing moves. */
const STALL_MS = 60_000
/** A browser has six connections to a server, and sync needs one of them. */
const DOWNLOADS_AT_ONCE = 3

const obstacles = {
  uploading: 'This file is still uploading from the device that added it.',
  unreachable: 'This file is not on this device yet. Connect to the internet to download it.',
  damaged: 'This file was damaged on its way here. Try again.',
}

/** A teammate's file that cannot be had just now. */
export class FileUnavailable extends Error {
  constructor(readonly obstacle: keyof typeof obstacles) {
    super(obstacles[obstacle])
  }
}

/** Moves files between a workspace's folder and its server. */
export class Transfers {
  private readonly downloads = new Map<string, Promise<void>>()
  private readonly waiting: (() => void)[] = []
  private running = 0

  constructor(
    private readonly folder: FileFolder,
    private readonly server: FileServer,
  ) {}

  /** Null where the server already has the file. */
  async upload(key: string): Promise<UploadAnswer | null> {
    if (await this.server.has(key)) return null
    return this.unlessStalled(key, (transfer) => this.folder.upload(key, transfer))
  }

  /** Callers that want the same file share one download. */
  download(key: string): Promise<void> {
    const download =
      this.downloads.get(key) ??
      this.whenFree(() => this.fetch(key)).finally(() => this.downloads.delete(key))
    this.downloads.set(key, download)
    return download
  }

  private async fetch(key: string): Promise<void> {
    const isOnServer = await this.server.has(key).catch(() => {
      throw new FileUnavailable('unreachable')
    })
    if (!isOnServer) throw new FileUnavailable('uploading')
    await this.unlessStalled(key, (transfer) =>
      this.folder.download(key, transfer, async (bytes) => {
        if (!(await isIntact(key, bytes))) throw new FileUnavailable('damaged')
      }),
    ).catch((error: unknown) => {
      if (error instanceof FileUnavailable) throw error
      throw new Error('The download did not finish. Check the connection and the free space.', {
        cause: error,
      })
    })
  }

  /** The latest request goes first: it is for what the user is looking at. */
  private async whenFree(work: () => Promise<void>): Promise<void> {
    if (this.running < DOWNLOADS_AT_ONCE) this.running++
    else await new Promise<void>((resume) => this.waiting.push(resume))
    try {
      await work()
    } finally {
      const next = this.waiting.pop()
      if (next) next()
      else this.running--
    }
  }

  private async unlessStalled<Result>(
    key: string,
    move: (transfer: Transfer) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    function onProgress(): void {
      clearTimeout(timer)
      timer = setTimeout(() => controller.abort(), STALL_MS)
    }
    onProgress()
    try {
      return await move({ ...this.server.locate(key), signal: controller.signal, onProgress })
    } finally {
      clearTimeout(timer)
    }
  }
}
