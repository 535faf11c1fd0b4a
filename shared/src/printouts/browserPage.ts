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
      display: grid;
      place-content: center;
      overflow: hidden;
      pointer-events: none;
    }
    .watermark::before {
      content: attr(data-text);
      color: #b42318;
      opacity: 0.16;
      font-size: 100pt;
      font-weight: 700;
      white-space: nowrap;
      transform: rotate(-45deg);
    }
    @media screen {
      .watermark::before {
        font-size: min(100pt, 22vw);
      }
    }
  </style>`
  const mark = html`<div class="watermark" data-text="${watermark}"></div>`
  // The user's text is escaped, so these can only be the page's own tags.
  return page
    .replace('</head>', `${styles.source}</head>`)
    .replace('<body>', `<body>${watermark ? mark.source : ''}`)
}
