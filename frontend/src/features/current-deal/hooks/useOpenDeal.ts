import { router } from 'expo-router'
import { routes } from '@/components/navigation'
import { useReadAhead } from '@/features/workspace'
import { dealRead } from '../dealRead'

/** Opens a deal. Its read starts first, so that SQLite works while the screen is set up. */
export function useOpenDeal(): (transactionId: string) => Promise<void> {
  const readAhead = useReadAhead()
  return async (transactionId) => {
    void readAhead(...dealRead(transactionId))
    await new Promise((sent) => setTimeout(sent))
    router.navigate(routes.deal(transactionId))
  }
}
