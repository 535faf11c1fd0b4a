import { html } from './html'

export const PAGE_MARGIN_POINTS = 48

// Paper is white whatever the app's theme is, so these colours are not the theme's.
export const printoutStyles = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  @media screen {
    body {
      padding: 16px;
    }
  }
  :root {
    --primary: #0354d1;
    --ink: #0f172a;
    --quiet: #475569;
    --rule: #d5dbe4;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    background: #fff;
    color: var(--ink);
    font:
      10.5pt/1.45 -apple-system,
      Roboto,
      'Segoe UI',
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  header {
    border-bottom: 2pt solid var(--primary);
    padding-bottom: 10pt;
    margin-bottom: 14pt;
  }
  footer {
    border-top: 0.75pt solid var(--rule);
    margin-top: 18pt;
    padding-top: 8pt;
    font-size: 8.5pt;
    break-inside: avoid;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.2;
    margin: 4pt 0 2pt;
  }
  h2 {
    margin: 18pt 0 4pt;
    break-after: avoid;
  }
  h3 {
    font-size: 11.5pt;
    break-after: avoid;
  }
  h2,
  dt,
  .label {
    color: var(--quiet);
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  header .label {
    color: var(--primary);
  }
  .spread {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 12pt;
  }
  .quiet {
    color: var(--quiet);
  }
  .alert {
    color: #b42318;
  }
  .typed {
    white-space: pre-wrap;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 8pt 32pt;
    margin-bottom: 12pt;
  }
  .item {
    border-top: 0.75pt solid var(--rule);
    padding: 9pt 0;
    break-inside: avoid;
  }
  .item > * + * {
    margin-top: 3pt;
  }
  .photos img {
    max-width: 100%;
    height: 118pt;
    margin: 4pt 4pt 0 0;
    object-fit: contain;
    vertical-align: top;
  }
</style>`
