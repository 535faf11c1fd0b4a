import { addRepair } from '@deal-workspace/shared'
import { useDealAction, useDealLinks } from '@/features/current-deal'

/** Makes a repair straight from findings, and opens it to be scheduled. */
export function useArrangeRepair(onMade?: () => void): (findingIds: string[]) => Promise<void> {
  const add = useDealAction(addRepair)
  const { openRecord } = useDealLinks()
  return async (findingIds) => {
    const outcome = await add({ findingIds })
    if (!outcome.ok) return
    onMade?.()
    openRecord('repairs', outcome.result.id)
  }
}
