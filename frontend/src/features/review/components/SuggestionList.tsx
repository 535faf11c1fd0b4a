import { reviewLines, type DealDocument, type ReviewLine } from '@deal-workspace/shared'
import TextSearch from 'lucide-react-native/icons/text-search'
import type { ReactElement } from 'react'
import { Button, Group, Page, Stack, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useTermSearch } from '../hooks/useTermSearch'
import { SearchStatus } from './SearchStatus'
import { SuggestionCard } from './SuggestionCard'

interface SuggestionListProps {
  document: DealDocument
  isScan: boolean
  onShowPage(page: number): void
  onEdit(line: ReviewLine): void
  /** The ways to enter something by hand. */
  children: ReactElement
}

export function SuggestionList({
  document,
  isScan,
  onShowPage,
  onEdit,
  children,
}: SuggestionListProps): ReactElement {
  const lines = reviewLines(useDeal(), document.id)
  const { state, start, cancel } = useTermSearch(document, isScan)
  const waiting = lines.filter(({ suggestion }) => suggestion.state === 'proposed').length
  const hasLines = lines.length > 0

  return (
    <Page>
      {hasLines && (
        <Group
          title="Proposed terms"
          aside={
            <Text variant="small">{waiting > 0 ? `${waiting} to review` : 'All reviewed'}</Text>
          }
        >
          {lines.map((line) => (
            <SuggestionCard
              key={line.suggestion.id}
              line={line}
              onShowPage={() => onShowPage(line.suggestion.page)}
              onEdit={() => onEdit(line)}
            />
          ))}
        </Group>
      )}
      <Stack gap="sm">
        <SearchStatus state={state} isScan={isScan} onCancel={cancel} />
        {!isScan && state.phase !== 'reading' && (
          <Button
            edits
            variant={hasLines || state.phase === 'done' ? 'outline' : 'filled'}
            icon={TextSearch}
            label="Find terms in this document"
            onPress={start}
          />
        )}
        {children}
        {!isScan && !hasLines && state.phase === 'idle' && (
          <Text variant="small" centered>
            It is read on this device. Terms change only when you accept a value.
          </Text>
        )}
      </Stack>
    </Page>
  )
}
