import type { SchemaModule } from 'kysely'

export interface FeedTables {
  /** A workspace's counter. Each write locks this row, so writes commit in the counter's order. */
  feedHead: { workspaceId: string; head: number; token: string }
  /** Each state that the head has had. A cursor that names none comes from before a restore. */
  feedWrite: { workspaceId: string; head: number; token: string }
  /** The latest state of each record, entry, member and file. `body` is what a pull sends. */
  feedItem: {
    workspaceId: string
    key: string
    position: number
    groupId: string | null
    dependsOn: string | null
    body: string
  }
  receipt: { workspaceId: string; actionId: string; body: string }
}

export async function createFeedTables({ schema }: { schema: SchemaModule }): Promise<void> {
  await schema
    .createTable('feedHead')
    .addColumn('workspaceId', 'text', (column) => column.primaryKey())
    .addColumn('head', 'bigint', (column) => column.notNull())
    .addColumn('token', 'text', (column) => column.notNull())
    .execute()
  await schema
    .createTable('feedWrite')
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('head', 'bigint', (column) => column.notNull())
    .addColumn('token', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('feedWrite_key', ['workspaceId', 'head'])
    .execute()
  await schema
    .createTable('feedItem')
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('position', 'bigint', (column) => column.notNull())
    .addColumn('groupId', 'text')
    .addColumn('dependsOn', 'text')
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('feedItem_key', ['workspaceId', 'key'])
    .execute()
  await schema
    .createTable('receipt')
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('actionId', 'text', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('receipt_key', ['workspaceId', 'actionId'])
    .execute()

  for (const column of ['position', 'groupId', 'dependsOn']) {
    await schema
      .createIndex(`feedItem_${column}`)
      .on('feedItem')
      .columns(['workspaceId', column])
      .where(column, 'is not', null)
      .execute()
  }
}
