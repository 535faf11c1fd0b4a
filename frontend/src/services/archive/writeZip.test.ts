import { randomBytes } from 'node:crypto'
import { crc32 } from 'node:zlib'
import { expect, test } from 'vitest'
import { CHUNK_BYTES } from './letScreenAnswer'
import { zipEntries } from './readZip'
import { writeZip } from './writeZip'
import { archiveEnding, headersOf } from './zipRecords'

/** zip.js reads back each archive, which is `gap` empty bytes and then `tail`. */
const entriesOf = (tail: Buffer, gap = 0) =>
  zipEntries({
    size: gap + tail.length,
    readRange: async (offset, length) =>
      new Uint8Array(
        Buffer.concat(
          [
            Buffer.alloc(Math.min(length, Math.max(0, gap - offset))),
            tail.subarray(Math.max(0, offset - gap)),
          ],
          length,
        ),
      ),
  })

async function zipOf(files: [string, Uint8Array][]) {
  const pieces: Uint8Array[] = []
  await writeZip(
    async (piece) => void pieces.push(piece),
    async (add) => {
      for (const [path, bytes] of files) await add(path, bytes)
    },
  )
  return Buffer.concat(pieces)
}

test('names in any script, empty files and files of several chunks come back as they went in', async () => {
  const files: [string, Uint8Array][] = [
    ['Documents/Café 山田 🏠.pdf', randomBytes(CHUNK_BYTES * 2 + 1)],
    ['Empty.txt', Buffer.alloc(0)],
  ]
  const read = []
  for await (const entry of entriesOf(await zipOf(files)))
    read.push([entry.path, Buffer.from(await entry.read({ checkCrc32: true })).toString('hex')])
  expect(read).toEqual(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString('hex')]))
})

test('an archive lists more files than a plain ZIP can count', async () => {
  const paths = Array.from({ length: 2 ** 16 + 1 }, (_, number) => `${number}`)
  const listed = []
  for await (const { path } of entriesOf(await zipOf(paths.map((one) => [one, Buffer.alloc(0)]))))
    listed.push(path)
  expect(listed.join()).toBe(paths.join())
})

test.each([2 ** 32 - 45, 2 ** 32 - 1, 5e9])('a file at offset %d is found', async (offset) => {
  const bytes = Buffer.from('far')
  const entry = { path: 'a', size: bytes.length, crc: crc32(bytes), modifiedAt: new Date() }
  const { local, listing } = headersOf({ ...entry, offset })
  const start = offset + local.length + bytes.length
  const ending = archiveEnding(1, start, start + listing.length)

  const tail = Buffer.concat([local, bytes, Buffer.from(listing), ending])
  const { value } = await entriesOf(tail, offset).next()
  expect(Buffer.from(await value.read({ checkCrc32: true }))).toEqual(bytes)
})
