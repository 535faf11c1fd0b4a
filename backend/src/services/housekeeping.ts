import type { Backend } from '../core/backend'
import { deleteExpiredRows } from '../repositories/expired'
import { deleteAbandonedUploads } from '../repositories/files'

export async function clearLeftovers({ db, config }: Backend): Promise<void> {
  await deleteExpiredRows(db)
  await deleteAbandonedUploads(config.dataDir)
}
