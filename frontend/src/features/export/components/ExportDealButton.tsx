import FolderArchive from 'lucide-react-native/icons/folder-archive'
import type { ReactElement } from 'react'
import { Button, useSheets } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { ExportSheet } from './ExportSheet'

export function ExportDealButton(): ReactElement {
  const { transactionId } = useDealPlace()
  const sheets = useSheets()
  return (
    <Button
      label="Export deal file"
      variant="outline"
      icon={FolderArchive}
      onPress={() => sheets.open(<ExportSheet transactionId={transactionId} />)}
    />
  )
}
