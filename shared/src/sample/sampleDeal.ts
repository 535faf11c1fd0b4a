import type { Draft } from '../actions/draft'
import type { Action } from '../actions/types'
import { addProperty } from '../deals'
import { addDocument } from '../documents'
import { addFinding, recordBid, requestBids } from '../inspection'
import { addParticipant, addPerson } from '../people'
import type { DealDocument, PersonRole } from '../records'
import { addRepair, editRepair } from '../repairs'
import { advanceStage } from '../stages'
import { saveTerms } from '../terms'
import { shiftDate } from '../values'
import { SAMPLE_ADDRESS, sampleDefects, type SampleDefect } from './sampleReport'

type StoredReport = Pick<DealDocument, 'fileKey' | 'byteSize'>

function meet(
  draft: Draft,
  name: string,
  role: PersonRole,
  company: string | null,
  line: string,
): string {
  const email = `${name.toLowerCase().replace(' ', '.')}@example.com`
  return addPerson.apply(draft, { name, role, company, email, phone: `(512) 555-01${line}` }).id
}

function goUnderContract(draft: Draft): string {
  const transactionId = addProperty.apply(draft, {
    address: SAMPLE_ADDRESS,
    city: 'Austin',
    region: 'TX',
    postal: '78757',
    type: 'single',
    listPriceCents: 425_000_00,
    side: 'buyer',
    clientId: meet(draft, 'Dana Ruiz', 'buyer', null, '42'),
  })
  saveTerms.apply(draft, {
    transactionId,
    terms: {
      priceCents: 412_000_00,
      earnestMoneyCents: 5_000_00,
      financingType: 'conventional',
      loanAmountCents: 391_400_00,
      acceptanceDate: shiftDate(draft.today, -7),
      closingDate: shiftDate(draft.today, 28),
      inspectionDays: 10,
      appraisalDays: 17,
      financingDays: 21,
    },
  })
  const personId = meet(draft, 'Priya Shah', 'lender', 'Hill Country Home Loans', '17')
  addParticipant.apply(draft, { transactionId, personId, role: 'lender' })
  advanceStage.apply(draft, { transactionId, stage: 'inspection' })
  return transactionId
}

function collectBids(draft: Draft, transactionId: string, findingIds: string[]): void {
  const quotes = [
    {
      contractorId: meet(draft, 'Omar Haddad', 'contractor', 'Brightline Electric', '63'),
      amountCents: 640_00,
      durationDays: 3,
    },
    {
      contractorId: meet(draft, 'Mei Tanaka', 'contractor', 'Northside Wiring', '78'),
      amountCents: 815_00,
      durationDays: 1,
    },
  ]
  const contractorIds = quotes.map(({ contractorId }) => contractorId)
  const bidRequestId = requestBids.apply(draft, {
    transactionId,
    title: 'Electrical repairs',
    findingIds,
    contractorIds,
    replyBy: null,
  })
  for (const quote of quotes) {
    recordBid.apply(draft, {
      ...quote,
      transactionId,
      bidRequestId,
      findingIds,
      notes: null,
      documentId: null,
    })
  }
}

/** A deal a week into its inspection period, made by the same actions as a user's. Returns its id. */
export const loadSampleDeal: Action<StoredReport, string> = {
  scope: () => ({}),
  apply(draft, report) {
    const transactionId = goUnderContract(draft)
    const { document } = addDocument.apply(draft, {
      ...report,
      transactionId,
      title: 'Inspection report',
      category: 'inspection',
      pageCount: sampleDefects.length,
    })
    const record = (defect: SampleDefect): string =>
      addFinding.apply(draft, {
        ...defect,
        transactionId,
        documentId: document.id,
        page: sampleDefects.indexOf(defect) + 1,
      })
    const [breaker, outlets, flashing, drain] = sampleDefects

    collectBids(draft, transactionId, [record(breaker), record(outlets)])
    const repair = addRepair.apply(draft, { transactionId, findingIds: [record(flashing)] })
    editRepair.apply(draft, {
      ...repair,
      repairId: repair.id,
      scheduledDate: shiftDate(draft.today, 9),
    })
    record(drain)
    return transactionId
  },
}
