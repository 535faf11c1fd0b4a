import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { recordTypes } from '../records'
import { loadSampleDeal } from '../sample'
import { NO_ACTION } from '../sync'
import { MemoryWorkspace } from '../testing'
import { BadBackup, filesNamedBy, parseManifest, parsePart, type BackupTable } from './backupFormat'
import { MANIFEST_PATH, placeInBackup } from './backupLayout'

const key = `${'a'.repeat(64)}.json`
const manifest = {
  format: 1,
  madeAt: '2025-03-10T18:00:00.000Z',
  parts: [{ table: 'workspace', rows: 1, key }],
  lostFiles: [],
}

const workspace = new MemoryWorkspace()
workspace.run(loadSampleDeal, { fileKey: `${'b'.repeat(64)}.pdf`, byteSize: 9 })
const tables: [BackupTable, readonly object[]][] = [
  ...recordTypes.map((type): [BackupTable, object[]] => [
    type,
    workspace.snapshot.records[type].map((record) => ({ ...record, writtenBy: NO_ACTION })),
  ]),
  ['activityEntry', workspace.entries],
]
const samples = tables.flatMap(([table, [row]]) => (row ? { table, row } : []))

/** A valid value with one field dropped or replaced, its text cut or spliced, or anything at all. */
function spoiled(value: object, wrap = (one: unknown) => one) {
  const text = JSON.stringify(wrap(value))
  const field = fc.constantFrom(...Object.keys(value), '__proto__', 'constructor')
  const place = fc.nat(text.length)
  return fc.oneof(
    fc
      .tuple(field, fc.option(fc.jsonValue(), { nil: undefined }))
      .map(([name, other]) => JSON.stringify(wrap({ ...value, [name]: other }))),
    fc
      .tuple(place, fc.nat(4), fc.string({ unit: 'binary', maxLength: 3 }))
      .map(([at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut)),
    place.map((at) => text.slice(0, at)),
    fc.json(),
    fc.constantFrom('['.repeat(100_000), '['.repeat(3000) + ']'.repeat(3000)),
  )
}

/** What is accepted must be stable. Anything else must be a refusal in words. */
function outcomeOf(parse: (text: string) => unknown, text: string) {
  let parsed
  try {
    parsed = parse(text)
  } catch (error) {
    expect(error).toBeInstanceOf(BadBackup)
    return 'refused'
  }
  expect(parse(JSON.stringify(parsed))).toEqual(parsed)
  return 'accepted'
}

describe('a manifest', () => {
  it('from a newer release is told apart from a damaged one', () => {
    expect(parseManifest(JSON.stringify(manifest))).toEqual(manifest)
    expect(() => parseManifest('{"format":2,"other":[]}')).toThrow('newer version')
    expect(() => parseManifest('{"format":1}')).toThrow('is damaged')
    expect(() => parseManifest(JSON.stringify({ ...manifest, parts: [] }))).toThrow('one workspace')
  })

  it('is read or refused, however it is spoiled', () => {
    const texts = fc.oneof(
      spoiled(manifest),
      spoiled(manifest.parts[0]!, (part) => ({ ...manifest, parts: [part] })),
    )
    const outcomes = new Set<string>()
    const property = fc.property(texts, (text) => void outcomes.add(outcomeOf(parseManifest, text)))
    fc.assert(property, { seed: 6, numRuns: 1500 })
    expect([...outcomes].sort()).toEqual(['accepted', 'refused'])
  })
})

describe('a part', () => {
  it.each(samples)(
    'of $table records is read or refused, however it is spoiled',
    ({ table, row }) => {
      const parse = (text: string) => parsePart({ table, rows: 1, key }, text)
      expect(parse(JSON.stringify([row]))).toEqual([row])
      const texts = spoiled(row, (one) => [one])
      const outcomes = new Set<string>()
      const property = fc.property(texts, (text) => void outcomes.add(outcomeOf(parse, text)))
      fc.assert(property, { seed: 6, numRuns: 250 })
      expect([...outcomes].sort()).toEqual(['accepted', 'refused'])
    },
  )

  it('cannot hold a shared workspace, or name a file outside the folder', () => {
    const read = (table: BackupTable, change: object) => () => {
      const { row } = samples.find((sample) => sample.table === table)!
      parsePart({ table, rows: 1, key }, JSON.stringify([{ ...row, ...change }]))
    }
    expect(read('workspace', { kind: 'shared' })).toThrow('not valid')
    expect(read('document', { fileKey: '../local.db' })).toThrow('not valid')
  })

  it('names the files of every field that holds one', () => {
    expect(filesNamedBy('workspace', [{ logoKey: 'a', backgroundKey: 'b' }])).toEqual(['a', 'b'])
    for (const table of ['document', 'attachment', 'scanPage', 'activityEntry'] as const)
      expect(filesNamedBy(table, [{ fileKey: 'a' }, { fileKey: null }])).toEqual(['a'])
  })
})

it.each([
  [`Backup (1)/${MANIFEST_PATH}`, MANIFEST_PATH],
  ['Backup\\files\\a.pdf', 'files/a.pdf'],
  ['./records/a.json', 'records/a.json'],
  [`__MACOSX/Backup/._${MANIFEST_PATH}`, undefined],
  ['Backup/.DS_Store', undefined],
])('places %s in a backup that was zipped again', (path, place) => {
  expect(placeInBackup(path)).toBe(place)
})
