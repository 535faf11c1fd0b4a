import * as shared from '..'
import type { ActionName, Dice, InputOf, Moves } from './dice'
import { plainProperty } from './memoryWorkspace'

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

/** Those that start or end a workspace's deals, or need a team. They are not drawn at random. */
type Bookend =
  | 'createLocalWorkspace'
  | 'createSharedWorkspace'
  | 'loadSampleDeal'
  | 'addProperty'
  | 'deleteProperty'
  | 'assignDeal'
  | 'copyDeal'

/** A random input for each action. The type makes a new action a compile error until it is here. */
export const moves: Moves<Exclude<ActionName, Bookend>> = {
  setBranding: (dice) => ({
    brokerage: dice.text(),
    primaryColor: dice.one([null, '#1E3A8A', '#C8102E']),
  }),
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
