import * as shared from '..'
import type { Action, Deal, RecordType } from '..'
import { plainProperty } from './memoryWorkspace'

/** The test's choices, drawn in turn from one generated list of numbers. */
export class Dice {
  private rolled = 0

  constructor(
    readonly deal: Deal,
    private readonly everything: shared.RecordSet,
    private readonly rolls: readonly number[],
  ) {}

  below(limit: number): number {
    return (this.rolls[this.rolled++ % this.rolls.length] ?? 0) % Math.max(1, limit)
  }

  one<const Value>(values: readonly Value[]): Value {
    return values[this.below(values.length)] as Value
  }

  key<Key extends string>(labels: Record<Key, unknown>): Key {
    return this.one(shared.keysOf(labels))
  }

  /** One of the deal's records or, where it has none of the type, an id that names nothing. */
  id(type: RecordType): string {
    const ids = this.deal.records[type].map(({ id }) => id)
    return this.one(ids) ?? shared.derivedId(this.deal.transaction.id, 'missing')
  }

  maybe(type: RecordType): string | null {
    return this.deal.records[type].length > 0 ? this.one([null, this.id(type)]) : null
  }

  findingIds(): string[] {
    return [...new Set([this.id('finding'), this.id('finding')])].slice(this.below(2) - 2)
  }

  /** Some of a request's findings, so that most bids are ones that the request can take. */
  cover(bidRequestId: string | undefined): string[] {
    const asked = this.deal.bidRequests.find(({ id }) => id === bidRequestId)?.findingIds ?? []
    return this.one([asked, asked, asked.slice(0, 1), this.findingIds()])
  }

  /** A document of any deal. */
  anyDocument(): shared.DealDocument | undefined {
    return this.one(this.everything.document)
  }

  text(): string {
    return `Text ${this.below(1000)}`
  }

  date(): string {
    return shared.shiftDate('2025-03-03', this.below(60))
  }

  fileKey(extension: string): string {
    return `${String(this.below(1000)).padStart(64, '0')}.${extension}`
  }
}

type Exports = typeof shared
export type ActionName = {
  [Name in keyof Exports]: Exports[Name] extends Action<never, unknown> ? Name : never
}[keyof Exports]
type InputOf<Name extends ActionName> =
  Exports[Name] extends Action<infer Input, unknown> ? Omit<Input, 'transactionId'> : never

const property = (dice: Dice): shared.PropertyInput => ({
  ...plainProperty,
  type: dice.key(shared.propertyTypeLabels),
  side: dice.key(shared.sideLabels),
  clientId: dice.maybe('person'),
})
const person = (dice: Dice): shared.PersonInput => ({
  name: dice.text(),
  role: 'contractor',
  company: null,
  email: null,
  phone: null,
})
const participant = (dice: Dice): InputOf<'addParticipant'> => ({
  personId: dice.id('person'),
  role: dice.key(shared.personRoleLabels),
})
const terms = (dice: Dice): Partial<shared.AgreedTerms> => ({
  priceCents: (300 + dice.below(200)) * 1000_00,
  financingType: dice.key(shared.financingTypeLabels),
  acceptanceDate: '2025-03-03',
  closingDate: dice.date(),
  inspectionDays: dice.one([null, 7, 10]),
  financingDays: dice.one([null, 21, 30]),
})
const deadline = (dice: Dice): shared.DeadlineInput => ({
  title: dice.text(),
  due: dice.date(),
  cutoffTime: null,
  reminderMinutes: null,
})
const finding = (dice: Dice): shared.FindingInput => {
  const documentId = dice.maybe('document')
  const page = documentId === null ? null : 1 + dice.below(12)
  const severity = dice.key(shared.severityLabels)
  return { title: dice.text(), severity, location: null, notes: null, documentId, page }
}
const request = (dice: Dice): shared.BidRequestInput => ({
  title: dice.text(),
  findingIds: dice.findingIds(),
  contractorIds: [dice.id('person')],
  replyBy: dice.date(),
})
const bid = (dice: Dice, bidRequestId: string | undefined): shared.BidInput => ({
  contractorId: dice.id('person'),
  amountCents: dice.below(5000) * 100,
  durationDays: dice.below(10),
  notes: null,
  documentId: dice.maybe('document'),
  findingIds: dice.cover(bidRequestId),
})
const holiday = (dice: Dice): InputOf<'addHoliday'> => ({
  date: dice.date(),
  name: 'Office closed',
})

/** Those that start or end a workspace's deals. They are not drawn at random. */
type Bookend =
  | 'createLocalWorkspace'
  | 'createSharedWorkspace'
  | 'loadSampleDeal'
  | 'addProperty'
  | 'deleteProperty'

/** A random input for each action. The type makes a new action a compile error until it is here. */
export const moves: { [Name in Exclude<ActionName, Bookend>]: (dice: Dice) => InputOf<Name> } = {
  editProperty: (dice) => ({ ...property(dice), propertyId: dice.id('property') }),
  addAnotherDeal: (dice) => ({ propertyId: dice.id('property'), side: 'buyer', clientId: null }),
  advanceStage: (dice) => ({ stage: dice.key(shared.stageLabels) }),
  cancelDeal: (dice) => ({ cancelReason: dice.text() }),
  undoStageChange: () => ({}),
  setRegion: (dice) => ({ country: dice.one(shared.countries) }),
  addHoliday: holiday,
  removeHoliday: (dice) => dice.one([holiday(dice), { date: '2025-05-26', name: 'Memorial Day' }]),

  addPerson: person,
  editPerson: (dice) => ({ ...person(dice), personId: dice.id('person') }),
  deletePerson: (dice) => ({ personId: dice.id('person') }),
  addParticipant: participant,
  editParticipant: (dice) => ({ ...participant(dice), participantId: dice.id('participant') }),
  removeParticipant: (dice) => ({ participantId: dice.id('participant') }),

  saveTerms: (dice) => ({ terms: terms(dice) }),
  logOffer: (dice) => ({
    kind: dice.key(shared.offerKindLabels),
    madeBy: dice.key(shared.sideLabels),
    proposed: terms(dice),
    documentId: dice.maybe('document'),
  }),
  editOfferDetails: (dice) => ({
    offerId: dice.id('offer'),
    madeBy: 'buyer',
    expiresOn: dice.date(),
    documentId: dice.maybe('document'),
    notes: null,
  }),
  acceptOffer: (dice) => ({ offerId: dice.id('offer'), acceptanceDate: '2025-03-03' }),
  setOfferStatus: (dice) => ({
    offerId: dice.id('offer'),
    status: dice.one(['proposed', 'declined', 'withdrawn']),
  }),
  deleteOffer: (dice) => ({ offerId: dice.id('offer') }),

  addDeadline: deadline,
  editDeadline: (dice) => ({ ...deadline(dice), deadlineId: dice.id('deadline') }),
  setDeadlineStatus: (dice) => ({
    deadlineId: dice.id('deadline'),
    status: dice.key(shared.deadlineStatusLabels),
  }),
  resumeCounting: (dice) => ({ deadlineId: dice.id('deadline') }),
  deleteDeadline: (dice) => ({ deadlineId: dice.id('deadline') }),
  addMilestones: (dice) => ({ offsets: { walkthrough: -dice.below(5) } }),
  setCounting: (dice) => ({
    countUnit: dice.key(shared.countUnitLabels),
    countRoll: dice.key(shared.countRollLabels),
  }),
  waiveLoanDeadlines: () => ({}),

  addDocument: (dice) => ({
    title: dice.text(),
    category: dice.key(shared.documentCategoryLabels),
    fileKey: dice.fileKey('pdf'),
    byteSize: 1000,
    pageCount: dice.one([null, 10]),
  }),
  attachEarlierDocument(dice) {
    const { id = '', transactionId = '' } = dice.anyDocument() ?? {}
    return { documentId: id, fromTransactionId: transactionId }
  },
  editDocument: (dice) => ({
    documentId: dice.id('document'),
    title: dice.text(),
    category: 'bid',
  }),
  setDocumentStatus: (dice) => ({
    documentId: dice.id('document'),
    status: dice.key(shared.documentStatusLabels),
  }),
  recordPageCount: (dice) => ({ documentId: dice.id('document'), pageCount: 12 }),
  deleteDocument: (dice) => ({ documentId: dice.id('document') }),
  addSigner: (dice) => ({ documentId: dice.id('document'), personId: dice.id('person') }),
  markSigner: (dice) => ({
    stepId: dice.id('signatureStep'),
    status: dice.key(shared.signatureStatusLabels),
  }),
  moveSigner: (dice) => ({ stepId: dice.id('signatureStep'), position: 1 + dice.below(2) }),
  removeSigner: (dice) => ({ stepId: dice.id('signatureStep') }),

  proposeFields: (dice) => ({
    documentId: dice.id('document'),
    fields: [
      {
        page: 1,
        label: 'Price',
        value: `${300 + dice.below(200)}000`,
        target: 'terms.price',
        excerpt: dice.text(),
        confidence: 0.9,
      },
    ],
  }),
  acceptSuggestion: (dice) => ({ suggestionId: dice.id('fieldSuggestion') }),
  rejectSuggestion: (dice) => ({ suggestionId: dice.id('fieldSuggestion') }),
  enterTermFromPage: (dice) => ({
    documentId: dice.id('document'),
    page: 1,
    term: 'earnestMoneyCents',
    typed: String(dice.below(9000)),
  }),
  addDeadlineFromPage: (dice) => ({
    documentId: dice.id('document'),
    page: 1,
    title: dice.text(),
    dueDate: dice.date(),
  }),

  addFinding: finding,
  editFinding: (dice) => ({ ...finding(dice), findingId: dice.id('finding') }),
  setOutcome: (dice) => ({
    findingIds: dice.findingIds(),
    outcome: dice.one(['open', 'repair_requested', 'as_is', 'declined']),
  }),
  creditFinding: (dice) => ({ findingId: dice.id('finding'), creditCents: dice.below(900) * 100 }),
  offerCredits: () => ({}),
  deleteFinding: (dice) => ({ id: dice.id('finding') }),
  requestBids: request,
  editBidRequest: (dice) => ({ ...request(dice), bidRequestId: dice.id('bidRequest') }),
  markRequestSent: (dice) => ({ bidRequestId: dice.id('bidRequest'), isSent: dice.below(3) > 0 }),
  deleteBidRequest: (dice) => ({ id: dice.id('bidRequest') }),
  recordBid(dice) {
    const bidRequestId = dice.id('bidRequest')
    return { ...bid(dice, bidRequestId), bidRequestId }
  },
  editBid(dice) {
    const bidId = dice.id('bid')
    return { ...bid(dice, dice.deal.bids.find(({ id }) => id === bidId)?.bidRequestId), bidId }
  },
  approveBid: (dice) => ({ bidId: dice.id('bid') }),
  withdrawApproval: (dice) => ({ bidId: dice.id('bid') }),
  deleteBid: (dice) => ({ id: dice.id('bid') }),

  addRepair: (dice) => ({ findingIds: dice.findingIds() }),
  editRepair: (dice) => ({
    repairId: dice.id('repair'),
    title: dice.text(),
    scheduledDate: dice.one([null, dice.date()]),
    payer: dice.key(shared.sideLabels),
    notes: null,
  }),
  setRepairStatus: (dice) => ({
    repairId: dice.id('repair'),
    status: dice.one(['complete', dice.key(shared.repairStatusLabels)]),
  }),
  deleteRepair: (dice) => ({ repairId: dice.id('repair') }),
  addAttachment: (dice) => ({
    owner: dice.one([
      { repairId: dice.id('repair') },
      { repairId: dice.id('repair') },
      { findingId: dice.id('finding') },
      { checklistItemId: dice.id('checklistItem') },
    ]),
    name: null,
    fileKey: dice.fileKey('jpg'),
    byteSize: 1000,
  }),
  removeAttachment: (dice) => ({ attachmentId: dice.id('attachment') }),

  addChecklistItem: (dice) => ({ kind: dice.key(shared.checklistLabels), text: dice.text() }),
  editChecklistItem: (dice) => ({
    itemId: dice.id('checklistItem'),
    text: dice.text(),
    documentId: dice.maybe('document'),
  }),
  setChecklistState: (dice) => ({
    itemId: dice.id('checklistItem'),
    state: dice.key(shared.checklistStateLabels),
  }),
  moveChecklistItem: (dice) => ({
    itemId: dice.id('checklistItem'),
    direction: dice.one(['up', 'down']),
  }),
  removeChecklistItem: (dice) => ({ itemId: dice.id('checklistItem') }),
}
