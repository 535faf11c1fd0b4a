import { isPhoto } from '../attachments'
import { severityLabels, type Attachment, type Deal, type Severity } from '../records'
import { formatDate, wallClockAt, type Instant } from '../values'
import { html, type Html, type Part } from './html'
import type { Pictures } from './layout'

/** The parts that are not blank, with a dot between them. */
export function dotted(...parts: Part[]): Html {
  return html`${parts.filter(Boolean).map((part, position) => [position > 0 && ' · ', part])}`
}

export const aside = (text: Part): Part => text && html`<p class="quiet">${text}</p>`
export const typedNotes = (text: string | null): Part => text && html`<p class="typed">${text}</p>`

export type Verdict = 'good' | 'alert' | 'plain'

export const marked = (text: string, verdict: Verdict): Html =>
  html`<b class="${verdict}">${text}</b>`

export const severityMark = (severity: Severity): Html =>
  marked(severityLabels[severity], severity === 'safety' ? 'alert' : 'plain')

export function dayOf(instant: Instant, { workspace }: Deal): string {
  return formatDate(wallClockAt(instant, workspace.timeZone).date)
}

/** A titled part of the page. With nothing in it, it says `whenEmpty`. */
export function section(title: string, content: Part, whenEmpty = 'None recorded.'): Html {
  const isEmpty = !content || (Array.isArray(content) && content.length === 0)
  return html`<section>
    <h2>${title}</h2>
    ${isEmpty ? aside(whenEmpty) : content}
  </section>`
}

export interface Column {
  title: string
  /** In percent. */
  width: number
  isFigure?: boolean
}

/** Nothing where there are no rows. */
export function table(columns: readonly Column[], rows: readonly Part[][]): Html | null {
  if (rows.length === 0) return null
  const classOf = (position: number): Part => columns[position]?.isFigure && 'figure'
  const heads = columns.map(
    ({ title, width }, position) =>
      html`<th class="${classOf(position)}" style="width: ${width}%">${title}</th>`,
  )
  const cellsOf = (row: Part[]): Html[] =>
    row.map((cell, position) => html`<td class="${classOf(position)}">${cell}</td>`)
  return html`<table>
    <thead>
      <tr>
        ${heads}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cellsOf(row)}
          </tr>`,
      )}
    </tbody>
  </table>`
}

/** Values under their labels, leaving out the blank ones. `figures` are large. */
export function facts(values: Record<string, Part>, look: 'facts' | 'figures' = 'facts'): Html {
  const shown = Object.entries(values).filter(([, value]) => value)
  return html`<dl class="${look}">
    ${shown.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`
}

export function photoKeysIn(attachments: readonly Attachment[]): string[] {
  return attachments.filter(isPhoto).map(({ fileKey }) => fileKey)
}

/** A photo that could not be had leaves an empty frame, so that no reader takes it for never taken. */
export function photo(uri: string | undefined, description: string, caption?: Part): Html {
  return html`<figure>
    ${
      uri
        ? html`<img src="${uri}" alt="${description}" />`
        : html`<div class="absent">Photo not available</div>`
    }
    ${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`
}

/** Every photo with its name and date, and every other file by name. */
export function evidence(attachments: readonly Attachment[], deal: Deal, pictures: Pictures): Html {
  const caption = ({ name, createdAt }: Attachment): Html => dotted(name, dayOf(createdAt, deal))
  const photos = attachments
    .filter(isPhoto)
    .map((one) => photo(pictures.get(one.fileKey), one.name, caption(one)))
  const files = attachments.filter((one) => !isPhoto(one))
  return html`${photos.length > 0 && html`<div class="photos">${photos}</div>`}
  ${files.map((file) => aside(html`File kept with the deal: ${caption(file)}`))}`
}
