import type { ActionContext } from '../actions/types'
import type { ActivityEntry } from '../records'
import { capitalize } from '../values'
import type { Teammate } from './protocol'

/** The Activity entry for someone joining, changing role or being removed. */
export function memberEntry(
  before: Teammate | undefined,
  after: Teammate,
  { actor, now, newId }: ActionContext,
): ActivityEntry {
  const action =
    after.status === 'removed' ? 'deleted' : before?.status === 'active' ? 'updated' : 'created'
  const roles = before && action === 'updated' ? [before.role, after.role] : [after.role]
  return {
    id: newId(),
    version: 1,
    transactionId: null,
    address: null,
    actionId: newId(),
    actorId: actor.id,
    actorName: actor.name,
    action,
    targetType: 'member',
    targetId: after.id,
    targetLabel: after.name,
    section: 'overview',
    detail: `Role: ${roles.map(capitalize).join(' → ')}`,
    at: now,
    importedBy: null,
    fileKey: null,
  }
}
