import type { ScanPage } from '@deal-workspace/shared'
import type { Bytes, FileStore } from '../files'

/** Makes one PDF with one page per photo. */
export type AssemblePdf = (
  files: FileStore,
  pages: readonly ScanPage[],
  onProgress: (pagesDone: number) => void,
) => Promise<Bytes>
