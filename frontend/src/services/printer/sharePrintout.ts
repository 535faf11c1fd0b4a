import { PAGE_MARGIN_POINTS, type Printout } from '@deal-workspace/shared'
import { shareFile } from '../sharing'
import { htmlToPdf } from './htmlToPdf'

/** Phones only. It settles once the share sheet has closed, whether or not anything was sent. */
export async function sharePrintout({ title, html, paper }: Printout): Promise<void> {
  const { file } = await htmlToPdf(html, paper, PAGE_MARGIN_POINTS)
  const bytes = await file.bytes().finally(() => file.delete())
  await shareFile({ bytes, name: `${title}.pdf`, mimeType: 'application/pdf' })
}
