import { router } from 'expo-router'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement, type ReactNode } from 'react'
import { routes } from '@/components/navigation'
import { IconButton, Inline, Page, Stack, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { NextDeadlines } from '@/features/deadlines'
import { PersonCard } from '@/features/people'
import { DocumentReader } from '@/features/reader'
import { showInCompanion, useCompanion } from '@/stores/companion'
import { space } from '@/theme'

interface PanelHeaderProps {
  title: string
  onClose(): void
  children?: ReactNode
}

function PanelHeader({ title, onClose, children }: PanelHeaderProps): ReactElement {
  return (
    <Inline gap="none" style={{ minHeight: 56, paddingLeft: space.md, paddingRight: space.xs }}>
      <Text pinned variant="strong" level={2} numberOfLines={2} style={{ flex: 1 }}>
        {title}
      </Text>
      {children}
      <IconButton label="Close panel" icon={X} onPress={onClose} />
    </Inline>
  )
}

function PanelContent(): ReactElement {
  const { transaction, documents } = useDeal()
  const { byDeal, choiceCount } = useCompanion()
  const [shownPage, setShownPage] = useState(1)
  const choice = byDeal[transaction.id]
  const close = (): void => showInCompanion(transaction.id, undefined)

  if (choice && 'personId' in choice) {
    return (
      <>
        <PanelHeader title="Person" onClose={close} />
        <PersonCard personId={choice.personId} onDeleted={close} />
      </>
    )
  }
  const document = documents.find(({ id }) => id === choice?.documentId)
  if (!choice || !document) {
    return (
      <Page>
        <NextDeadlines />
      </Page>
    )
  }
  return (
    <>
      <PanelHeader title={document.title} onClose={close}>
        <IconButton
          label="Read full screen"
          icon={Maximize2}
          onPress={() => router.push(routes.document(transaction.id, document.id, shownPage))}
        />
      </PanelHeader>
      <DocumentReader
        documentId={document.id}
        page={choice.page}
        jumpCount={choiceCount}
        onPageShown={setShownPage}
      />
    </>
  )
}

/** The right half of a wide screen: the chosen document or person, or else the deadlines. */
export const CompanionPanel = memo(function CompanionPanel(): ReactElement {
  return (
    <Stack gap="none" grow role="region" aria-label="Companion panel">
      <PanelContent />
    </Stack>
  )
})
