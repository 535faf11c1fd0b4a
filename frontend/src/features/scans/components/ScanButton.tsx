import { router } from 'expo-router'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { useScan } from '../hooks/useScan'
import { scanRoutes } from '../scanRoutes'

export function ScanButton(): ReactElement {
  const { transactionId } = useDealPlace()
  const pages = useScan().query.data ?? []
  return (
    <Button
      edits
      grow
      variant="outline"
      icon={ScanLine}
      label={pages.length > 0 ? 'Resume scan' : 'Scan'}
      onPress={() => router.navigate(scanRoutes.scan(transactionId))}
    />
  )
}
