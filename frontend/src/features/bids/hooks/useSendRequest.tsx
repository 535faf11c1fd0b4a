import {
  bidRequestPhotoKeys,
  bidRequestPrintout,
  dealFrom,
  isReachable,
  markRequestSent,
  wallClockAt,
  type Printout,
} from '@deal-workspace/shared'
import { use } from 'react'
import { ReadOnly, useSheets } from '@/components/ui'
import { useDealAction, useDealPlace } from '@/features/current-deal'
import { printablePhotos, PrintoutSheet } from '@/features/printing'
import { ProfileSheet } from '@/features/profile'
import { useOpenWorkspace } from '@/features/workspace'
import { useDeviceSettings } from '@/stores/deviceSettings'

/** Shares a request's PDF and records when. It first asks for a contact where the user has given none. */
export function useSendRequest(): (bidRequestId: string) => void {
  const { transactionId } = useDealPlace()
  const { store, files } = useOpenWorkspace()
  const sheets = useSheets()
  const isReadOnly = use(ReadOnly)
  const markSent = useDealAction(markRequestSent)

  async function compose(bidRequestId: string): Promise<Printout> {
    // Read afresh: a request that was made a moment ago is not yet in the deal on screen.
    const deal = dealFrom(await store.read({ transactionIds: [transactionId] }))
    const request = deal?.bidRequests.find(({ id }) => id === bidRequestId)
    if (!deal || !request) throw new Error('That bid request no longer exists.')
    return bidRequestPrintout(deal, request, {
      sender: useDeviceSettings.getState().profile,
      today: wallClockAt(new Date().toISOString(), deal.workspace.timeZone).date,
      photos: await printablePhotos(files, bidRequestPhotoKeys(deal, request)),
    })
  }

  return (bidRequestId) => {
    const send = (): void =>
      sheets.open(
        <PrintoutSheet
          title="Send bid request"
          compose={() => compose(bidRequestId)}
          onHandedOver={() => isReadOnly || markSent({ bidRequestId, isSent: true })}
        />,
      )
    if (isReachable(useDeviceSettings.getState().profile)) send()
    else sheets.open(<ProfileSheet saveLabel="Continue" onSaved={send} />)
  }
}
