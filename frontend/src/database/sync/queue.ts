import {
  MAX_ACTION_CHARACTERS,
  MAX_PUSH_ACTIONS,
  type ActionAnswer,
  type PushedAction,
} from '@deal-workspace/shared'
import { sql } from 'kysely'
import { listOf } from '../rows'
import type { Database } from '../schema'
import { stage } from './incoming'
import { updateSyncState } from './state'

// A larger action goes alone.
const BATCH_CHARACTERS = MAX_ACTION_CHARACTERS / 5

/** The oldest actions that have no answer yet, each row with its record's latest queued version. */
export async function nextBatch(db: Database, share: number): Promise<PushedAction[]> {
  const { rows } = await sql<{ body: string }>`
    SELECT body FROM queuedAction WHERE position IN (
      SELECT position FROM (
        SELECT position, SUM(size) OVER (ORDER BY position) - size AS sizeBefore
        FROM queuedAction WHERE status IS NULL ORDER BY position LIMIT ${MAX_PUSH_ACTIONS}
      ) WHERE sizeBefore < ${BATCH_CHARACTERS * share}
    ) ORDER BY position`.execute(db)
  const actions = rows.map(({ body }) => JSON.parse(body) as PushedAction)
  const changed = actions.flatMap((action) => action.rows)

  const queued = await db
    .selectFrom('queuedRecord')
    .select(['id', 'version'])
    .where('id', 'in', listOf(changed.map(({ id }) => id)))
    .execute()
  const latestVersions = new Map(queued.map(({ id, version }) => [id, version]))
  for (const row of changed) row.latestVersion = latestVersions.get(row.id) ?? row.version
  return actions
}

export async function recordAnswers(
  db: Database,
  answers: readonly ActionAnswer[],
  cursor: string,
): Promise<void> {
  const verdicts = answers.map(({ id, status, message }) => [id, status, message])
  await db.transaction().execute(async (trx) => {
    await sql`
      UPDATE queuedAction SET status = answer.value ->> 1, message = answer.value ->> 2
      FROM json_each(${JSON.stringify(verdicts)}) AS answer
      WHERE queuedAction.id = answer.value ->> 0`.execute(trx)
    await stage(
      trx,
      answers.flatMap(({ current }) => current),
    )
    await updateSyncState(trx, { cursor })
  })
}
