import { readdirSync, rmSync, writeFileSync } from 'node:fs'
import {
  addDocument,
  addPerson,
  addProperty,
  BadBackup,
  deleteProperty,
  MANIFEST_PATH,
  ROWS_PER_PART,
  type BackupManifest,
} from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import fc from 'fast-check'
import { restoreBackup } from '@/services/archive'
import { madeFile, namedFiles } from './sqlite/everyRecord'
import { disk } from './standIns/fileSystem'
import { sharedFiles } from './standIns/sharing'
import { closeDatabases } from './standIns/sqlite'
import {
  backUp,
  check,
  contentsOf,
  fillWorkspace,
  restore,
  unzip,
  zip,
  type Unzipped,
} from './support/archives'
import { cachePath, documentsPath } from './support/disk'
import { openBareWorkspace } from './support/workspaces'

beforeEach(() => void jest.useRealTimers())

const encode = (text: string) => new TextEncoder().encode(text)
const decode = (bytes: Uint8Array) => JSON.parse(new TextDecoder().decode(bytes))
const reportPath = `files/${namedFiles.report.fileKey}`

async function filled() {
  const source = await openBareWorkspace('source', 'America/Chicago')
  return { source, transactionId: await fillWorkspace(source) }
}

/** A workspace with a deal and a file of its own. */
async function inUse() {
  const target = await openBareWorkspace('target', 'America/Denver')
  const transactionId = await target.run(addProperty, plainProperty)
  const { bytes, byteSize } = madeFile('%PDF a contract', 'pdf')
  const details = { transactionId, title: 'Contract', category: 'contract', pageCount: 1 } as const
  await target.files.keep(bytes, 'pdf', (fileKey) =>
    target.run(addDocument, { ...details, fileKey, byteSize }),
  )
  return target
}

/** Changes a table's rows, and mends the checksums, so that only the records are wrong. */
function withRows(contents: Unzipped, table: string, change: (rows: object[]) => object[]) {
  const manifest: BackupManifest = decode(contents[MANIFEST_PATH]!)
  const part = manifest.parts.find((one) => one.table === table)!
  const rows = change(decode(contents[`records/${part.key}`]!))
  const { fileKey, bytes } = madeFile(JSON.stringify(rows), 'json')
  Object.assign(part, { key: fileKey, rows: rows.length })
  return zip({
    ...contents,
    [`records/${fileKey}`]: bytes,
    [MANIFEST_PATH]: encode(JSON.stringify(manifest)),
  })
}

test('a restore leaves exactly the backed-up records and files, across parts, and the trail locked', async () => {
  const { source } = await filled()
  const person = { role: 'buyer', company: null, email: null, phone: null } as const
  await source.run(
    {
      scope: () => ({}),
      apply(draft) {
        for (let n = 0; n <= ROWS_PER_PART; n++)
          addPerson.apply(draft, { ...person, name: `Buyer ${n}` })
      },
    },
    null,
  )
  const target = await inUse()
  await restore(target, await backUp(source))

  const expected = await contentsOf(source)
  expect(Object.entries(expected).filter(([, rows]) => rows.length === 0)).toEqual([])
  expect(await contentsOf(target)).toEqual(expected)
  await expect(target.store.db.deleteFrom('activityEntry').execute()).rejects.toThrow(
    'cannot be changed',
  )
})

test.each(['Packing records', 'Packing files'])(
  'a property deleted during "%s" is whole in the backup',
  async (step) => {
    const { source } = await filled()
    const before = await contentsOf(source)
    const { id: propertyId, address } = before.property[0]!
    let deletion: Promise<unknown> | undefined
    const bytes = await backUp(source, (now) => {
      if (now === step)
        deletion ??= source.run(deleteProperty, { propertyId, typedAddress: address })
    })
    await deletion
    await source.files.sweep()
    expect((await contentsOf(source)).files).toEqual([])

    await restore(source, bytes)
    expect(await contentsOf(source)).toEqual(before)
  },
)

test('a backup that runs out of space is neither shared nor left behind', async () => {
  const { source } = await filled()
  const fillDisk = (step: string) => void (disk.isFull ||= step === 'Packing files')
  await expect(backUp(source, fillDisk)).rejects.toThrow('No space')
  expect(sharedFiles).toEqual([])
  expect(readdirSync(cachePath('outbox'))).toEqual([])
})

test('files that the device has lost or damaged are declared, and an earlier backup mends them', async () => {
  const { source } = await filled()
  const [before, earlier] = [await contentsOf(source), await backUp(source)]
  const { report, receipt } = namedFiles
  rmSync(documentsPath('files', 'source', report.fileKey))
  writeFileSync(documentsPath('files', 'source', receipt.fileKey), 'A deceipt')

  const { archive } = await check(await backUp(source))
  expect(archive.manifest.lostFiles).toEqual([report.fileKey, receipt.fileKey])
  await restore(source, earlier)
  expect(await contentsOf(source)).toEqual(before)
})

test('a backup restores after macOS or Windows has unzipped it and zipped it again', async () => {
  const { source } = await filled()
  const entries = Object.entries(await unzip(await backUp(source))).reverse()
  const macOs = entries.flatMap(([path, bytes]) => [
    [`Sauvegarde é/${path}`, bytes],
    [`__MACOSX/Sauvegarde é/${path.replace(/[^/]+$/, '._$&')}`, encode('attributes')],
  ])
  const windows = entries.map(([path, bytes]) => [`Backup (1)\\${path.replace('/', '\\')}`, bytes])
  for (const again of [macOs, windows]) {
    const target = await inUse()
    const contents = { ...Object.fromEntries(again), 'files/Thumbs.db': encode('thumbnails') }
    await restore(target, await zip(contents, { level: 6, zip64: again === windows }))
    expect(await contentsOf(target)).toEqual(await contentsOf(source))
  }
})

test('a damaged, foreign or newer archive is refused for what it is, and changes nothing', async () => {
  const good = await backUp((await filled()).source)
  const contents = await unzip(good)
  const { [reportPath]: _report, ...withoutReport } = contents
  const [partPath] = Object.keys(contents)
  const { [partPath!]: _part, ...withoutPart } = contents
  const cases: [string, Uint8Array][] = [
    ['is not a Deal Workspace backup', new Uint8Array()],
    ['is not a Deal Workspace backup', namedFiles.report.bytes],
    ['is not a Deal Workspace backup', await zip({ 'Contract.pdf': namedFiles.report.bytes })],
    ['holds another ZIP', await zip({ 'Backup.zip': good })],
    ['more than one backup', await zip({ ...contents, [`Old/${MANIFEST_PATH}`]: encode('{}') })],
    ['newer version', await zip({ [MANIFEST_PATH]: encode('{"format":2}') })],
    ['has a password', await zip(contents, { password: 'open', zipCrypto: true })],
    ['cut short', good.slice(0, good.length >> 1)],
    ['lacks 1 of its files', await zip(withoutReport)],
    ['records are missing', await zip(withoutPart)],
    ['files changed', await zip({ ...contents, [reportPath]: encode('%PDF another') })],
    ['records changed', await zip({ ...contents, [partPath!]: encode('[]') })],
    [
      'not valid',
      await withRows(contents, 'bid', (rows) => rows.map((row) => ({ ...row, amountCents: -1 }))),
    ],
    ['a record twice', await withRows(contents, 'bid', (rows) => [...rows, rows[0]!])],
    ['do not fit together', await withRows(contents, 'person', (rows) => rows.slice(1))],
    ['do not fit together', await withRows(contents, 'terms', (rows) => rows.slice(1))],
  ]
  const target = await inUse()
  const before = await contentsOf(target)
  for (const [message, bytes] of cases) {
    await expect(restore(target, bytes)).rejects.toThrow(message)
    expect(await contentsOf(target)).toEqual(before)
  }
})

test('a backup with any byte changed is refused, or still holds the same', async () => {
  const good = await backUp((await filled()).source)
  const { manifest } = (await check(good)).archive
  const outcomes = new Set<string>()
  // Half of the changes go to the ZIP's own directory, at its end.
  const place = fc.oneof(
    fc.nat(good.length - 1),
    fc.nat(4000).map((back) => good.length - 1 - back),
  )
  const property = fc.asyncProperty(
    fc.noBias(place),
    fc.integer({ min: 1, max: 255 }),
    async (at, mask) => {
      const outcome = await check(
        good.map((byte, index) => (index === at ? byte ^ mask : byte)),
      ).catch((error) => error)
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(BadBackup)
      else expect(outcome.archive.manifest).toEqual(manifest)
      outcomes.add(outcome instanceof Error ? 'refused' : 'same')
    },
  )
  await fc.assert(property, { seed: 6, numRuns: 60, endOnFailure: true })
  expect([...outcomes].sort()).toEqual(['refused', 'same'])
})

test.each(['Restoring files', 'Restoring records'])(
  'a restore that is stopped during "%s" changes nothing',
  async (step) => {
    const bytes = await backUp((await filled()).source)
    const target = await inUse()
    const before = await contentsOf(target)
    const stop = (now: string, share: number) => {
      if (now === step && share > 0.5) throw new Error('Stopped.')
    }
    await expect(restore(target, bytes, stop)).rejects.toThrow('Stopped.')
    expect(await contentsOf(target)).toEqual(before)
  },
)

test('where the app dies midway through a restore, the next launch has the workspace as it was', async () => {
  const checked = await check(await backUp((await filled()).source))
  const target = await inUse()
  const before = await contentsOf(target)
  await new Promise<void>((died) => {
    void restoreBackup(target, checked, (step, share) => {
      if (step !== 'Restoring records' || share < 0.5) return
      closeDatabases()
      died()
    })
  })

  const relaunched = await openBareWorkspace('target', 'America/Denver')
  await relaunched.files.sweep()
  expect(await contentsOf(relaunched)).toEqual(before)
})
