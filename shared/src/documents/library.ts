import {
  documentCategoryLabels,
  type DealDocument,
  type DocumentCategory,
  type DocumentStatus,
} from '../records'
import { countOf, foldForSearch, searchWords } from '../values'
import { formatByteSize } from './pdfFile'

export interface DocumentFilter {
  search?: string
  category?: DocumentCategory | null
  status?: DocumentStatus | null
}

/** The documents that match, newest first. A search looks at the title and the category. */
export function findDocuments<Found extends DealDocument>(
  documents: readonly Found[],
  { search = '', category, status }: DocumentFilter = {},
): Found[] {
  const words = searchWords(search)
  return documents
    .filter((document) => {
      if (category && document.category !== category) return false
      if (status && document.status !== status) return false
      const text = foldForSearch(`${document.title} ${documentCategoryLabels[document.category]}`)
      return words.every((word) => text.includes(word))
    })
    .sort((left, right) => Date.parse(right.uploadedAt) - Date.parse(left.uploadedAt))
}

/** "Contract · 11 pages · 1.2 MB". */
export function describeDocument({ category, pageCount, byteSize }: DealDocument): string {
  return [
    documentCategoryLabels[category],
    pageCount && countOf(pageCount, 'page'),
    formatByteSize(byteSize),
  ]
    .filter(Boolean)
    .join(' · ')
}
