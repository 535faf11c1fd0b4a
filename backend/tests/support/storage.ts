import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

/** Names a PostgreSQL server. The tests then run on it, each server in a schema of its own. */
export const testPostgresUrl = process.env.TEST_DATABASE_URL

export interface TestStorage {
  /** The settings that put a server on this storage. */
  env: { DATA_DIR: string; DATABASE_URL: string }
  remove(): Promise<void>
}

async function runOnPostgres(statement: string) {
  const client = new pg.Client(testPostgresUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database and data folder, which outlive any server that is started on them. */
export async function createTestStorage(): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'deal-workspace-'))
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true })
  if (!testPostgresUrl) return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder }

  const schema = `test_${randomUUID().replaceAll('-', '')}`
  await runOnPostgres(`create schema ${schema}`)
  const url = new URL(testPostgresUrl)
  url.searchParams.set('options', `-c search_path=${schema}`)
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await runOnPostgres(`drop schema ${schema} cascade`)
      await removeFolder()
    },
  }
}
