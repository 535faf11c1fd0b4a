import { html, redeemLinkSchema, type Html } from '@deal-workspace/shared'
import type { Router } from './types'

const APP_SCHEME = 'dealworkspace'

function page(content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>Sign in to Deal Workspace</title>
      <style>
        :root {
          --canvas: #eaeef3;
          --text: #0f172a;
          --accent: #0354d1;
          --on-accent: #ffffff;
        }
        @media (prefers-color-scheme: dark) {
          :root {
            --canvas: #000000;
            --text: #f1f5f9;
            --accent: #0fa4e9;
            --on-accent: #000000;
          }
        }
        body {
          font:
            1rem/1.5 system-ui,
            sans-serif;
          margin: 0;
          background: var(--canvas);
          color: var(--text);
        }
        main {
          max-width: 24rem;
          margin: 15vh auto 0;
          padding: 1rem;
        }
        h1 {
          font-size: 1.375rem;
          margin: 0;
        }
        a {
          display: block;
          margin-top: 0.75rem;
          padding: 0.7rem;
          border: 1px solid var(--accent);
          border-radius: 0.5rem;
          color: var(--accent);
          font-weight: 600;
          text-align: center;
          text-decoration: none;
        }
        a:first-of-type {
          background: var(--accent);
          color: var(--on-accent);
        }
        a:active {
          opacity: 0.7;
        }
      </style>
      <main>
        <h1>Sign in to Deal Workspace</h1>
        ${content}
      </main>
    </html>`
}

/**
 * Where a mailed link lands, since mail apps do not follow an app's own scheme.
 * It spends nothing, because mail scanners open links too.
 */
export const linkPageRouter: Router = async (server, { backend }) => {
  server.get('/auth/link', (request, reply) => {
    const link = redeemLinkSchema.safeParse(request.query)
    const query = new URLSearchParams({ server: backend.publicUrl(), ...link.data }).toString()
    const content = link.success
      ? html`<p>This link works once, so choose where you want to work.</p>
          <a href="${APP_SCHEME}://sign-in?${query}">Open in the app</a>
          <a href="/sign-in?${query}">Continue in this browser</a>`
      : html`<p>This link is incomplete. Copy all of it from the mail, or ask for a new one.</p>`
    return reply
      .code(link.success ? 200 : 400)
      .headers({
        'Content-Type': 'text/html; charset=utf-8',
        'Content-Security-Policy':
          "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
        'Referrer-Policy': 'no-referrer',
      })
      .send(page(content).source)
  })
}
