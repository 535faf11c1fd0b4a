import {
  bidRequestContent,
  isReachable,
  markRequestSent,
  type Deal,
  type PrintoutContent,
} from '@deal-workspace/shared'
import { use } from 'react'
import { ReadOnly, useSheets } from '@/components/ui'
import { useDealAction } from '@/features/current-deal'
import { usePrintout } from '@/features/printing'
import { ProfileSheet } from '@/features/profile'
import { useDeviceSettings } from '@/stores/deviceSettings'

function contentOf(deal: Deal, bidRequestId: string): PrintoutContent {
  const request = deal.bidRequests.find(({ id }) => id === bidRequestId)
  if (!request) throw new Error('That bid request no longer exists.')
  return bidRequestContent(deal, request, useDeviceSettings.getState().profile)
}

/** Shares a request's PDF and records when. It first asks for a contact where the user has given none. */
export function useSendRequest(): (bidRequestId: string) => void {
  const sheets = useSheets()
  const print = usePrintout()
  const isReadOnly = use(ReadOnly)
  const markSent = useDealAction(markRequestSent)

  return (bidRequestId) => {
    const send = (): void =>
      print(
        'Send bid request',
        (deal) => contentOf(deal, bidRequestId),
        () => isReadOnly || markSent({ bidRequestId, isSent: true }),
      )
    if (isReachable(useDeviceSettings.getState().profile)) send()
    else sheets.open(<ProfileSheet saveLabel="Continue" onSaved={send} />)
  }
}
