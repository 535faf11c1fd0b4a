import { checklistOf } from '../checklists'
import type { Deal } from '../records'
import type { WallClock } from '../values'
import { activityTrail, checklists, documentIndex, offerHistory } from './fileSections'
import { html, type Html, type Part } from './html'
import type { PrintoutContent } from './layout'
import { photoKeysIn } from './parts'
import { repairSections, type Trail } from './repairRecord'
import { summarySections } from './summary'

/** What keeps a Closing Package from being complete. Empty where nothing does. */
export function missingForClosing(deal: Deal): string[] {
  const items = checklistOf(deal, 'closing')
  if (items.length === 0) return ['The closing checklist has no items']
  return items.filter(({ state }) => state === 'open').map(({ text }) => text)
}

function chapters(contents: Record<string, Part>): Html {
  const titles = Object.keys(contents)
  return html`<ol class="contents">
      ${titles.map((title) => html`<li>${title}</li>`)}
    </ol>
    ${titles.map(
      (title, position) =>
        html`<section class="chapter">
          <h2><span>${position + 1}</span> ${title}</h2>
          ${contents[title]}
        </section>`,
    )}`
}

export function closingPackageContent(deal: Deal, trail: Trail, now: WallClock): PrintoutContent {
  const missing = missingForClosing(deal)
  const warning = html`<div class="notice">
    <b>Still missing for closing</b>
    <ul>
      ${missing.map((text) => html`<li>${text}</li>`)}
    </ul>
  </div>`
  return {
    kind: 'Closing package',
    photoKeys: photoKeysIn(deal.attachments),
    watermark: missing.length > 0 ? 'Incomplete' : undefined,
    body: (pictures) =>
      html`${missing.length > 0 && warning}
      ${chapters({
        Summary: summarySections(deal, now),
        'Offer history': offerHistory(deal, now.date),
        Documents: documentIndex(deal),
        'Inspection and repairs': repairSections(deal, trail, pictures),
        Checklists: checklists(deal, pictures),
        Activity: activityTrail(deal, trail),
      })}`,
  }
}
