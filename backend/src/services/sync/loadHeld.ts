import {
  affectsDependents,
  changesCounting,
  outsideLinkOf,
  Refusal,
  ServerCopy,
  type Held,
  type MemberItem,
  type PushedRow,
  type ReadAction,
  type RecordItem,
  type Transaction,
  type Workspace,
} from '@deal-workspace/shared'
import { feedKeyOf, type FeedRepository } from '../../repositories/feed'

const propertyIdsOf = (items: readonly (PushedRow | RecordItem)[]): string[] =>
  items.flatMap((item) => (item.type === 'transaction' && outsideLinkOf(item)) || [])

/** Loads every record that the actions can affect or be judged by, in a few queries. */
export async function loadHeld(feed: FeedRepository, pushed: readonly ReadAction[]): Promise<Held> {
  const { workspaceId } = feed
  const actions = pushed.flatMap(({ content }) => (content instanceof Refusal ? [] : content))
  const rows = actions.flatMap((action) => action.rows)
  const entries = actions.flatMap((action) => action.entries)
  const items = new Map<string, RecordItem>()
  const load = async (column: 'key' | 'groupId', values: string[]): Promise<void> => {
    const wanted = column === 'key' ? values.filter((id) => !items.has(id)) : values
    for (const item of await feed.itemsBy(column, wanted)) items.set(item.id, item)
  }

  const dealIds = new Set([...rows, ...entries].flatMap(({ transactionId }) => transactionId ?? []))
  await load('groupId', [workspaceId, ...dealIds])
  await load(
    'key',
    pushed.flatMap(({ recordIds }) => recordIds),
  )
  const current = rows.flatMap(({ id }) => items.get(id) ?? [])

  const workspace = items.get(workspaceId)?.record as Workspace
  const dependents = await feed.dealsDependingOn([
    ...(rows.some((row) => changesCounting(row, workspace)) ? [workspaceId] : []),
    ...rows.filter(affectsDependents).map(({ id }) => id),
    ...propertyIdsOf([...rows, ...current]),
  ])
  await load(
    'groupId',
    dependents.filter((id) => !dealIds.has(id)),
  )
  await load(
    'key',
    [...rows, ...items.values()].flatMap((item) => outsideLinkOf(item) ?? []),
  )

  const receipts = await feed.receipts([
    ...pushed.map(({ id }) => id),
    ...rows.map(({ base }) => base),
    ...current.flatMap(({ writtenBy, edits = [] }) => [
      writtenBy,
      ...edits.map(({ actionId }) => actionId),
    ]),
  ])
  const entryKey = (id: string): string => feedKeyOf({ type: 'activityEntry', id })
  const entryKeys = await feed.heldKeys(entries.map(({ id }) => entryKey(id)))
  const assigneeKeys = [...rows, ...current].flatMap(({ type, record }) => {
    const id = type === 'transaction' && (record as Transaction | null)?.assignedUserId
    return id ? feedKeyOf({ type: 'member', id }) : []
  })
  const assignees = await feed.itemsBy<MemberItem>('key', assigneeKeys)
  return {
    teammates: assignees.map(({ record }) => record),
    copy: new ServerCopy(workspaceId, [...items.values()]),
    receipts: new Map(receipts.map((receipt) => [receipt.id, receipt])),
    entryIds: new Set(entries.map(({ id }) => id).filter((id) => entryKeys.has(entryKey(id)))),
  }
}
