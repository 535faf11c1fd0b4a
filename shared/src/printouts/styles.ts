import { html } from './html'

export const PAGE_MARGIN_POINTS = 48

// Paper is white whatever the app's theme is, so these colours are not the theme's. The brand's
// are set on the page's root. They are drawn as borders, which print where backgrounds do not.
export const printoutStyles = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  @media screen {
    body {
      max-width: 560pt;
      margin: auto;
      padding: 16px;
    }
  }
  @media screen and (max-width: 520px) {
    body {
      zoom: 0.6;
    }
  }
  :root {
    --ink: #0f172a;
    --quiet: #475569;
    --rule: #d5dbe4;
    --alert: #b42318;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    background: #fff;
    color: var(--ink);
    font:
      10pt/1.4 -apple-system,
      Roboto,
      'Segoe UI',
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }

  header {
    margin-bottom: 14pt;
  }
  .letterhead {
    display: flex;
    align-items: center;
    gap: 10pt;
    border-bottom: 2.5pt solid var(--primary);
    padding-bottom: 7pt;
    margin-bottom: 12pt;
    position: relative;
  }
  .letterhead::after {
    content: '';
    position: absolute;
    right: 0;
    bottom: -2.5pt;
    width: 22%;
    border-bottom: 2.5pt solid var(--accent);
  }
  .letterhead img {
    max-width: 150pt;
    max-height: 40pt;
  }
  .letterhead span {
    display: block;
    text-align: right;
  }
  .letterhead b {
    flex: 1;
    font-size: 12pt;
  }
  footer {
    border-top: 0.75pt solid var(--rule);
    margin-top: 12pt;
    padding-top: 8pt;
    font-size: 7.5pt;
    break-before: avoid;
    break-inside: avoid;
  }

  h1 {
    font-size: 22pt;
    line-height: 1.2;
    margin: 2pt 0;
  }
  h2 {
    color: var(--primary-ink);
    font-size: 12pt;
    margin: 14pt 0 4pt;
  }
  h3 {
    font-size: 10.5pt;
  }
  h2,
  h3,
  thead {
    break-after: avoid;
    break-inside: avoid;
  }
  th,
  dt,
  .label {
    color: var(--quiet);
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .label {
    color: var(--accent-ink);
    font-size: 9pt;
  }
  .chapter > h2 {
    color: var(--ink);
    font-size: 15pt;
    margin: 26pt 0 10pt;
    padding-bottom: 4pt;
    border-bottom: 1.25pt solid var(--primary);
  }
  .chapter > h2 span {
    color: var(--accent-ink);
    margin-right: 4pt;
  }
  .contents {
    display: flex;
    flex-wrap: wrap;
    gap: 2pt 14pt;
    padding: 0;
    list-style-position: inside;
    color: var(--quiet);
    font-size: 9pt;
  }
  ul {
    padding-left: 13pt;
  }

  .quiet {
    color: var(--quiet);
  }
  .good {
    color: #166534;
  }
  .alert {
    color: var(--alert);
  }
  .typed {
    white-space: pre-wrap;
  }
  .lead {
    font-size: 10.5pt;
    line-height: 1.5;
  }
  .notice {
    border: 1pt solid var(--alert);
    border-radius: 5pt;
    padding: 8pt 10pt;
    margin-bottom: 12pt;
  }
  .notice > b {
    color: var(--alert);
  }
  .notice ul {
    columns: 2;
    column-gap: 24pt;
    font-size: 9pt;
    margin-top: 3pt;
  }
  .notice li {
    break-inside: avoid;
  }
  .spread {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 16pt;
  }
  .spread > b {
    flex: none;
    font-size: 9pt;
  }

  .facts,
  .figures {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 26pt;
    break-inside: avoid;
  }
  .facts {
    margin-bottom: 8pt;
  }
  .figures {
    border: 0.75pt solid var(--rule);
    border-radius: 5pt;
    padding: 9pt 12pt;
  }
  .figures > div {
    flex: auto;
  }
  .figures dd {
    font-size: 14pt;
    font-weight: 700;
  }
  .steps {
    display: flex;
    gap: 3pt;
    padding: 0;
    margin: 8pt 0;
    list-style: none;
  }
  .steps li {
    flex: 1;
    white-space: nowrap;
    border-top: 4pt solid var(--rule);
    padding-top: 3pt;
    color: var(--quiet);
    font-size: 8.5pt;
  }
  .steps .passed,
  .steps .current {
    border-color: var(--primary);
  }
  .steps .current {
    color: var(--ink);
    font-weight: 700;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 9.5pt;
  }
  th,
  td {
    padding: 3pt 8pt 3pt 0;
    text-align: left;
    vertical-align: baseline;
  }
  td {
    border-top: 0.5pt solid var(--rule);
  }
  td .quiet,
  article .quiet {
    font-size: 8.5pt;
  }
  tr {
    break-inside: avoid;
  }
  .figure {
    text-align: right;
    padding-right: 16pt;
    font-variant-numeric: tabular-nums;
  }
  .dense table,
  .dense .quiet {
    font-size: 8pt;
  }
  .dense td {
    padding-top: 2pt;
    padding-bottom: 2pt;
  }

  article {
    border-top: 0.75pt solid var(--rule);
    padding: 7pt 0;
    break-inside: avoid;
  }
  article > * + * {
    margin-top: 2pt;
  }
  article > .facts {
    margin: 5pt 0 2pt;
  }
  .beside {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12pt;
  }
  .beside > :first-child {
    flex: 1 1 240pt;
  }
  .beside > :first-child > * + * {
    margin-top: 2pt;
  }
  .photos {
    margin-right: -6pt;
    font-size: 0;
  }
  figure {
    display: inline-block;
    width: 118pt;
    margin: 4pt 6pt 0 0;
    vertical-align: top;
    break-inside: avoid;
  }
  figure img,
  .absent {
    display: block;
    width: 100%;
    height: 88.5pt;
    border-radius: 3pt;
  }
  figure img {
    object-fit: contain;
    object-position: left;
  }
  .absent {
    border: 1pt dashed var(--alert);
    color: var(--alert);
    font-size: 8.5pt;
    line-height: 86pt;
    text-align: center;
  }
  figcaption {
    color: var(--quiet);
    font-size: 7.5pt;
    margin-top: 2pt;
  }
</style>`
