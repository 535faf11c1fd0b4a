import { derivedId, type JoinedWorkspace, type WorkspaceListing } from '@deal-workspace/shared'
import { LOCAL_WORKSPACE_KEY } from '../openWorkspace'
import { isSameHolder, ownCopies, storeAccount, useAccount, withDoubt } from './accountState'
import { apiFor } from './credential'
import { updateUser } from './signIn'
import type { Holder, WorkspaceCopy } from './types'

/** Asks the server for the user's workspaces and invites, and keeps the list for offline use. */
export async function refreshListing(holder: Holder): Promise<WorkspaceListing> {
  const listing = await apiFor(holder).listWorkspaces()
  if (isSameHolder(holder, useAccount.getState().user)) {
    await storeAccount({ joined: listing.workspaces })
    await updateUser(listing.account)
  }
  return listing
}

export async function noteJoined(holder: Holder, workspace: JoinedWorkspace): Promise<void> {
  const { user, joined } = useAccount.getState()
  if (isSameHolder(holder, user))
    await storeAccount({ joined: [...joined.filter(({ id }) => id !== workspace.id), workspace] })
}

/** Shows a shared workspace, and keeps a copy of it on this device from now on. */
export async function enterWorkspace(
  holder: Holder,
  { id: workspaceId, name }: Pick<JoinedWorkspace, 'id' | 'name'>,
): Promise<void> {
  const { user, copies } = useAccount.getState()
  if (!user || !isSameHolder(holder, user)) return
  const { server, userId, email } = user
  const held = copies.find((copy) => isSameHolder(copy, user) && copy.workspaceId === workspaceId)
  const key = held?.key ?? derivedId(workspaceId, `${userId} ${server}`)
  const copy = { key, server, userId, email, workspaceId, name, isInDoubt: held?.isInDoubt }
  await storeAccount({
    activeKey: key,
    copies: [...copies.filter((other) => other !== held), copy],
  })
}

/** Records whether a copy's latest sync got through. */
export async function noteSyncOutcome(key: string, hasSynced: boolean): Promise<void> {
  const state = useAccount.getState()
  const copies = withDoubt(state, !hasSynced, key)
  if (copies !== state.copies) await storeAccount({ copies })
}

/**
 * A server that has lost an account gives its address a new one. Whoever proves that mailbox could
 * have signed in to the old account, so the copies that were shelved for it pass to them.
 */
export async function inheritCopies(): Promise<void> {
  const { user, copies } = useAccount.getState()
  if (!user?.isEmailProven) return
  const isInherited = ({ server, email, userId, fate }: WorkspaceCopy): boolean =>
    server === user.server && email === user.email && userId !== user.userId && !fate
  if (!copies.some(isInherited)) return
  await storeAccount({
    copies: copies.map((copy) => (isInherited(copy) ? { ...copy, userId: user.userId } : copy)),
  })
}

/** Shows a workspace that is on this device. False where this user has none with that key. */
export function showWorkspace(key: string): boolean {
  const isKnown =
    key === LOCAL_WORKSPACE_KEY || ownCopies(useAccount.getState()).some((copy) => copy.key === key)
  if (isKnown) void storeAccount({ activeKey: key })
  return isKnown
}

/** For a member who was removed: erases all that the device holds of the workspace. */
export async function discardWorkspace(key: string): Promise<void> {
  const { copies, joined, activeKey } = useAccount.getState()
  const discarded = copies.find((copy) => copy.key === key)
  await storeAccount({
    activeKey: activeKey === key ? LOCAL_WORKSPACE_KEY : activeKey,
    joined: joined.filter(({ id }) => id !== discarded?.workspaceId),
    copies: copies.map((copy) => (copy === discarded ? { ...copy, fate: 'erase' } : copy)),
  })
}
