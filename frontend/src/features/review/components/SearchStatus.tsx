import type { ReactElement } from 'react'
import { Button, Inline, Notice, ProgressBar, Stack, Text } from '@/components/ui'
import type { SearchState } from '../hooks/useTermSearch'

const BY_HAND = 'Read the page and enter what you need by hand.'

function wordShortfall(state: Extract<SearchState, { phase: 'done' }>, isScan: boolean): string {
  const { pagesRead, pageCount, hasText, found } = state
  if (isScan && found === 0)
    return `The app cannot read text in a camera scan, so it proposes nothing. ${BY_HAND}`
  return [
    pagesRead < pageCount && `Only the first ${pagesRead} of ${pageCount} pages were read.`,
    !hasText && 'These pages are pictures, with no text to read.',
    hasText && found === 0 && 'No terms were found.',
    found === 0 && BY_HAND,
  ]
    .filter(Boolean)
    .join(' ')
}

interface SearchStatusProps {
  state: SearchState
  isScan: boolean
  onCancel(): void
}

/** How far a search has come, or why it found less than the document may hold. */
export function SearchStatus({ state, isScan, onCancel }: SearchStatusProps): ReactElement | null {
  if (state.phase === 'idle') return null
  if (state.phase === 'failed') return <Notice tone="bad" text={state.message} />
  if (state.phase === 'done') {
    const shortfall = wordShortfall(state, isScan)
    return shortfall ? <Notice text={shortfall} /> : null
  }
  const { pagesRead, pageCount } = state
  return (
    <Inline gap="md">
      <Stack gap="sm" grow>
        <Text variant="small">
          {pageCount > 0 ? `Read ${pagesRead} of ${pageCount} pages` : 'Opening the document'}
        </Text>
        <ProgressBar label="Finding terms" done={pagesRead} total={Math.max(1, pageCount)} />
      </Stack>
      <Button compact variant="outline" label="Cancel" onPress={onCancel} />
    </Inline>
  )
}
