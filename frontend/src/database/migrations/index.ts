import { bookkeepingTables } from './0001/bookkeeping'
import { deadlineTables } from './0001/deadlines'
import { dealTables } from './0001/deals'
import { documentTables } from './0001/documents'
import { inspectionTables } from './0001/inspection'
import { repairTables } from './0001/repairs'
import { scanTables } from './0001/scans'
import { termsTables } from './0001/terms'
import { brandingColumns } from './0002/branding'
import { dealCardColumns } from './0002/dealCards'
import { syncTables } from './0002/sync'

export type Migration = readonly string[]

/** A database's format version is the number of these that it has run. Released ones never change. */
export const migrations: readonly Migration[] = [
  [
    ...dealTables,
    ...documentTables,
    ...termsTables,
    ...deadlineTables,
    ...inspectionTables,
    ...repairTables,
    ...scanTables,
    ...bookkeepingTables,
  ],
  [...brandingColumns, ...dealCardColumns, ...syncTables],
]
