import {
  addDocument,
  describePdfFault,
  faultInSize,
  PHOTO_EXTENSION,
  withPageAdded,
  type DealDocument,
  type FiledDocument,
  type Outcome,
  type ScanPage,
} from '@deal-workspace/shared'
import { randomUUID } from 'expo-crypto'
import { changeScanPages, listScanPages } from '@/database/queries/scanPages'
import type { Photo } from '../camera'
import type { OpenWorkspace } from '../openWorkspace'
import { assemblePdf } from './assemblePdf'

/** A deal's unfinished scan. Each change is on the disk before it shows, so none is lost to a crash. */
export class ScanDraft {
  constructor(
    private readonly open: OpenWorkspace,
    private readonly transactionId: string,
  ) {}

  pages(): Promise<ScanPage[]> {
    return listScanPages(this.open.store.db, this.transactionId)
  }

  arrange(change: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
    return changeScanPages(this.open.store.db, this.transactionId, change)
  }

  async add(photos: readonly Photo[], replacesId?: string): Promise<void> {
    for (const { bytes, width, height } of photos) {
      await this.open.files.keep(bytes, PHOTO_EXTENSION, (fileKey) => {
        const page = { id: randomUUID(), fileKey, width, height, quarterTurns: 0 }
        return this.arrange((pages) => withPageAdded(pages, page, replacesId))
      })
    }
    if (replacesId) await this.open.files.sweep()
  }

  async remove(removed: readonly ScanPage[]): Promise<void> {
    await this.arrange((pages) => pages.filter((page) => !removed.some(({ id }) => id === page.id)))
    await this.open.files.sweep()
  }

  /** Files the pages as one PDF. They stay in the draft until the document is stored. */
  async save(
    details: Pick<DealDocument, 'title' | 'category'>,
    onProgress: (pagesDone: number) => void,
  ): Promise<Outcome<FiledDocument>> {
    const { files, store } = this.open
    const pages = await this.pages()
    if (pages.length === 0) throw new Error('This scan has no pages.')
    const bytes = await assemblePdf(files, pages, onProgress)
    const byteSize = bytes.byteLength
    const fault = faultInSize(byteSize)
    if (fault) throw new Error(describePdfFault(fault, details.title, byteSize))

    const outcome = await files.keep(bytes, 'pdf', (fileKey) =>
      store.write(addDocument, {
        ...details,
        transactionId: this.transactionId,
        fileKey,
        byteSize,
        pageCount: pages.length,
      }),
    )
    if (outcome.ok) await this.remove(pages)
    return outcome
  }
}
