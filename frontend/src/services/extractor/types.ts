import type { SuggestedField } from '@deal-workspace/shared'
import type { Bytes } from '../files'

export interface ExtractOptions {
  /** Aborting it rejects the extraction. */
  signal: AbortSignal
  onProgress?(pagesRead: number, pageCount: number): void
}

export interface Extraction {
  fields: SuggestedField[]
  /** False where the pages that were read hold only pictures. */
  hasText: boolean
  /** Less than `pageCount` where the document is longer than the extractor reads. */
  pagesRead: number
  pageCount: number
}

export interface FieldExtractor {
  /** A failure is an Error whose message is written for the user. */
  extract(pdf: Bytes, options: ExtractOptions): Promise<Extraction>
}
