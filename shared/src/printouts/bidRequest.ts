import { attachmentsOf, isPhoto } from '../attachments'
import { findingsAmong } from '../inspection'
import { severityLabels, type BidRequest, type Deal, type Finding } from '../records'
import { countOf, formatDate, type DateString } from '../values'
import { html, type Html } from './html'
import { layOutPrintout, type Printout } from './layout'
import type { Sender } from './profile'
import { withholdPrivate } from './withhold'

const MOST_PHOTOS_PER_FINDING = 4

function photoKeysOf(deal: Deal, findingId: string): string[] {
  return attachmentsOf(deal, { findingId })
    .filter(isPhoto)
    .map(({ fileKey }) => fileKey)
}

/** The stored photos that a request's printout shows. */
export function bidRequestPhotoKeys(deal: Deal, request: BidRequest): string[] {
  return request.findingIds.flatMap((id) => photoKeysOf(deal, id).slice(0, MOST_PHOTOS_PER_FINDING))
}

/** A document's own title is often a file name with the client's name in it, so it is not printed. */
function pageReference({ documentId, page }: Finding, reportIds: string[]): string | null {
  if (!documentId || !page) return null
  const which = reportIds.length > 1 ? ` ${reportIds.indexOf(documentId) + 1}` : ''
  return `Report${which}, page ${page}`
}

interface BidRequestExtras {
  sender: Sender
  today: DateString
  /** Data URIs, by file key. */
  photos: ReadonlyMap<string, string>
}

/** It goes to strangers, so it holds no price, terms, client, other contractor or bid. */
export function bidRequestPrintout(
  deal: Deal,
  request: BidRequest,
  { sender, today, photos }: BidRequestExtras,
): Printout {
  const withhold = withholdPrivate(deal)
  const findings = findingsAmong(deal, request.findingIds)
  const reportIds = [...new Set(findings.flatMap(({ documentId }) => documentId ?? []))]

  function item(finding: Finding, position: number): Html {
    const { title, severity, location, notes } = finding
    const keys = photoKeysOf(deal, finding.id)
    const shown = keys.slice(0, MOST_PHOTOS_PER_FINDING).flatMap((key) => photos.get(key) ?? [])
    const unshown = keys.length - shown.length
    const place = [location && withhold(location), pageReference(finding, reportIds)]
    return html`<section class="item">
      <h3>${position + 1}. ${withhold(title)}</h3>
      <p class="quiet">
        <b class="${severity === 'safety' && 'alert'}">${severityLabels[severity]}</b>
        ${place.map((part) => part && ` · ${part}`)}
      </p>
      ${notes && html`<p class="typed">${withhold(notes)}</p>`}
      <div class="photos">
        ${shown.map((uri) => html`<img src="${uri}" alt="Photo of item ${position + 1}" />`)}
      </div>
      ${unshown > 0 && html`<p class="quiet">${countOf(unshown, 'more photo')} on request.</p>`}
    </section>`
  }

  const contact = [sender.name, sender.phone, sender.email].filter(Boolean)
  const body = html`<dl class="facts">
      <div>
        <dt>Work</dt>
        <dd>${withhold(request.title)}</dd>
      </div>
      ${
        request.replyBy &&
        html`<div>
          <dt>Reply by</dt>
          <dd><b>${formatDate(request.replyBy, 'full')}</b></dd>
        </div>`
      }
      ${
        contact.length > 0 &&
        html`<div>
          <dt>Reply to</dt>
          ${contact.map((line) => html`<dd>${line}</dd>`)}
        </div>`
      }
    </dl>
    <p>
      Please send your price and how many days the work would take. If you leave out an item, give
      its number.
    </p>
    <h2>${countOf(findings.length, 'item')}</h2>
    ${findings.map(item)}`
  return layOutPrintout(deal, { kind: 'Bid request', today, body })
}
