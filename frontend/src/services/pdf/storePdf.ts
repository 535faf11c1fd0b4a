import {
  addDocument,
  describePdfFault,
  faultInContent,
  faultInSize,
  proposeCategory,
  proposeTitle,
  type DocumentCategory,
  type FiledDocument,
  type PdfFault,
} from '@deal-workspace/shared'
import type { Bytes } from '../files'
import type { OpenWorkspace } from '../openWorkspace'
import type { PickedFile } from '../picker'
import { countPages, prepareToCount } from './countPages'

export type PdfOutcome = ({ ok: true } & FiledDocument) | { ok: false; message: string }

export interface PdfDestination {
  transactionId: string
  /** Used where the file's name suggests none. */
  category?: DocumentCategory
}

function rejected(fault: PdfFault, fileName: string, byteSize: number): PdfOutcome {
  return { ok: false, message: describePdfFault(fault, fileName, byteSize) }
}

function notSaved(fileName: string, error: unknown): PdfOutcome {
  const reason = error instanceof Error ? error.message : String(error)
  // Neither platform has one error code for a full disk.
  const isFull = /quota|ENOSPC|no space|enough space|out of space|disk is full/i.test(reason)
  const cause = isFull ? 'This device is out of space. Free some, then try again.' : reason
  return { ok: false, message: `"${fileName}" could not be saved. ${cause}` }
}

/** Judges a PDF by its content and files it in a deal, byte for byte. It never throws. */
async function storePdf(
  { files, store }: OpenWorkspace,
  { transactionId, category = 'other' }: PdfDestination,
  bytes: Bytes,
  fileName: string,
): Promise<PdfOutcome> {
  const byteSize = bytes.byteLength
  const fault = faultInContent(bytes)
  if (fault) return rejected(fault, fileName, byteSize)
  try {
    await prepareToCount()
    const pageCount = await countPages(bytes).catch(() => 0)
    if (pageCount === 0) return rejected('damaged', fileName, byteSize)

    const proposed = proposeCategory(fileName)
    const outcome = await files.keep(bytes, 'pdf', (fileKey) =>
      store.write(addDocument, {
        transactionId,
        title: proposeTitle(fileName),
        category: proposed === 'other' ? category : proposed,
        fileKey,
        byteSize,
        pageCount,
      }),
    )
    return outcome.ok ? { ok: true, ...outcome.result } : notSaved(fileName, outcome.refusal)
  } catch (error) {
    return notSaved(fileName, error)
  }
}

/** `storePdf` for a picked file. Its size is checked before it is read. */
export async function storePickedPdf(
  workspace: OpenWorkspace,
  destination: PdfDestination,
  file: PickedFile,
): Promise<PdfOutcome> {
  try {
    const fault = faultInSize(file.size)
    if (fault) return rejected(fault, file.name, file.size)
    return await storePdf(workspace, destination, await file.read(), file.name)
  } catch {
    return rejected('unreadable', file.name, file.size)
  } finally {
    file.discard()
  }
}
