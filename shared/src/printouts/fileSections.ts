import { headlineOf } from '../activity'
import { attachmentsOf } from '../attachments'
import { checklistOf, checklistProgress } from '../checklists'
import { describeDocument, stepsOf } from '../documents'
import {
  checklistLabels,
  checklistStateLabels,
  documentCategoryLabels,
  documentStatusLabels,
  keysOf,
  offerKindLabels,
  offerStatusLabels,
  sideLabels,
  signatureStatusLabels,
  wordingOf,
  type ChecklistItem,
  type Deal,
  type SignatureStep,
} from '../records'
import { hasExpired, offerTerms, wordTermChange } from '../terms'
import { formatDate, formatInstant, type DateString } from '../values'
import { html, type Html, type Part } from './html'
import type { Pictures } from './layout'
import { aside, dayOf, dotted, evidence, marked, section, table, typedNotes } from './parts'
import type { Trail } from './repairRecord'

// The parts of a deal's file that only the Closing Package prints.

export function offerHistory(deal: Deal, today: DateString): Part {
  const rows = deal.offers.map((offer) => {
    const { kind, madeBy, status, expiresOn, documentId } = offer
    const { changed, kept } = offerTerms(deal, offer)
    const answer = hasExpired(offer, today) ? 'Expired' : offerStatusLabels[status]
    return [
      [
        html`<b>${offerKindLabels[kind]}</b>`,
        aside(dotted(sideLabels[madeBy], dayOf(offer.createdAt, deal))),
      ],
      [
        changed.map((change) => html`<p>${wordTermChange(change)}</p>`),
        kept.map((term) => aside(wordTermChange(term))),
        typedNotes(offer.notes),
        aside(documentId && `Document: ${wordingOf(deal).nameOf('document', documentId)}`),
      ],
      [
        status === 'accepted' ? marked(answer, 'good') : answer,
        aside(expiresOn && `Last day ${formatDate(expiresOn)}`),
      ],
    ]
  })
  const columns = [
    { title: 'Entry', width: 25 },
    { title: 'Terms', width: 53 },
    { title: 'Status', width: 22 },
  ]
  return table(columns, rows) ?? aside('No offers were logged.')
}

export function documentIndex(deal: Deal): Part {
  const { nameOf } = wordingOf(deal)
  const signer = ({ personId, status, at }: SignatureStep): Html =>
    html`<p>
      ${nameOf('person', personId)}
      <span class="quiet">· ${signatureStatusLabels[status]} ${at && dayOf(at, deal)}</span>
    </p>`
  const rows = keysOf(documentCategoryLabels)
    .flatMap((wanted) => deal.documents.filter(({ category }) => category === wanted))
    .map((document) => {
      const status = documentStatusLabels[document.status]
      return [
        [html`<b>${document.title}</b>`, aside(describeDocument(document))],
        dayOf(document.uploadedAt, deal),
        document.status === 'signed' ? marked(status, 'good') : status,
        stepsOf(deal, document.id).map(signer),
      ]
    })
  const columns = [
    { title: 'Document', width: 33 },
    { title: 'Added', width: 15 },
    { title: 'Status', width: 15 },
    { title: 'Signers', width: 37 },
  ]
  return table(columns, rows) ?? aside('No documents were added.')
}

export function checklists(deal: Deal, pictures: Pictures): Html[] {
  const { nameOf } = wordingOf(deal)
  function row({ id, text, state, doneBy, doneAt, documentId }: ChecklistItem): Part[] {
    const label = checklistStateLabels[state]
    return [
      [
        text,
        aside(documentId && `Document: ${nameOf('document', documentId)}`),
        evidence(attachmentsOf(deal, { checklistItemId: id }), deal, pictures),
      ],
      state === 'not_applicable' ? label : marked(label, state === 'done' ? 'good' : 'alert'),
      aside(doneAt && dotted(dayOf(doneAt, deal), doneBy)),
    ]
  }
  const columns = [
    { title: 'Item', width: 55 },
    { title: 'Status', width: 16 },
    { title: 'Marked', width: 29 },
  ]
  return keysOf(checklistLabels).map((kind) => {
    const { done, total } = checklistProgress(deal, kind)
    const title = `${checklistLabels[kind]}: ${done} of ${total} done`
    return section(title, table(columns, checklistOf(deal, kind).map(row)), 'It has no items.')
  })
}

/** Every entry, oldest first. */
export function activityTrail({ workspace }: Deal, trail: Trail): Html {
  const rows = [...trail]
    .reverse()
    .map((entry) => [
      formatInstant(entry.at, workspace.timeZone),
      [entry.actorName, aside(entry.importedBy && `Copied in by ${entry.importedBy}`)],
      html`${headlineOf([entry])}
        <span class="quiet">${dotted(...entry.detail.split('\n'))}</span>`,
    ])
  const columns = [
    { title: 'When', width: 20 },
    { title: 'Who', width: 13 },
    { title: 'What', width: 67 },
  ]
  return html`<div class="dense">
    ${aside(`Times are in the ${workspace.timeZone} time zone.`)} ${table(columns, rows)}
  </div>`
}
