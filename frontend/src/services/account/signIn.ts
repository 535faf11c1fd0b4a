import type { Account, SignedIn } from '@deal-workspace/shared'
import { LOCAL_WORKSPACE_KEY } from '../openWorkspace'
import { isSameHolder, storeAccount, useAccount, type AccountState } from './accountState'
import { dropCredential, keepCredential, loadCredential } from './credential'

/** Reads who is signed in, from this device alone. */
export async function loadAccount(): Promise<void> {
  await useAccount.persist.rehydrate()
  await loadCredential()
}

function withoutUser({ user, copies }: AccountState): Partial<AccountState> {
  return {
    user: null,
    joined: [],
    activeKey: LOCAL_WORKSPACE_KEY,
    copies: copies.map((copy) =>
      isSameHolder(copy, user) ? { ...copy, fate: copy.fate ?? 'shelve' } : copy,
    ),
  }
}

async function endToken(): Promise<void> {
  const api = await dropCredential()
  // Offline, the token is left to expire. No copy of it remains here.
  void api?.signOut().catch(() => undefined)
}

/** True for the same user, who carries on where they were. Anyone else takes their place. */
export async function completeSignIn(server: string, signedIn: SignedIn): Promise<boolean> {
  const { id: userId, ...account } = signedIn.account
  const user = { server, userId, ...account, isExpired: false }
  await endToken()
  await keepCredential(server, signedIn)
  const state = useAccount.getState()
  const isSameUser = isSameHolder(user, state.user)
  await storeAccount({ ...(isSameUser ? {} : withoutUser(state)), user, lastServer: server })
  return isSameUser
}

export async function updateUser({ id, ...account }: Account): Promise<void> {
  const { user } = useAccount.getState()
  if (user?.userId === id) await storeAccount({ user: { ...user, ...account } })
}

export async function signOut(): Promise<void> {
  await endToken()
  await storeAccount(withoutUser(useAccount.getState()))
}
