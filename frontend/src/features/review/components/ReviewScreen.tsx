import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { goBack, MissingScreen, routes } from '@/components/navigation'
import { Screen, ScreenHeader, Stack } from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { DocumentReader } from '@/features/reader'
import { makeStyles, size } from '@/theme'
import { ReviewPanel } from './ReviewPanel'

interface ReviewProps {
  documentId: string
  firstPage: number
  /** The document was just made from photos. */
  isScan: boolean
}

function Review({ documentId, firstPage, isScan }: ReviewProps): ReactElement {
  const styles = useStyles()
  const { documents, transaction } = useDeal()
  const isWide = useWindowDimensions().width >= size.twoPaneWidth
  const [jump, setJump] = useState({ page: firstPage, jumpCount: 0 })
  const [shownPage, setShownPage] = useState(firstPage)
  const document = documents.find(({ id }) => id === documentId)
  if (!document) return <MissingScreen title="This document is no longer here" />

  function showPage(page: number): void {
    setJump({ page, jumpCount: jump.jumpCount + 1 })
    setShownPage(page)
  }

  return (
    <Screen wide>
      <ScreenHeader
        title="Scan Review"
        subtitle={document.title}
        onBack={() => goBack(routes.deal(transaction.id, 'documents'))}
      />
      <View style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
        <Stack grow>
          <DocumentReader
            hidesActions
            documentId={documentId}
            {...jump}
            onPageShown={setShownPage}
          />
        </Stack>
        <View style={[styles.panel, isWide ? styles.beside : styles.below]}>
          <ReviewPanel
            document={document}
            isScan={isScan}
            shownPage={Math.min(shownPage, document.pageCount ?? shownPage)}
            onShowPage={showPage}
          />
        </View>
      </View>
    </Screen>
  )
}

export function ReviewScreen(): ReactElement {
  const { id, documentId, page, from } = useLocalSearchParams<{
    id: string
    documentId: string
    page?: string
    from?: string
  }>()
  const firstPage = Math.max(1, Math.trunc(Number(page)) || 1)
  return (
    <DealProvider transactionId={id}>
      <Review
        key={`${documentId}/${firstPage}`}
        documentId={documentId}
        firstPage={firstPage}
        isScan={from === 'scan'}
      />
    </DealProvider>
  )
}

const useStyles = makeStyles((palette) => ({
  panel: { flex: 1, borderColor: palette.divider },
  beside: { maxWidth: 440, borderLeftWidth: 1 },
  below: { borderTopWidth: 1 },
}))
