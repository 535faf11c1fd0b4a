import {
  backedUpFilePath,
  BadBackup,
  damagedBackup,
  MANIFEST_PATH,
  parseManifest,
  parsePart,
  partPath,
  placeInBackup,
  type BackupManifest,
  type BackupPart,
  type BackupRow,
} from '@deal-workspace/shared'
import { isIntact, type Bytes } from '../files'
import { zipEntries, type ZipEntry, type ZipSource } from './readZip'

/** Well above any file or part that the app writes. */
const MAX_ENTRY_BYTES = 256 * 1024 * 1024
const FILES_FOLDER = backedUpFilePath('')
const NOT_A_BACKUP = 'is not a Deal Workspace backup.'

async function readEntry(entry: ZipEntry, checkCrc32 = false): Promise<Bytes> {
  if (entry.isEncrypted)
    throw new BadBackup('has a password. Unzip it, then zip it again without one.')
  if (entry.size > MAX_ENTRY_BYTES) throw damagedBackup('part of it is too large')
  return entry.read({ checkCrc32 }).catch(() => {
    throw damagedBackup('part of it cannot be unpacked')
  })
}

async function readIntact(entry: ZipEntry, key: string, what: string): Promise<Bytes> {
  const bytes = await readEntry(entry)
  if (!(await isIntact(key, bytes))) throw damagedBackup(`${what} changed after it was made`)
  return bytes
}

async function listEntries(source: ZipSource, visit: (entry: ZipEntry) => void): Promise<void> {
  try {
    for await (const entry of zipEntries(source)) visit(entry)
  } catch {
    const startsAsZip = String.fromCharCode(...(await source.readRange(0, 2))) === 'PK'
    throw startsAsZip ? damagedBackup('it is cut short or broken') : new BadBackup(NOT_A_BACKUP)
  }
}

/** A backup's ZIP. Whatever it hands out has been checked against its SHA-256 and its schema. */
export class BackupArchive {
  private constructor(
    private readonly source: ZipSource,
    readonly manifest: BackupManifest,
    private readonly partEntries: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(source: ZipSource): Promise<BackupArchive> {
    const manifests: ZipEntry[] = []
    const partEntries = new Map<string, ZipEntry>()
    let holdsZip = false
    await listEntries(source, (entry) => {
      const place = placeInBackup(entry.path)
      if (place === MANIFEST_PATH) manifests.push(entry)
      else if (place && !place.startsWith(FILES_FOLDER)) partEntries.set(place, entry)
      holdsZip ||= /\.zip$/i.test(entry.path)
    })

    const [entry, second] = manifests
    if (second) throw new BadBackup('holds more than one backup. Zip the one that you want alone.')
    if (!entry) {
      const hint = holdsZip ? ' It holds another ZIP: unzip it and choose that one.' : ''
      throw new BadBackup(NOT_A_BACKUP + hint)
    }
    const text = new TextDecoder().decode(await readEntry(entry, true))
    return new BackupArchive(source, parseManifest(text), partEntries)
  }

  async rowsOf(part: BackupPart): Promise<BackupRow[]> {
    const entry = this.partEntries.get(partPath(part))
    if (!entry) throw damagedBackup('some of its records are missing')
    const bytes = await readIntact(entry, part.key, 'some of its records')
    return parsePart(part, new TextDecoder().decode(bytes))
  }

  /** Hands over each of these files in turn, and throws where one is not there. */
  async eachFile(
    keys: ReadonlySet<string>,
    take: (key: string, bytes: Bytes, share: number) => unknown,
  ): Promise<void> {
    const awaited = new Set(keys)
    for await (const entry of zipEntries(this.source)) {
      const place = placeInBackup(entry.path)
      const key = place?.startsWith(FILES_FOLDER) && place.slice(FILES_FOLDER.length)
      if (!key || !awaited.delete(key)) continue
      const bytes = await readIntact(entry, key, 'one of its files')
      await take(key, bytes, 1 - awaited.size / keys.size)
    }
    if (awaited.size > 0) throw damagedBackup(`it lacks ${awaited.size} of its files`)
  }
}
