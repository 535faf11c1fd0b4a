import type { SignedIn } from '@deal-workspace/shared'
import { Api, ApiError } from '../api'
import { isSameHolder, storeAccount, useAccount, withDoubt } from './accountState'
import { secret } from './secret'
import type { Holder } from './types'

const REFRESH_AFTER_MS = 86_400_000

/** A token names its holder, so that it can never go to another server or act for another user. */
interface Credential extends Holder {
  token: string
  issuedAt: number
}

let current: Credential | null = null
let isRefreshing = false

const bearer = ({ token }: Credential): string => `Bearer ${token}`

export async function keepCredential(server: string, { token, account }: SignedIn): Promise<void> {
  const credential = { server, userId: account.id, token, issuedAt: Date.now() }
  await secret.write(JSON.stringify(credential))
  current = credential
}

/** Returns a client that still holds the token, with which to end it on the server. */
export async function dropCredential(): Promise<Api | null> {
  const dropped = current
  current = null
  await secret.erase()
  return dropped && new Api(dropped.server, { authorization: () => bearer(dropped) })
}

/** A server that was restored from a backup refuses an account that it has lost in the same way. */
async function markExpired(): Promise<void> {
  const state = useAccount.getState()
  if (!state.user || state.user.isExpired) return
  await storeAccount({ user: { ...state.user, isExpired: true }, copies: withDoubt(state, true) })
}

async function expire(): Promise<void> {
  await markExpired()
  await dropCredential()
}

/** At launch. The iOS keychain outlives a reinstall, and a restored backup comes without it. */
export async function loadCredential(): Promise<void> {
  const { user } = useAccount.getState()
  const text = user && (await secret.read().catch(() => null))
  const stored = JSON.parse(text ?? 'null') as Credential | null
  current = stored && isSameHolder(stored, user) ? stored : null
  if (!user) void secret.erase().catch(() => undefined)
  else if (!current) await markExpired()
}

async function refreshIfOld(api: Api, holder: Holder): Promise<void> {
  const old = current
  if (isRefreshing || !old || !isSameHolder(old, holder)) return
  if (Math.abs(Date.now() - old.issuedAt) < REFRESH_AFTER_MS) return
  isRefreshing = true
  try {
    const signedIn = await api.refresh()
    if (current === old) await keepCredential(old.server, signedIn)
  } catch {
    // The old token still works, and the next answered call tries again.
  } finally {
    isRefreshing = false
  }
}

/** A client that acts for this user while they are signed in. A 401 ends the sign-in. */
export function apiFor(holder: Holder): Api {
  const api: Api = new Api(holder.server, {
    authorization() {
      if (!current || !isSameHolder(current, holder)) throw new ApiError('Sign in again.', 401)
      return bearer(current)
    },
    onAccepted: () => void refreshIfOld(api, holder),
    async onRefused(authorization) {
      // A late answer to an earlier token says nothing of the present one.
      const isCurrent = (): boolean => current !== null && authorization === bearer(current)
      // Another browser tab may have stored a newer one.
      if (isCurrent()) await loadCredential()
      if (isCurrent()) await expire()
    },
  })
  return api
}
