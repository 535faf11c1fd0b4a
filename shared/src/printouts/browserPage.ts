import { html } from './html'
import type { Printout } from './layout'

const MARK_PITCH_POINTS = 220
/** Enough for 300 pages. Those past the end of the document are clipped. */
const MOST_MARKS = 1000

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
      color: var(--alert);
      opacity: 0.16;
      font-weight: 700;
    }
    .watermark::before {
      content: attr(data-text);
      font-size: 100pt;
      white-space: nowrap;
      transform: rotate(-45deg);
    }
    .watermark i {
      display: none;
    }
    /* WebKit prints a fixed element once, so there the marks run down the whole document. */
    @supports (hanging-punctuation: first) {
      body {
        position: relative;
      }
      .watermark {
        position: absolute;
        display: block;
      }
      /* Leaves the last page room for a mark. */
      .watermark ~ footer {
        min-height: ${MARK_PITCH_POINTS}pt;
        break-inside: avoid;
      }
      .watermark::before {
        display: none;
      }
      .watermark i {
        display: block;
        font-size: 64pt;
        font-style: normal;
        line-height: ${MARK_PITCH_POINTS}pt;
        text-align: center;
        transform: rotate(-15deg);
      }
    }
    @media screen {
      .watermark::before {
        font-size: min(100pt, 22vw);
      }
    }
  </style>`
  const mark = html`<div class="watermark" data-text="${watermark}" aria-hidden="true">
    ${Array.from({ length: MOST_MARKS }, () => html`<i>${watermark}</i>`)}
  </div>`
  // The user's text is escaped, so these can only be the page's own tags.
  return page
    .replace('</head>', `${styles.source}</head>`)
    .replace('<body>', `<body>${watermark ? mark.source : ''}`)
}
