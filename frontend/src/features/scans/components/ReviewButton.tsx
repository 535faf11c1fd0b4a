import { router } from 'expo-router'
import TextSearch from 'lucide-react-native/icons/text-search'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { scanRoutes } from '../scanRoutes'

interface ReviewButtonProps {
  documentId: string
  page: number
}

/** For the viewer: opens Scan Review at the page that is showing, and counts what waits there. */
export function ReviewButton({ documentId, page }: ReviewButtonProps): ReactElement {
  const { transaction, fieldSuggestions } = useDeal()
  const waiting = fieldSuggestions.filter(
    (suggestion) => suggestion.documentId === documentId && suggestion.state === 'proposed',
  ).length
  return (
    <Button
      compact
      variant="outline"
      icon={TextSearch}
      label={waiting > 0 ? `Review terms (${waiting})` : 'Review terms'}
      onPress={() => router.navigate(scanRoutes.review(transaction.id, documentId, page))}
    />
  )
}
