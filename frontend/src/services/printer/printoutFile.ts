import { PAGE_MARGIN_POINTS, type Printout } from '@deal-workspace/shared'
import type { OutgoingFile } from '../sharing'
import { htmlToPdf } from './htmlToPdf'
import { stampPages } from './stampPages'

export async function printoutFile(printout: Printout): Promise<OutgoingFile> {
  const { file } = await htmlToPdf(printout.html, printout.paper, PAGE_MARGIN_POINTS)
  const printed = await file.bytes().finally(() => file.delete())
  return {
    bytes: await stampPages(printed, printout),
    name: `${printout.title}.pdf`,
    mimeType: 'application/pdf',
  }
}
