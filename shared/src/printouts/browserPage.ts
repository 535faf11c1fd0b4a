import { html } from './html'
import type { Printout } from './layout'

/** A printout for a browser to print, with the watermark and page numbers that a phone stamps on. */
export function browserPage({ html: page, paper, watermark }: Printout): string {
  const styles = html`<style>
    @page {
      size: ${paper.width}pt ${paper.height}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        color: #475569;
        font:
          8pt Helvetica,
          Arial,
          sans-serif;
      }
    }
    .watermark {
      position: fixed;
      inset: 0;
      z-index: 1;
      width: 100%;
      height: 100%;
      pointer-events: none;
      fill: #b42318;
      opacity: 0.16;
      font-weight: 700;
    }
  </style>`
  const mark = html`<svg class="watermark" viewBox="-260 -260 520 520">
    <text y="32" font-size="100" text-anchor="middle" transform="rotate(-45)">${watermark}</text>
  </svg>`
  // The user's text is escaped, so these can only be the page's own tags.
  return page
    .replace('</head>', `${styles.source}</head>`)
    .replace('<body>', `<body>${watermark ? mark.source : ''}`)
}
