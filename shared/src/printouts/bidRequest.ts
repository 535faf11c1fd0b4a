import { attachmentsOf } from '../attachments'
import { findingsAmong } from '../inspection'
import type { BidRequest, Deal, Finding } from '../records'
import { countOf, formatDate } from '../values'
import { html, type Html } from './html'
import type { Pictures, PrintoutContent } from './layout'
import {
  aside,
  dotted,
  facts,
  photo,
  photoKeysIn,
  section,
  severityMark,
  typedNotes,
} from './parts'
import type { Sender } from './profile'
import { withholdPrivate } from './withhold'

const MOST_PHOTOS_PER_FINDING = 4

/** A document's own title is often a file name with the client's name in it, so it is not printed. */
function pageReference({ documentId, page }: Finding, reportIds: string[]): string | null {
  if (!documentId || !page) return null
  const which = reportIds.length > 1 ? ` ${reportIds.indexOf(documentId) + 1}` : ''
  return `Report${which}, page ${page}`
}

/** It goes to strangers, so it holds no price, terms, client, other contractor or bid. */
export function bidRequestContent(
  deal: Deal,
  request: BidRequest,
  sender: Sender,
): PrintoutContent {
  const withhold = withholdPrivate(deal)
  const findings = findingsAmong(deal, request.findingIds)
  const reportIds = [...new Set(findings.flatMap(({ documentId }) => documentId ?? []))]
  const keysOf = ({ id }: Finding): string[] => photoKeysIn(attachmentsOf(deal, { findingId: id }))
  const shownKeysOf = (finding: Finding): string[] =>
    keysOf(finding).slice(0, MOST_PHOTOS_PER_FINDING)

  function item(finding: Finding, number: number, pictures: Pictures): Html {
    const { title, severity, location, notes } = finding
    const shown = shownKeysOf(finding)
    const unshown = keysOf(finding).length - shown.length
    const page = pageReference(finding, reportIds)
    return html`<article>
      <h3>${number}. ${withhold(title)}</h3>
      ${aside(dotted(severityMark(severity), location && withhold(location), page))}
      ${typedNotes(notes && withhold(notes))}
      <div class="photos">
        ${shown.map((key) => photo(pictures.get(key), `Photo of item ${number}`))}
      </div>
      ${aside(unshown > 0 && `${countOf(unshown, 'more photo')} on request.`)}
    </article>`
  }

  const brief = facts({
    Work: withhold(request.title),
    'Reply by': request.replyBy && html`<b>${formatDate(request.replyBy, 'full')}</b>`,
    'Reply to': typedNotes([sender.name, sender.phone, sender.email].filter(Boolean).join('\n')),
  })
  return {
    kind: 'Bid request',
    photoKeys: findings.flatMap(shownKeysOf),
    body: (pictures) =>
      html`${brief}
        <p>
          Please send your price and how many days the work would take. If you leave out an item,
          give its number.
        </p>
        ${section(
          countOf(findings.length, 'item'),
          findings.map((finding, position) => item(finding, position + 1, pictures)),
        )}`,
  }
}
