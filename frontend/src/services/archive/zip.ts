import type { PickedFile } from '../picker'
import type { Bytes } from '../files'
import { draftOutgoing } from '../sharing'

const CHUNK_BYTES = 1024 * 1024
const LONGEST_STRETCH_MS = 50

type ZipLibrary = typeof import('@zip.js/zip.js/index-native.cjs')

/** This build needs no WebAssembly, workers or CompressionStream, none of which Hermes has. */
async function loadLibrary(): Promise<ZipLibrary> {
  const library = await import('@zip.js/zip.js/index-native.cjs')
  library.configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_BYTES })
  return library
}

let pausedAt = 0

/** A phone's file calls are synchronous, so without a pause no tap would be heard until the end. */
async function letScreenAnswer(): Promise<void> {
  if (performance.now() - pausedAt < LONGEST_STRETCH_MS) return
  await new Promise((resume) => setTimeout(resume))
  pausedAt = performance.now()
}

export type AddToZip = (path: string, bytes: Bytes) => Promise<void>

/** Streams a ZIP to disk, as Zip64 past 4 GB, and shares it. One that fails midway is never shared. */
export async function shareZip<Result>(
  name: string,
  fill: (add: AddToZip) => Promise<Result>,
): Promise<Result> {
  const { Uint8ArrayReader, ZipWriter } = await loadLibrary()
  const draft = await draftOutgoing(name, 'application/zip')
  try {
    const output = new WritableStream<Bytes>({
      write: (chunk) => draft.append(chunk).then(letScreenAnswer),
    })
    // PDFs and photos are compressed already.
    const zip = new ZipWriter(output, { level: 0 })
    const result = await fill(async (path, bytes) => {
      await zip.add(path, new Uint8ArrayReader(bytes))
    })
    await zip.close()
    await draft.share()
    return result
  } catch (error) {
    await draft.discard()
    throw error
  }
}

export interface ZipEntry {
  path: string
  /** Unpacked. Reading fails as soon as the content passes it. */
  size: number
  isEncrypted: boolean
  read(options?: { checkCrc32: boolean }): Promise<Bytes>
}

export type ZipSource = Pick<PickedFile, 'name' | 'size' | 'readRange'>

/** A ZIP's files one by one, without holding them all. */
export async function* zipEntries(source: ZipSource): AsyncGenerator<ZipEntry> {
  const { Reader, Uint8ArrayWriter, ZipReader } = await loadLibrary()
  const reader = Object.assign(new Reader(source), {
    size: source.size,
    async readUint8Array(offset: number, length: number) {
      await letScreenAnswer()
      return source.readRange(offset, Math.max(0, Math.min(length, source.size - offset)))
    },
  })
  for await (const entry of new ZipReader(reader).getEntriesGenerator()) {
    if (entry.directory) continue
    yield {
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
      read: (options) => entry.getData(new Uint8ArrayWriter(), options),
    }
  }
}
