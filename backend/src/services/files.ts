import type { Readable } from 'node:stream'
import { formatByteSize, MAX_PDF_BYTES, mayEdit, roleLimits } from '@deal-workspace/shared'
import type { Backend } from '../core/backend'
import { HttpError } from '../core/errors'
import { readFile, sizeOfFile, writeFile, type FileAddress } from '../repositories/files'
import type { Caller } from '../repositories/tokens'
import { requireMember } from './access'
import { isFileAwaited, lockFeed, markFile } from './sync'

function checkSize(bytes: number): void {
  if (bytes > MAX_PDF_BYTES) {
    throw new HttpError(413, `A file can be at most ${formatByteSize(MAX_PDF_BYTES)}.`)
  }
}

async function* withinSizeLimit(body: Readable): AsyncIterable<Buffer> {
  let received = 0
  // The connection must outlive a refusal, to carry it back.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    checkSize((received += chunk.length))
    yield chunk
  }
}

export async function storeFile(
  { db, config }: Backend,
  caller: Caller,
  address: FileAddress,
  upload: { body: Readable; declaredBytes: number },
): Promise<void> {
  const { workspaceId, key } = address
  const actor = await requireMember(db, caller, workspaceId)
  // Someone who has become a viewer may hold the only copy of a file that a record names.
  if (!mayEdit(actor) && !(await isFileAwaited(db, workspaceId, key))) {
    throw new HttpError(403, roleLimits.viewer)
  }
  checkSize(upload.declaredBytes)
  if (!(await writeFile(config.dataDir, address, withinSizeLimit(upload.body)))) {
    throw new HttpError(400, 'The file was damaged on its way to the server. Send it again.')
  }
  await db.transaction().execute((trx) => markFile(trx, workspaceId, key, { isAwaited: false }))
}

/** A file that is missing from the disk is asked for again from the devices that hold it. */
export async function findFile(
  { db, config }: Backend,
  caller: Caller,
  address: FileAddress,
): Promise<{ size: number; read(): Readable }> {
  const { workspaceId, key } = address
  await requireMember(db, caller, workspaceId)
  const size =
    (await sizeOfFile(config.dataDir, address)) ??
    (await db.transaction().execute(async (trx) => {
      await lockFeed(trx, workspaceId)
      // An upload may have finished since the first look.
      const arrived = await sizeOfFile(config.dataDir, address)
      if (arrived === undefined) await markFile(trx, workspaceId, key, { isAwaited: true })
      return arrived
    }))
  if (size === undefined) throw new HttpError(404, 'This file has not been uploaded yet.')
  return { size, read: () => readFile(config.dataDir, address) }
}
