import { browserPage, type Printout } from '@deal-workspace/shared'
import type { OutgoingFile } from '../sharing'

/** A browser makes a PDF only through its print dialog, so the file is the page itself. */
export async function printoutFile(printout: Printout): Promise<OutgoingFile> {
  return {
    bytes: new TextEncoder().encode(browserPage(printout)),
    name: `${printout.title}.html`,
    mimeType: 'text/html',
  }
}
