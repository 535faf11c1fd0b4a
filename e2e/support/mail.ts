import { readFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export const serverFolder = join(
  tmpdir(),
  `deal-workspace-e2e-${process.env.E2E_PORT ?? 'default'}`,
)

export const mailFile = (to: string) => join(serverFolder, `${encodeURIComponent(to)}.txt`)

/** The last mail to an address. A link or an invite has arrived once the app says that it is sent. */
function latestMailTo(email: string): string {
  return readFileSync(mailFile(email), 'utf8')
}

/** It opens the server's page, with the links "Open in the app" and "Continue in this browser". */
export function latestLinkTo(email: string): string {
  return /http\S+token=\S+/.exec(latestMailTo(email))![0]
}
