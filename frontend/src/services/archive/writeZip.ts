import { buf as crc32 } from 'crc-32'
import type { Bytes } from '../files/types'
import { CHUNK_BYTES, letScreenAnswer } from './letScreenAnswer'
import { archiveEnding, headersOf } from './zipRecords'

const DIRECTORY_BLOCK_BYTES = 64 * 1024

/** Each call must end before the next starts. */
export type AddToZip = (path: string, bytes: Bytes) => Promise<void>

async function inChunks(bytes: Bytes, take: (chunk: Bytes) => unknown): Promise<void> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await take(bytes.subarray(start, start + CHUNK_BYTES))
    await letScreenAnswer()
  }
}

/** Streams a ZIP, as Zip64 past 4 GB. Nothing is compressed, since PDFs and photos already are. */
export async function writeZip<Result>(
  append: (bytes: Bytes) => Promise<void>,
  fill: (add: AddToZip) => Promise<Result>,
): Promise<Result> {
  const modifiedAt = new Date()
  const directory: Bytes[] = []
  const listings: number[] = []
  let count = 0
  let offset = 0

  async function write(bytes: Bytes): Promise<void> {
    await inChunks(bytes, append)
    offset += bytes.length
  }

  const result = await fill(async (path, bytes) => {
    let crc = 0
    await inChunks(bytes, (chunk) => (crc = crc32(chunk, crc) >>> 0))
    const { local, listing } = headersOf({ path, size: bytes.length, crc, offset, modifiedAt })
    await write(local)
    await write(bytes)
    count++
    if (listings.push(...listing) > DIRECTORY_BLOCK_BYTES)
      directory.push(new Uint8Array(listings.splice(0)))
  })

  const start = offset
  for (const block of [...directory, new Uint8Array(listings)]) await write(block)
  await write(archiveEnding(count, start, offset))
  return result
}
