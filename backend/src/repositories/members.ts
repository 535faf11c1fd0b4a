import type { Role, Teammate } from '@deal-workspace/shared'
import type { SelectQueryBuilder } from 'kysely'
import { now } from '../core/time'
import type { Db, MemberRow, Tables } from '../db'

function teammates(
  db: Db,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'member' | 'account', Teammate> {
  return db
    .selectFrom('member')
    .innerJoin('account', 'account.id', 'member.accountId')
    .select(['id', 'name', 'email', 'role', 'status'])
    .where('workspaceId', '=', workspaceId)
}

/** Finds a removed member too. */
export function findMember(
  db: Db,
  workspaceId: string,
  accountId: string,
): Promise<Teammate | undefined> {
  return teammates(db, workspaceId).where('accountId', '=', accountId).executeTakeFirst()
}

export function membersOf(db: Db, workspaceId: string): Promise<Teammate[]> {
  return teammates(db, workspaceId)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .orderBy('id')
    .execute()
}

export function membershipsOf(
  db: Db,
  accountId: string,
): Promise<{ workspaceId: string; role: Role }[]> {
  return db
    .selectFrom('member')
    .select(['workspaceId', 'role'])
    .where('accountId', '=', accountId)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .orderBy('workspaceId')
    .execute()
}

export async function saveMember(db: Db, member: Omit<MemberRow, 'joinedAt'>): Promise<void> {
  await db
    .insertInto('member')
    .values({ ...member, joinedAt: now() })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'accountId'])
        .doUpdateSet({ role: member.role, status: member.status }),
    )
    .execute()
}
