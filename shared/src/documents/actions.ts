import { z } from 'zod'
import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { documentSchema, type Deal, type DealDocument, type DocumentStatus } from '../records'
import { typedText } from '../values'

export const documentForm = z.object({
  title: typedText(documentSchema.shape.title, 'Enter a title.'),
  category: documentSchema.shape.category,
})

type StoredPdf = Pick<DealDocument, 'title' | 'category' | 'fileKey' | 'byteSize' | 'pageCount'>

export interface FiledDocument {
  document: DealDocument
  /** False where the deal already had this very file. */
  isNew: boolean
}

export interface OnDocument {
  documentId: string
}

function fileOnce(draft: Draft, deal: Deal, pdf: StoredPdf): FiledDocument {
  const { title, category, fileKey, byteSize, pageCount } = pdf
  const existing = deal.documents.find((document) => document.fileKey === fileKey)
  if (existing) return { document: existing, isNew: false }
  const document = draft.create('document', {
    transactionId: deal.transaction.id,
    title,
    category,
    fileKey,
    byteSize,
    pageCount,
    status: 'draft',
    uploadedAt: draft.context.now,
  })
  return { document, isNew: true }
}

export const addDocument = dealAction(fileOnce)

/** Files a document of another transaction on the same property here too. Its signers stay behind. */
export const attachEarlierDocument: DealAction<
  OnDocument & { fromTransactionId: string },
  FiledDocument
> = {
  scope: (input) => ({ transactionIds: [input.transactionId, input.fromTransactionId] }),
  apply(draft, { transactionId, documentId }) {
    const deal = draft.deal(transactionId)
    const source = draft.get('document', documentId)
    if (draft.get('transaction', source.transactionId).propertyId !== deal.property.id)
      refuse('That document belongs to another property.')
    const filed = fileOnce(draft, deal, source)
    draft.note(filed.document.id, 'Attached from another deal on this property')
    return filed
  },
}

export const editDocument = dealAction(
  (draft, _deal, { documentId, title, category }: OnDocument & z.output<typeof documentForm>) => {
    draft.update('document', documentId, { title, category })
  },
)

export const setDocumentStatus = dealAction(
  (draft, _deal, { documentId, status }: OnDocument & { status: DocumentStatus }) => {
    draft.update('document', documentId, { status })
  },
)

/** For a file that could not be counted until the viewer opened it. */
export const recordPageCount = dealAction(
  (draft, _deal, { documentId, pageCount }: OnDocument & { pageCount: number }) => {
    draft.update('document', documentId, { pageCount })
  },
)

export const deleteDocument = dealAction((draft, _deal, { documentId }: OnDocument) =>
  draft.remove('document', documentId),
)
