import { randomUUID } from 'node:crypto'
import {
  NO_ACTION,
  SYNC_PROTOCOL,
  transactionIdOf,
  type ActivityEntry,
  type AnyRecord,
  type PushedAction,
  type PushedRow,
  type RecordType,
} from '@deal-workspace/shared'
import { afterAll } from 'vitest'
import { addMember, createWorkspace, startTestServer, succeeded, type TestUser } from '../support'

export const api = await startTestServer()
afterAll(() => api.close())

const stranger = await api.signInByLink()
export const users = {
  owner: await api.signInByLink(),
  coordinator: await api.signInByLink(),
  agent: await api.signInByLink(),
  otherAgent: await api.signInByLink(),
  viewer: await api.signInByLink(),
  /** Was an owner. */
  removed: await api.signInByLink(),
  /** Owns another workspace. */
  outsider: await api.signInByLink(),
  nobody: { ...stranger, token: '', call: api.call },
}
await createWorkspace(users.outsider)

export type Who = keyof typeof users
export const everyone = Object.keys(users) as Who[]

export const owners: Who[] = ['owner']
export const managers: Who[] = [...owners, 'coordinator']
/** The deal in these tests is assigned to `agent`. */
export const dealEditors: Who[] = [...managers, 'agent']
export const editors: Who[] = [...dealEditors, 'otherAgent']
export const members: Who[] = [...editors, 'viewer']
export const signedIn: Who[] = [...members, 'removed', 'outsider']

/** A new workspace with a member of each role, and one who has been removed. */
export async function openOffice(): Promise<string> {
  const { owner, removed } = users
  const id = await createWorkspace(owner)
  for (const role of ['coordinator', 'agent', 'viewer'] as const) {
    await addMember(owner, id, users[role], role)
  }
  await addMember(owner, id, users.otherAgent, 'agent')
  await addMember(owner, id, removed, 'owner')
  await succeeded(owner.call(`DELETE /workspaces/${id}/members/${removed.id}`))
  return id
}

export function rowFor(type: RecordType, record: AnyRecord, base = NO_ACTION): PushedRow {
  const { id, version } = record
  const transactionId = transactionIdOf(type, record)
  return {
    type,
    id,
    transactionId,
    version,
    latestVersion: version,
    dismissed: false,
    record,
    base,
  }
}

/** Its entry names no deal, so that only the rows can get it refused. */
export function actionBy(user: TestUser, rows: PushedRow[], entry: Partial<ActivityEntry> = {}) {
  const id = randomUUID()
  const ownEntry: ActivityEntry = {
    id: randomUUID(),
    version: 1,
    transactionId: null,
    address: null,
    actionId: id,
    actorId: user.id,
    actorName: user.name,
    action: 'updated',
    targetType: 'person',
    targetId: randomUUID(),
    targetLabel: 'Dana Ruiz',
    section: 'overview',
    detail: '',
    at: new Date().toISOString(),
    importedBy: null,
    fileKey: null,
  }
  return { id, rows, entries: [{ ...ownEntry, ...entry }] }
}

/** The verdict on the action or, where the whole call is refused, the call's status. */
export async function push(user: TestUser, workspaceId: string, action: PushedAction) {
  const request = { workspaceId, protocol: SYNC_PROTOCOL, actions: [action] }
  const { status, body } = await user.call('POST /sync/push', request)
  return status === 200 ? (body.answers[0].status as number) : status
}

/** All that the database holds for a workspace, to show that a refusal changed none of it. */
export async function storedState(workspaceId: string): Promise<string> {
  const rows = await Promise.all(
    (['feedHead', 'member', 'invite'] as const).map((table) =>
      api.db.selectFrom(table).selectAll().where('workspaceId', '=', workspaceId).execute(),
    ),
  )
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort()
    .join()
}

export const refusalFor = (who: Who) => (who === 'nobody' ? 401 : 403)
