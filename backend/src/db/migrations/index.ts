import { createFeedTables } from '../feedTables'
import type { Db } from '../tables'
import { createAccountTables } from './0001-accounts'

export type Migration = (trx: Db) => Promise<void>

/** A migration's number is its place here. A released one is never edited. */
export const migrations: readonly Migration[] = [createAccountTables, createFeedTables]
