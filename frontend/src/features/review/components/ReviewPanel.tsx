import type { DealDocument, ReviewLine } from '@deal-workspace/shared'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Inert, Inline, Stack } from '@/components/ui'
import { usePalette } from '@/theme'
import { DeadlineEntry } from './DeadlineEntry'
import { SuggestionList } from './SuggestionList'
import { TermEntry } from './TermEntry'

type Entry = { kind: 'term'; line?: ReviewLine } | { kind: 'deadline' }

interface ReviewPanelProps {
  document: DealDocument
  isScan: boolean
  shownPage: number
  onShowPage(page: number): void
}

/** The suggestions, and over them any form that is open, so that the list keeps its place. */
export function ReviewPanel({
  document,
  isScan,
  shownPage,
  onShowPage,
}: ReviewPanelProps): ReactElement {
  const { canvas } = usePalette()
  const [entry, setEntry] = useState<Entry | null>(null)
  const entering = {
    source: { documentId: document.id, page: shownPage },
    onClose: () => setEntry(null),
  }
  const byHand = { edits: true, compact: true, grow: true, variant: 'outline' } as const

  function edit(line: ReviewLine): void {
    if (line.suggestion.page !== shownPage) onShowPage(line.suggestion.page)
    setEntry({ kind: 'term', line })
  }

  return (
    <>
      <Inert when={entry !== null} style={{ flex: 1 }}>
        <SuggestionList document={document} isScan={isScan} onShowPage={onShowPage} onEdit={edit}>
          <Inline wrap>
            <Button
              {...byHand}
              icon={PencilLine}
              label="Enter a term"
              onPress={() => setEntry({ kind: 'term' })}
            />
            <Button
              {...byHand}
              icon={CalendarPlus}
              label="Add a deadline"
              onPress={() => setEntry({ kind: 'deadline' })}
            />
          </Inline>
        </SuggestionList>
      </Inert>
      {entry && (
        <Stack style={[StyleSheet.absoluteFill, { backgroundColor: canvas }]}>
          {entry.kind === 'term' ? (
            <TermEntry {...entering} line={entry.line} />
          ) : (
            <DeadlineEntry {...entering} />
          )}
        </Stack>
      )}
    </>
  )
}
