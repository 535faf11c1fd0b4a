import type { Deal, DealAction, Outcome } from '@deal-workspace/shared'
import { createContext, use, useCallback } from 'react'
import { useAction } from '@/features/workspace'

export const DealContext = createContext<Deal | null>(null)

/** Which deal this is. It never changes with the deal's records, so using it costs no renders. */
export interface DealPlace {
  transactionId: string
  /** The deal's own screen is the one showing, as opposed to a viewer or another list. */
  isOnDealScreen: boolean
}

export const DealPlaceContext = createContext<DealPlace | null>(null)

/** The deal and all its records. The component renders again when any of them changes. */
export function useDeal(): Deal {
  const deal = use(DealContext)
  if (!deal) throw new Error('useDeal needs a DealProvider.')
  return deal
}

export function useDealPlace(): DealPlace {
  const place = use(DealPlaceContext)
  if (!place) throw new Error('useDealPlace needs a DealProvider.')
  return place
}

/** `useAction` for the current deal. */
export function useDealAction<Input, Result>(
  action: DealAction<Input, Result>,
): (input: Input) => Promise<Outcome<Result>> {
  const { transactionId } = useDealPlace()
  const run = useAction(action)
  return useCallback((input) => run({ ...input, transactionId }), [run, transactionId])
}
