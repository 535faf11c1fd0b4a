import {
  addFinding,
  recordBid,
  requestBids,
  type BidInput,
  type BidRequestInput,
  type FindingInput,
} from '../inspection'
import type { Deal } from '../records'
import type { DealAction } from '../actions'
import { MemoryWorkspace } from './memoryWorkspace'

/** One deal, with short ways to add its findings, requests and bids. */
export class InspectedDeal {
  readonly transactionId: string

  constructor(
    readonly workspace = new MemoryWorkspace(),
    transactionId = workspace.addDeal(),
  ) {
    this.transactionId = transactionId
  }

  get deal(): Deal {
    return this.workspace.deal(this.transactionId)
  }

  run<Input, Result>(action: DealAction<Input, Result>, input: NoInfer<Input>): Result {
    return this.workspace.run(action, { ...input, transactionId: this.transactionId })
  }

  finding(title: string, details: Partial<FindingInput> = {}): string {
    const blank = { location: null, notes: null, documentId: null, page: null }
    return this.run(addFinding, { title, severity: 'minor', ...blank, ...details })
  }

  request(findingIds: string[], details: Partial<BidRequestInput> = {}): string {
    return this.run(requestBids, {
      title: null,
      findingIds,
      contractorIds: [],
      replyBy: null,
      ...details,
    })
  }

  /** Covers the whole request, and comes from a new person, unless `details` say otherwise. */
  bid(
    bidRequestId: string,
    dollars: number,
    days: number,
    details: Partial<BidInput> = {},
  ): string {
    return this.run(recordBid, {
      bidRequestId,
      amountCents: dollars * 100,
      durationDays: days,
      notes: null,
      documentId: null,
      findingIds: this.deal.bidRequests.find(({ id }) => id === bidRequestId)?.findingIds ?? [],
      ...details,
      contractorId: details.contractorId ?? this.workspace.addPerson(`Bidder at ${dollars}`),
    })
  }

  /** A record alone, with no file behind it. Returns its id. */
  report(title: string, pageCount: number | null): string {
    const { transactionId } = this
    return this.workspace.run(
      {
        scope: () => ({}),
        apply: (draft) =>
          draft.create('document', {
            transactionId,
            title,
            category: 'inspection',
            fileKey: `${'a'.repeat(64)}.pdf`,
            byteSize: 1,
            pageCount,
            status: 'draft',
            uploadedAt: draft.context.now,
          }).id,
      },
      null,
    )
  }
}
