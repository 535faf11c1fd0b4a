import type { Printout } from '@deal-workspace/shared'

export interface PrintoutSheetProps {
  title: string
  /** Called when the sheet opens, and again on a retry. */
  compose(): Promise<Printout>
  /** The printout has been through the share sheet or the print dialog. */
  onHandedOver?(): unknown
}
