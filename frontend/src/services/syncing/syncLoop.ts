import { createStore } from 'zustand'
import { ApiError, type WorkspaceLink } from '../api'
import type { OpenWorkspace } from '../openWorkspace'
import { syncOnce } from '../sync'
import { backOff } from './backOff'
import { UploadQueue } from './uploadQueue'

const POLL_MS = 10_000
const LONGEST_WAIT_MS = 60_000
/** Lets the screen answer first, and a burst of taps travel together. */
const AFTER_WRITE_MS = 300
const SLOW_MS = 2000
const FORGOTTEN =
  'The server does not know you in this workspace, as can happen when it is restored from a backup. Ask an owner to invite you again. If the workspace itself is gone, export its deals: this may be the only copy.'

export interface SyncHealth {
  /** Why the last run failed. */
  problem: { message: string; needsUpdate: boolean; isForgotten: boolean } | null
  /** Why a file has not gone up. */
  fileProblem: string | null
  /** A run has failed or is slow. Until then a marker on each edit would only flicker. */
  isDelayed: boolean
  /** The server has said that the user is no longer a member. */
  isRemoved: boolean
}

export const healthy: SyncHealth = {
  problem: null,
  fileProblem: null,
  isDelayed: false,
  isRemoved: false,
}

/** Keeps one shared workspace in step with its server, one run at a time. */
export class SyncLoop {
  readonly health = createStore<SyncHealth>(() => healthy)

  private readonly uploads: UploadQueue
  private readonly syncedListeners = new Set<() => void>()
  private stopListening: (() => void) | null = null
  private timer: ReturnType<typeof setTimeout> | undefined
  private running: Promise<void> | null = null
  private isAskedAgain = false
  private failures = 0

  constructor(
    private readonly open: Pick<OpenWorkspace, 'store' | 'files'>,
    private readonly link: WorkspaceLink,
  ) {
    this.uploads = new UploadQueue(
      open,
      () => this.stopListening !== null && this.failures === 0,
      (fileProblem) => this.health.setState({ fileProblem }),
    )
  }

  start(): void {
    this.stopListening ??= this.open.store.onChange((touches) => {
      if (touches.some(({ type }) => type !== 'sync')) this.runIn(AFTER_WRITE_MS)
    })
    void this.syncNow()
  }

  stop(): void {
    this.stopListening?.()
    this.stopListening = null
    clearTimeout(this.timer)
  }

  /** Skips any wait. It settles once the records have been tried, and never rejects. */
  syncNow(): Promise<void> {
    this.uploads.hurry()
    return this.run()
  }

  /** Calls the listener after each run that succeeds. Returns the function that stops it. */
  onSynced(listener: () => void): () => void {
    this.syncedListeners.add(listener)
    return () => this.syncedListeners.delete(listener)
  }

  private runIn(waitMs: number): void {
    clearTimeout(this.timer)
    if (this.running) this.isAskedAgain = true
    else if (this.stopListening) this.timer = setTimeout(() => void this.run(), waitMs)
  }

  private run(): Promise<void> {
    if (!this.stopListening) return Promise.resolve()
    clearTimeout(this.timer)
    this.isAskedAgain = true
    this.running ??= this.runWhileAsked()
    return this.running
  }

  private async runWhileAsked(): Promise<void> {
    do {
      this.isAskedAgain = false
      await this.attempt()
    } while (this.isAskedAgain && this.stopListening)
    this.running = null
    this.runIn(this.failures > 0 ? backOff(this.failures, LONGEST_WAIT_MS) : POLL_MS)
  }

  private async attempt(): Promise<void> {
    const { api, workspaceId } = this.link
    const slow = setTimeout(() => this.health.setState({ isDelayed: true }), SLOW_MS)
    try {
      await syncOnce(this.open.store, api.sync, workspaceId, this.failures)
      this.failures = 0
      this.health.setState({ problem: null, isDelayed: false, isRemoved: false })
      for (const listener of [...this.syncedListeners]) listener()
      this.uploads
        .run()
        .catch((error: Error) => this.health.setState({ fileProblem: error.message }))
    } catch (error) {
      this.failures++
      const answer = error instanceof ApiError ? error : null
      const message = answer?.message ?? `This device could not store the changes. (${error})`
      const isForgotten = answer?.status === 403 && !answer.isRemoved
      this.health.setState({
        problem: {
          message: isForgotten ? FORGOTTEN : message,
          needsUpdate: answer?.status === 426,
          isForgotten,
        },
        isDelayed: true,
        isRemoved: answer?.isRemoved ?? false,
      })
    } finally {
      clearTimeout(slow)
    }
  }
}

const loops = new WeakMap<OpenWorkspace, SyncLoop>()

/** A shared workspace has one loop for as long as it is open. The local workspace has none. */
export function syncLoopOf(open: OpenWorkspace): SyncLoop | null {
  if (open.link && !loops.has(open)) loops.set(open, new SyncLoop(open, open.link))
  return loops.get(open) ?? null
}
