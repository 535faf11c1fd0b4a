import { dealFrom, mayEditDeal } from '@deal-workspace/shared'
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react'
import { MissingScreen } from '@/components/navigation'
import { Loaded, ReadOnly, Screen, Sheet, SheetWrapper, Text } from '@/components/ui'
import { useActor, useRead } from '@/features/workspace'
import { dealRead } from '../dealRead'
import { DealContext, DealPlaceContext } from '../hooks/useDeal'

interface DealProviderProps {
  transactionId: string
  isOnDealScreen?: boolean
  /** Its children are a sheet, not a screen. */
  inSheet?: boolean
  children: ReactNode
}

/** Loads a deal for the screen inside it, and for every sheet that the screen opens. */
export function DealProvider({
  transactionId,
  isOnDealScreen = false,
  inSheet,
  children,
}: DealProviderProps): ReactElement | null {
  const query = useRead(...dealRead(transactionId))
  const actor = useActor()
  const deal = useMemo(() => query.data && dealFrom(query.data), [query.data])
  const place = useMemo(() => ({ transactionId, isOnDealScreen }), [transactionId, isOnDealScreen])
  const wrapSheet = useCallback(
    (sheet: ReactNode) => (
      <DealProvider {...place} inSheet>
        {sheet}
      </DealProvider>
    ),
    [place],
  )

  if (!deal) {
    const missing = 'This deal is no longer here'
    if (inSheet)
      return query.isPending ? null : (
        <Sheet title="Not found">
          <Loaded query={query}>{() => <Text>{missing}.</Text>}</Loaded>
        </Sheet>
      )
    return query.data ? (
      <MissingScreen title={missing} />
    ) : (
      <Screen>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    )
  }
  return (
    <DealPlaceContext value={place}>
      <DealContext value={deal}>
        <ReadOnly value={!mayEditDeal(actor, deal.transaction)}>
          <SheetWrapper value={wrapSheet}>{children}</SheetWrapper>
        </ReadOnly>
      </DealContext>
    </DealPlaceContext>
  )
}
