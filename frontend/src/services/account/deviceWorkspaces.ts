import { createStore } from 'zustand'
import { LOCAL_WORKSPACE_KEY, openWorkspace, type OpenWorkspace } from '../openWorkspace'
import { takeTurns } from '../takeTurns'
import { ACCOUNT_STORAGE_KEY, ownCopies, storeAccount, useAccount } from './accountState'
import { closeCopy } from './closeCopy'
import { apiFor } from './credential'
import { inheritCopies } from './memberships'
import { watchOtherTabs } from './otherTabs'
import { loadAccount } from './signIn'
import type { WorkspaceCopy } from './types'

export interface OpenState {
  /** The local workspace, and each copy of the device's user. */
  open: readonly OpenWorkspace[]
  /** Why a workspace would not open, by its key. */
  errors: Readonly<Record<string, unknown>>
  /** Each workspace has been tried since launch. */
  hasTriedAll: boolean
}

/**
 * Opens, shelves and erases workspaces until the device matches the stored account. Whatever is
 * cut short by a crash is finished at the next launch.
 */
export class DeviceWorkspaces {
  readonly state = createStore<OpenState>(() => ({ open: [], errors: {}, hasTriedAll: false }))

  private readonly handles = new Map<string, OpenWorkspace>()
  private readonly inTurn = takeTurns()

  /** Returns how to stop. */
  start(): () => void {
    const stops = [
      useAccount.subscribe(({ copies, user }, before) => {
        if (copies !== before.copies || user !== before.user) void this.reconcile()
      }),
      watchOtherTabs(ACCOUNT_STORAGE_KEY, () => void loadAccount()),
    ]
    void this.reconcile()
    return () => stops.forEach((stop) => stop())
  }

  reconcile(): Promise<unknown> {
    this.publish()
    return this.inTurn(async () => {
      await this.attempt(LOCAL_WORKSPACE_KEY, () => this.open(null))
      const account = useAccount.getState()
      const isActive = ({ key }: WorkspaceCopy): number => Number(key === account.activeKey)
      for (const copy of ownCopies(account).sort((one, other) => isActive(other) - isActive(one)))
        await this.attempt(copy.key, () => this.open(copy))
      this.state.setState({ hasTriedAll: true })
      for (const copy of account.copies)
        if (copy.fate) await this.attempt(copy.key, () => this.retire(copy))
      void inheritCopies()
    })
  }

  private async open(copy: WorkspaceCopy | null): Promise<OpenWorkspace> {
    const key = copy?.key ?? LOCAL_WORKSPACE_KEY
    const held = this.handles.get(key)
    if (held) return held
    const link = copy && { api: apiFor(copy), workspaceId: copy.workspaceId, userId: copy.userId }
    const opened = await openWorkspace(key, link)
    this.handles.set(key, opened)
    this.publish()
    if (!copy?.fate) void opened.files.sweep()
    return opened
  }

  private async retire(copy: WorkspaceCopy): Promise<void> {
    const open = await this.open(copy)
    // The user may have entered it again meanwhile.
    if (!useAccount.getState().copies.includes(copy)) return
    this.handles.delete(copy.key)
    this.publish()
    const kept = (await closeCopy(open, copy)) ? [{ ...copy, fate: undefined }] : []
    const { copies } = useAccount.getState()
    await storeAccount({ copies: copies.flatMap((other) => (other === copy ? kept : other)) })
  }

  private async attempt(key: string, work: () => Promise<unknown>): Promise<void> {
    const { [key]: earlier, ...errors } = this.state.getState().errors
    if (earlier) this.state.setState({ errors })
    await work().catch((error) => this.state.setState({ errors: { ...errors, [key]: error } }))
  }

  private publish(): void {
    const keys = [LOCAL_WORKSPACE_KEY, ...ownCopies(useAccount.getState()).map(({ key }) => key)]
    const open = [...this.handles.values()].filter(({ key }) => keys.includes(key))
    const before = this.state.getState().open
    if (open.length !== before.length || open.some((entry) => !before.includes(entry)))
      this.state.setState({ open })
  }
}
