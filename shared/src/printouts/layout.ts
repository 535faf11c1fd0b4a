import { localityOf, type Deal } from '../records'
import { formatDate, type Country, type DateString } from '../values'
import { shortDisclaimer } from '../workspaces'
import { html, type Html } from './html'
import { printoutStyles } from './styles'

/** In points. */
export interface PaperSize {
  width: number
  height: number
}

/** A whole HTML document, ready to become a PDF. */
export interface Printout {
  /** It names the file too. */
  title: string
  html: string
  paper: PaperSize
}

const LETTER: PaperSize = { width: 612, height: 792 }
const A4: PaperSize = { width: 595, height: 842 }
const papers: Record<Country, PaperSize> = { US: LETTER, CA: LETTER, GB: A4, AU: A4 }

interface PrintoutContent {
  /** What it is, such as "Bid request". */
  kind: string
  today: DateString
  body: Html
}

/** The page that every printout shares: brokerage, date, address and disclaimer. It can load nothing. */
export function layOutPrintout(
  { workspace, property }: Pick<Deal, 'workspace' | 'property'>,
  { kind, today, body }: PrintoutContent,
): Printout {
  const title = `${kind} - ${property.address}`
  const page = html`<!doctype html>
    <html lang="en">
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
          <div class="spread">
            <span class="label">${kind}</span>
            <span class="quiet"
              >${[workspace.brokerage, formatDate(today)].filter(Boolean).join(' · ')}</span
            >
          </div>
          <h1>${property.address}</h1>
          <p class="quiet">${localityOf(property)}</p>
        </header>
        <main>${body}</main>
        <footer class="quiet">${shortDisclaimer}</footer>
      </body>
    </html>`
  return { title, html: page.source, paper: papers[workspace.country] }
}
