import type { ErrorAnswer } from '@deal-workspace/shared'
import { syncTouch } from '@/database'
import { stopAwaitingFile } from '@/database/queries/syncQueue'
import type { UploadAnswer } from '../files'
import type { OpenWorkspace } from '../openWorkspace'
import { backOff } from './backOff'

const LONGEST_WAIT_MS = 30 * 60_000
const STORED = 204
const NOT_ALLOWED = 403

interface Setback {
  failures: number
  retryAt: number
  reason: string
}

function reasonIn({ status, body }: UploadAnswer): string {
  try {
    return (JSON.parse(body) as ErrorAnswer).message.trim()
  } catch {
    return `The server did not take it. (Error ${status})`
  }
}

/** Sends the files that the server lacks, one at a time. A file that fails waits on its own. */
export class UploadQueue {
  private readonly setbacks = new Map<string, Setback>()
  private isRunning = false
  private isAskedAgain = false

  constructor(
    private readonly open: Pick<OpenWorkspace, 'store' | 'files'>,
    private readonly mayRun: () => boolean,
    /** Hears why a file is stuck, or null once none is. */
    private readonly report: (reason: string | null) => void,
  ) {}

  /** Makes every file due at once. */
  hurry(): void {
    for (const setback of this.setbacks.values()) setback.retryAt = 0
  }

  async run(): Promise<void> {
    this.isAskedAgain = true
    if (this.isRunning) return
    this.isRunning = true
    try {
      while (this.isAskedAgain) {
        this.isAskedAgain = false
        await this.sendDue()
      }
    } finally {
      this.isRunning = false
    }
  }

  private async sendDue(): Promise<void> {
    const keys = new Set(await this.open.files.unsentKeys())
    for (const key of this.setbacks.keys()) if (!keys.has(key)) this.setbacks.delete(key)
    for (const key of keys) {
      if (!this.mayRun()) return
      const { failures = 0, retryAt = 0 } = this.setbacks.get(key) ?? {}
      if (retryAt > Date.now()) continue
      const reason = await this.send(key).catch(() => 'The upload was cut off.')
      if (reason === null) this.setbacks.delete(key)
      else {
        const wait = backOff(failures + 1, LONGEST_WAIT_MS)
        this.setbacks.set(key, { failures: failures + 1, retryAt: Date.now() + wait, reason })
      }
    }
    this.report([...this.setbacks.values()][0]?.reason ?? null)
  }

  /** Gives the server's reason where it would not take the file. */
  private async send(key: string): Promise<string | null> {
    const { store, files } = this.open
    const answer = await files.transfers?.upload(key)
    // A viewer may send only what a record names, so this file's record was refused too.
    if (answer && answer.status !== STORED && answer.status !== NOT_ALLOWED) return reasonIn(answer)
    await stopAwaitingFile(store.db, key)
    await store.announce([syncTouch])
    return null
  }
}
