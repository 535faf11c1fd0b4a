import type { Bytes } from '../files/types'
import type { PickedFile } from '../picker/types'
import { CHUNK_BYTES, letScreenAnswer } from './letScreenAnswer'

export interface ZipEntry {
  /** As the archive has it. It is never used as a path on the device. */
  path: string
  /** Unpacked. Reading fails as soon as the content passes it. */
  size: number
  isEncrypted: boolean
  read(options: { checkCrc32: boolean }): Promise<Bytes>
}

export type ZipSource = Pick<PickedFile, 'size' | 'readRange'>

/** A ZIP's files one by one, without holding them all. */
export async function* zipEntries(source: ZipSource): AsyncGenerator<ZipEntry> {
  // Set up so, this build needs no WebAssembly, workers or DecompressionStream. Hermes has none.
  const { configure, Reader, Uint8ArrayWriter, ZipReader } =
    await import('@zip.js/zip.js/index-native.cjs')
  configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_BYTES })

  const reader = Object.assign(new Reader(source), {
    size: source.size,
    async readUint8Array(offset: number, length: number) {
      await letScreenAnswer()
      return source.readRange(offset, Math.max(0, Math.min(length, source.size - offset)))
    },
  })
  const entries = new ZipReader(reader).getEntriesGenerator({ filenameValidation: 'tolerant' })
  for await (const entry of entries) {
    if (entry.directory) continue
    yield {
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
      read: (options) => entry.getData(new Uint8ArrayWriter(), options),
    }
  }
}
