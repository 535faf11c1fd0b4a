import type { Snapshot } from '../actions/types'
import {
  linkedIds,
  linkFields,
  recordSetOf,
  recordTypes,
  transactionIdOf,
  type AnyRecord,
  type Deadline,
  type RecordOf,
  type RecordType,
  type Workspace,
} from '../records'
import type { Receipt, RecordItem, Teammate } from './protocol'

type Placed = Pick<RecordItem, 'type' | 'record'>

const outwardLinks = new Map(
  linkFields
    .filter(({ to }) => to === 'person' || to === 'property')
    .map((link) => [link.from, link]),
)

/** The person or property that a deal's record names. No record names more than one. */
export function outsideLinkOf({ type, record }: Placed): string | undefined {
  const link = record && outwardLinks.get(type)
  return link ? linkedIds(record, link.field)[0] : undefined
}

/** What a deal's record depends on outside its deal. A counted date depends on the workspace. */
export function dependencyOf(item: Placed, workspaceId: string): string | undefined {
  if (item.type !== 'deadline') return outsideLinkOf(item)
  const deadline = item.record as Deadline | null
  return deadline?.status === 'open' && deadline.anchor ? workspaceId : undefined
}

/** The records that are loaded together: a deal's, or the workspace's own with its holidays. */
export function groupOf(
  { type, transactionId }: Pick<RecordItem, 'type' | 'transactionId'>,
  workspaceId: string,
): string | null {
  return type === 'workspace' || type === 'holidayOverride' ? workspaceId : transactionId
}

/** The server's records that one push can affect, as its actions change them in turn. */
export class ServerCopy {
  private readonly items = new Map<string, RecordItem>()
  private readonly groups = new Map<string, Map<string, RecordItem>>()
  /** Only ever added to, so it may name deals that no longer depend on the record. */
  private readonly dependentDeals = new Map<string, Set<string>>()
  private undoLog: { item: RecordItem; before: RecordItem | undefined }[] = []

  constructor(
    readonly workspaceId: string,
    items: readonly RecordItem[],
  ) {
    for (const item of [...items].sort((a, b) => a.born - b.born)) this.place(item)
  }

  get workspace(): Workspace {
    return this.find('workspace', this.workspaceId) as Workspace
  }

  item(id: string): RecordItem | undefined {
    return this.items.get(id)
  }

  find<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    const item = this.items.get(id)
    return item?.type === type ? ((item.record ?? undefined) as RecordOf<Type>) : undefined
  }

  dealsDependingOn(id: string): string[] {
    return [...(this.dependentDeals.get(id) ?? [])]
  }

  /** One deal as an action on a device would load it. */
  snapshotOf(transactionId: string): Snapshot {
    const byType = new Map(recordTypes.map((type) => [type, [] as AnyRecord[]]))
    const tombstones: RecordItem[] = []
    const outsideIds = new Set<string | undefined>()
    for (const groupId of [transactionId, this.workspaceId]) {
      for (const item of this.groups.get(groupId)?.values() ?? []) {
        if (item.record) byType.get(item.type)?.push(item.record)
        else tombstones.push(item)
        outsideIds.add(outsideLinkOf(item))
      }
    }
    for (const id of outsideIds) {
      const item = id && this.items.get(id)
      if (item && item.record && !groupOf(item, this.workspaceId))
        byType.get(item.type)?.push(item.record)
    }
    return { records: recordSetOf((type) => byType.get(type) ?? []), tombstones }
  }

  put(item: RecordItem): void {
    this.undoLog.push({ item, before: this.items.get(item.id) })
    this.place(item)
  }

  /** Keeps what has been put since the last commit, and returns it. */
  commit(): RecordItem[] {
    const kept = this.undoLog.map(({ item }) => item)
    this.undoLog = []
    return kept
  }

  rollBack(): void {
    for (const { item, before } of this.undoLog.reverse()) {
      if (before) {
        this.place(before)
      } else {
        this.items.delete(item.id)
        this.groupFor(item)?.delete(item.id)
      }
    }
    this.undoLog = []
  }

  private place(item: RecordItem): void {
    const group = this.groupFor(item)
    // A record that comes back goes to the end of its list, as it does on the devices.
    if (group?.get(item.id)?.born !== item.born) group?.delete(item.id)
    group?.set(item.id, item)
    this.items.set(item.id, item)

    const dependency = dependencyOf(item, this.workspaceId)
    const transactionId = item.record && transactionIdOf(item.type, item.record)
    if (!dependency || !transactionId) return
    const deals = this.dependentDeals.get(dependency) ?? new Set<string>()
    this.dependentDeals.set(dependency, deals.add(transactionId))
  }

  private groupFor(item: RecordItem): Map<string, RecordItem> | undefined {
    const groupId = groupOf(item, this.workspaceId)
    if (!groupId) return undefined
    if (!this.groups.has(groupId)) this.groups.set(groupId, new Map())
    return this.groups.get(groupId)
  }
}

/** What the server holds that bears on a push. */
export interface Held {
  copy: ServerCopy
  receipts: Map<string, Receipt>
  /** Those of the pushed entries that are stored already. */
  entryIds: Set<string>
  /** The members to whom the pushed deals are or would be assigned. */
  teammates: Teammate[]
}
