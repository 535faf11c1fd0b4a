import { useLocalSearchParams } from 'expo-router'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { goBack, MissingScreen, routes } from '@/components/navigation'
import { IconButton, Screen, ScreenHeader, useSheets } from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { DocumentSheet, useShareDocument } from '@/features/documents'
import { DocumentReader, type DocumentReaderProps } from './DocumentReader'

function ReaderWithHeader({ documentId, page }: DocumentReaderProps): ReactElement {
  const { documents, property, transaction } = useDeal()
  const sheets = useSheets()
  const share = useShareDocument()
  const document = documents.find(({ id }) => id === documentId)
  if (!document) return <MissingScreen title="This document is no longer here" />
  const leave = (): void => goBack(routes.deal(transaction.id, 'documents'))

  return (
    <Screen wide>
      <ScreenHeader title={document.title} subtitle={property.address} onBack={leave}>
        <IconButton label="Share" icon={Share} onPress={() => share(document)} />
        <IconButton
          label="Document details"
          icon={EllipsisVertical}
          onPress={() =>
            sheets.open(<DocumentSheet documentId={documentId} isBeingRead onDeleted={leave} />)
          }
        />
      </ScreenHeader>
      <DocumentReader documentId={documentId} page={page} />
    </Screen>
  )
}

export function ReaderScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; documentId: string; page?: string }>()
  const page = Math.max(1, Number.parseInt(params.page ?? '', 10) || 1)
  return (
    <DealProvider transactionId={params.id}>
      <ReaderWithHeader documentId={params.documentId} page={page} />
    </DealProvider>
  )
}
