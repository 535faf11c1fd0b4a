import { dealFileEntries, portableFileName, type Deal } from '@deal-workspace/shared'
import { isIntact, type Bytes, type FileStore } from '../files'
import type { OutgoingFile } from '../sharing'
import type { Report } from './progress'
import type { AddToZip } from './writeZip'

export const MISSING_LIST_PATH = 'Missing files.txt'

/** A file of the deal could not be had: it is lost, or its download failed. */
export class UnavailableFile extends Error {}

export interface DealFileOrder {
  deal: Deal
  files: Pick<FileStore, 'read'>
  closingPackage(): Promise<OutgoingFile>
  /** The user has agreed to go without what cannot be had. The ZIP then lists it. */
  allowsMissing: boolean
}

/** Returns the paths that were left out. */
export async function writeDealFile(
  { deal, files, closingPackage, allowsMissing }: DealFileOrder,
  add: AddToZip,
  report: Report,
): Promise<string[]> {
  const missing: string[] = []

  async function obtain<Result>(path: string, get: () => Promise<Result>): Promise<Result | null> {
    try {
      return await get()
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error)
      if (!allowsMissing) throw new UnavailableFile(`"${path}" could not be included. ${cause}`)
      missing.push(path)
      return null
    }
  }

  async function original(fileKey: string): Promise<Bytes> {
    const bytes = await files.read(fileKey)
    if (!(await isIntact(fileKey, bytes))) throw new Error('The copy on this device is damaged.')
    return bytes
  }

  const entries = dealFileEntries(deal)
  for (const [done, { path, fileKey }] of entries.entries()) {
    report('Packing files', done / (entries.length + 1))
    const bytes = await obtain(path, () => original(fileKey))
    if (bytes) await add(path, bytes)
  }

  report('Making the Closing Package', entries.length / (entries.length + 1))
  const printed = await obtain('Closing Package', closingPackage)
  if (printed) await add(portableFileName(printed.name), printed.bytes)

  if (missing.length > 0) {
    const lines = ['These belong to the deal, but could not be included:', '', ...missing, '']
    await add(MISSING_LIST_PATH, new TextEncoder().encode(lines.join('\r\n')))
  }
  report('Finishing', 1)
  return missing
}
