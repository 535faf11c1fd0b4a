import type { JoinedWorkspace } from '@deal-workspace/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { LOCAL_WORKSPACE_KEY } from '../openWorkspace'
import type { DeviceUser, Holder, WorkspaceCopy } from './types'

export const ACCOUNT_STORAGE_KEY = 'account'

export interface AccountState {
  user: DeviceUser | null
  /** The last server that anyone signed in to. */
  lastServer: string | null
  /** The user's workspaces, as the server last listed them. */
  joined: JoinedWorkspace[]
  /** The user's copies, and those in which someone who signed out left what the server may lack. */
  copies: WorkspaceCopy[]
  activeKey: string
}

export const useAccount = create<AccountState>()(
  persist(
    (): AccountState => ({
      user: null,
      lastServer: null,
      joined: [],
      copies: [],
      activeKey: LOCAL_WORKSPACE_KEY,
    }),
    {
      name: ACCOUNT_STORAGE_KEY,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)

/** Screens see the change at once. It is on disk when this resolves. */
export async function storeAccount(change: Partial<AccountState>): Promise<void> {
  await useAccount.setState(change)
}

export function isSameHolder(one: Holder, other: Holder | null): boolean {
  return one.server === other?.server && one.userId === other.userId
}

export function ownCopies({ copies, user }: AccountState): WorkspaceCopy[] {
  return copies.filter((copy) => isSameHolder(copy, user) && !copy.fate)
}

/** Notes whether the server is known to hold the user's copy with this key, or all of them. */
export function withDoubt(state: AccountState, isInDoubt: boolean, key?: string): WorkspaceCopy[] {
  const changed = ownCopies(state).filter(
    (copy) => copy.key === (key ?? copy.key) && Boolean(copy.isInDoubt) !== isInDoubt,
  )
  if (changed.length === 0) return state.copies
  return state.copies.map((copy) => (changed.includes(copy) ? { ...copy, isInDoubt } : copy))
}

/** The active workspace's key. Null while it is a shared one that waits for a new sign-in. */
export function usableKey({ activeKey, user }: AccountState): string | null {
  return activeKey !== LOCAL_WORKSPACE_KEY && user?.isExpired ? null : activeKey
}
