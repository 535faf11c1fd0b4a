import { countOf } from '@deal-workspace/shared'
import { useLocalSearchParams } from 'expo-router'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { goBack, routes } from '@/components/navigation'
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ListPage,
  Loaded,
  Screen,
  ScreenHeader,
  Stack,
  Text,
  useSheets,
} from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { usePalette } from '@/theme'
import { useScan } from '../hooks/useScan'
import { useScanEditing } from '../hooks/useScanEditing'
import { CaptureBar } from './CaptureBar'
import { PageCard } from './PageCard'

function ScanOfDeal(): ReactElement {
  const { property, transaction } = useDeal()
  const { accent } = usePalette()
  const sheets = useSheets()
  const { query } = useScan()
  const editing = useScanEditing()
  const pages = query.data ?? []
  const hasPages = pages.length > 0
  const discarding = (
    <ConfirmSheet
      destructive
      title="Discard this scan?"
      text={`This removes ${countOf(pages.length, 'page')} from the app.`}
      confirmLabel="Discard scan"
      onConfirm={() => editing.remove(pages)}
    />
  )

  return (
    <Screen>
      <ScreenHeader
        title="Scan"
        subtitle={property.address}
        onBack={() => goBack(routes.deal(transaction.id, 'documents'))}
      >
        {editing.isCapturing && <ActivityIndicator aria-label="Adding pages" color={accent} />}
        {hasPages && (
          <Button
            edits
            compact
            variant="text"
            label="Discard"
            onPress={() => sheets.open(discarding)}
          />
        )}
      </ScreenHeader>
      <Stack grow>
        <Loaded query={query}>
          {() => (
            <ListPage
              data={pages}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <PageCard
                  page={item}
                  number={index + 1}
                  isLast={index === pages.length - 1}
                  editing={editing}
                />
              )}
              ListHeaderComponent={
                hasPages ? (
                  <Text variant="small">You can leave and finish this scan later.</Text>
                ) : null
              }
              ListEmptyComponent={
                <EmptyState
                  icon={ScanLine}
                  title="No pages yet"
                  text="Photograph each page flat and in good light. They become one PDF."
                />
              }
            />
          )}
        </Loaded>
      </Stack>
      <CaptureBar pageCount={pages.length} editing={editing} />
    </Screen>
  )
}

export function ScanScreen(): ReactElement {
  return (
    <DealProvider transactionId={useLocalSearchParams<{ id: string }>().id}>
      <ScanOfDeal />
    </DealProvider>
  )
}
