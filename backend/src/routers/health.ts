import { access, constants } from 'node:fs/promises'
import { sql } from 'kysely'
import { HttpError } from '../core/errors'
import type { Router } from './types'

export const healthRouter: Router = async (server, { backend: { db, config } }) => {
  server.get('/health', async () => {
    await Promise.all([sql`select 1`.execute(db), access(config.dataDir, constants.W_OK)]).catch(
      () => {
        throw new HttpError(503, 'The server cannot reach its database or its data folder.')
      },
    )
    return { status: 'ok' }
  })
}
