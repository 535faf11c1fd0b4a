// The headers of an uncompressed ZIP, by sections 4.3 and 4.5.3 of PKWARE's APPNOTE. zip.js reads
// archives here but does not write them: it holds 5 KB for each entry until the end, which is 1 GB
// for a workspace of 200,000 documents.
import type { Bytes } from '../files/types'

const MAX_16 = 0xffff
const MAX_32 = 0xffffffff
const PLAIN_VERSION = 20
const ZIP64_VERSION = 45
const MADE_ON_UNIX = 0x0300 | ZIP64_VERSION
const UTF8_NAMES = 0x0800
const READABLE_FILE = 0o100644 * 2 ** 16

type Field = readonly [width: 2 | 4 | 8, value: number]

function littleEndian(fields: readonly Field[]): number[] {
  return fields.flatMap(([width, value]) =>
    Array.from({ length: width }, (_, place) => Math.floor(value / 256 ** place) % 256),
  )
}

export interface StoredEntry {
  path: string
  /** Under 4 GB. */
  size: number
  crc: number
  /** Of its header, from the start of the archive. */
  offset: number
  modifiedAt: Date
}

export interface EntryHeaders {
  /** Goes before the entry's bytes. */
  local: Bytes
  /** Goes into the directory at the archive's end. */
  listing: number[]
}

export function headersOf({ path, size, crc, offset, modifiedAt: at }: StoredEntry): EntryHeaders {
  const name = new TextEncoder().encode(path)
  const isFar = offset >= MAX_32
  const farOffset = isFar
    ? littleEndian([
        [2, 1],
        [2, 8],
        [8, offset],
      ])
    : []
  const described: Field[] = [
    [2, isFar ? ZIP64_VERSION : PLAIN_VERSION],
    [2, UTF8_NAMES],
    [2, 0], // no compression
    [2, (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1)],
    [2, ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate()],
    [4, crc],
    [4, size],
    [4, size],
    [2, name.length],
  ]
  const listed = littleEndian([
    [4, 0x02014b50],
    [2, MADE_ON_UNIX],
    ...described,
    [2, farOffset.length],
    [2, 0], // comment length
    [2, 0], // disk
    [2, 0], // internal attributes
    [4, READABLE_FILE],
    [4, Math.min(offset, MAX_32)],
  ])
  return {
    local: new Uint8Array([...littleEndian([[4, 0x04034b50], ...described, [2, 0]]), ...name]),
    listing: [...listed, ...name, ...farOffset],
  }
}

/** What follows a directory of `count` listings, which runs from `start` to `end`. */
export function archiveEnding(count: number, start: number, end: number): Bytes {
  const zip64: Field[] = [
    [4, 0x06064b50],
    [8, 44], // the length of the rest of this record
    [2, MADE_ON_UNIX],
    [2, ZIP64_VERSION],
    [8, 0], // disks
    [8, count],
    [8, count],
    [8, end - start],
    [8, start],
    [4, 0x07064b50],
    [4, 0], // disk
    [8, end],
    [4, 1], // number of disks
  ]
  const plain: Field[] = [
    [4, 0x06054b50],
    [4, 0], // disks
    [2, Math.min(count, MAX_16)],
    [2, Math.min(count, MAX_16)],
    [4, end - start],
    [4, Math.min(start, MAX_32)],
    [2, 0], // comment length
  ]
  const needsZip64 = count >= MAX_16 || end >= MAX_32
  return new Uint8Array(littleEndian(needsZip64 ? [...zip64, ...plain] : plain))
}
