import { dealCardSources, mayEditProperty, type DealCard } from '@deal-workspace/shared'
import { listPropertyDeals } from '@/database/queries/propertyDeals'
import { useActor, useRead } from '@/features/workspace'
import { useDeal } from './useDeal'

/** Every deal on this deal's property, itself included. Empty while they load. */
export function usePropertyDeals(): readonly DealCard[] {
  const propertyId = useDeal().property.id
  const { data = [] } = useRead(
    { key: ['propertyDeals', propertyId], reads: dealCardSources },
    ({ db }) => listPropertyDeals(db, propertyId),
  )
  return data
}

export function useMayEditProperty(): boolean {
  return mayEditProperty(useActor(), [useDeal().transaction, ...usePropertyDeals()])
}
