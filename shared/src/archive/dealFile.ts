import { outgoingAttachment } from '../attachments'
import { portableFileName } from '../documents/fileNames'
import { documentCategoryLabels, wordingOf, type Attachment, type Deal } from '../records'
import { wallClockAt } from '../values'

export interface DealFileEntry {
  path: string
  fileKey: string
}

/** Hands out paths that stay apart on Windows and macOS, which ignore case and how accents are composed. */
function pathGiver(): (folder: string, name: string) => string {
  const taken = new Set<string>()
  return (folder, name) => {
    const safe = portableFileName(name).normalize('NFC')
    for (let copy = 1; ; copy++) {
      const numbered = copy === 1 ? safe : safe.replace(/(\.[a-z0-9]+)?$/i, ` (${copy})$1`)
      const path = `${folder}/${numbered}`
      if (taken.has(path.toUpperCase())) continue
      taken.add(path.toUpperCase())
      return path
    }
  }
}

const evidenceOwners = [
  { type: 'finding', field: 'findingId', folder: 'Evidence/Findings' },
  { type: 'repair', field: 'repairId', folder: 'Evidence/Repairs' },
  { type: 'checklistItem', field: 'checklistItemId', folder: 'Evidence/Checklists' },
] as const

/** Where each of a deal's documents and evidence files goes in its exported ZIP. */
export function dealFileEntries(deal: Deal): DealFileEntry[] {
  const pathFor = pathGiver()
  const { nameOf } = wordingOf(deal)
  const ownerFolders = new Map<string, string>()

  function folderOf(attachment: Attachment): string {
    for (const { type, field, folder } of evidenceOwners) {
      const id = attachment[field]
      if (!id) continue
      const path = ownerFolders.get(id) ?? pathFor(folder, nameOf(type, id))
      ownerFolders.set(id, path)
      return path
    }
    return 'Evidence'
  }

  return [
    ...deal.documents.map(({ category, title, fileKey }) => ({
      path: pathFor(`Documents/${documentCategoryLabels[category]}`, `${title}.pdf`),
      fileKey,
    })),
    ...deal.attachments.map((attachment) => ({
      path: pathFor(folderOf(attachment), outgoingAttachment(attachment).name),
      fileKey: attachment.fileKey,
    })),
  ]
}

/** The day it was opened tells a property's deals apart, and comes first so that no cut loses it. */
export function dealFileName({ property, transaction, workspace }: Deal): string {
  const { date } = wallClockAt(transaction.createdAt, workspace.timeZone)
  return portableFileName(`Deal file ${date} ${property.address}.zip`)
}
