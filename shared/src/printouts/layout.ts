import { localityOf, type Deal } from '../records'
import { countOf, formatDate, type Country, type DateString } from '../values'
import { shortDisclaimer } from '../workspaces'
import { html, type Html } from './html'
import type { Sender } from './profile'
import { printoutStyles } from './styles'

/** In points. */
export interface PaperSize {
  width: number
  height: number
}

/** Data URIs, by file key. A picture that could not be had is left out. */
export type Pictures = ReadonlyMap<string, string>

/** What one kind of printout puts on the shared page. */
export interface PrintoutContent {
  /** What it is, such as "Bid request". */
  kind: string
  /** The stored photos that `body` shows. */
  photoKeys: string[]
  watermark?: string
  body(pictures: Pictures): Html
}

export interface Letterhead {
  today: DateString
  sender: Sender
  /** The brand's colours, dark enough to read on white. */
  inks: { primary: string; accent: string }
  pictures: Pictures
}

/** A whole HTML document, ready to become a PDF. */
export interface Printout {
  /** It names the file too. */
  title: string
  /** Without the watermark and page numbers, which each platform adds in its own way. */
  html: string
  paper: PaperSize
  watermark: string | null
  /** The pictures that it should show and does not, as in "the logo" or "2 photos". */
  lacks: string[]
}

const LETTER: PaperSize = { width: 612, height: 792 }
const A4: PaperSize = { width: 595, height: 842 }
const papers: Record<Country, PaperSize> = { US: LETTER, CA: LETTER, GB: A4, AU: A4 }

/** The page that every printout shares: brand, date, address and disclaimer. It can load nothing. */
export function layOutPrintout(
  { workspace, property }: Pick<Deal, 'workspace' | 'property'>,
  { kind, photoKeys, watermark, body }: PrintoutContent,
  { today, sender, inks, pictures }: Letterhead,
): Printout {
  const title = `${kind} - ${property.address}`
  const { brokerage, logoKey, primaryColor, accentColor } = workspace
  const logo = logoKey && pictures.get(logoKey)
  const absentCount = photoKeys.filter((key) => !pictures.has(key)).length
  const absentPhotos = absentCount > 0 && countOf(absentCount, 'photo')
  const colors = [
    `--primary: ${primaryColor ?? inks.primary}`,
    `--accent: ${accentColor ?? primaryColor ?? inks.primary}`,
    `--primary-ink: ${inks.primary}`,
    `--accent-ink: ${inks.accent}`,
  ]
  const preparer = [sender.name, sender.phone, sender.email].filter(Boolean).join(' · ')

  const page = html`<!doctype html>
    <html lang="en" style="${colors.join('; ')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${printoutStyles}
      </head>
      <body>
        <header>
          <div class="letterhead">
            ${logo && html`<img src="${logo}" alt="Logo" />`}
            <b>${brokerage}</b>
            <p>
              <span class="label">${kind}</span> <span class="quiet">${formatDate(today)}</span>
            </p>
          </div>
          <h1>${property.address}</h1>
          <p class="quiet">${localityOf(property)}</p>
        </header>
        <main>
          ${
            absentPhotos &&
            html`<p class="notice">
              This copy lacks ${absentPhotos} that could not be loaded. An empty frame marks each.
            </p>`
          }
          ${body(pictures)}
        </main>
        <footer class="quiet">
          ${preparer && html`<p><b>Prepared by ${preparer}</b></p>`}
          <p>${shortDisclaimer}</p>
        </footer>
      </body>
    </html>`
  return {
    title,
    html: page.source,
    paper: papers[workspace.country],
    watermark: watermark ?? null,
    lacks: [logoKey && !logo && 'the logo', absentPhotos].flatMap((lack) => lack || []),
  }
}
