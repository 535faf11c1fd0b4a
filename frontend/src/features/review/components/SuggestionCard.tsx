import {
  acceptSuggestion,
  rejectSuggestion,
  suggestionStateLabels,
  type ReviewLine,
} from '@deal-workspace/shared'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { Button, Card, Chip, Inline, Notice, Stack, Text } from '@/components/ui'
import { useDealAction } from '@/features/current-deal'
import { useConfirmedWrite } from '@/features/deadlines'
import { makeStyles, space } from '@/theme'

const stateLooks = {
  accepted: { tone: 'good', icon: Check },
  rejected: { tone: 'secondary', icon: X },
} as const

interface SuggestionCardProps {
  line: ReviewLine
  onShowPage(): void
  onEdit(): void
}

export function SuggestionCard({ line, onShowPage, onEdit }: SuggestionCardProps): ReactElement {
  const styles = useStyles()
  const write = useConfirmedWrite()
  const reject = useDealAction(rejectSuggestion)
  const { id: suggestionId, transactionId, label, page, excerpt, state } = line.suggestion
  const isInTerms = state === 'accepted' && line.matchesCurrent
  const decides = (verb: string) =>
    ({ edits: true, compact: true, label: verb, spokenLabel: `${verb} ${label}` }) as const

  return (
    <Card role="group" aria-label={`${label} suggestion`} style={styles.card}>
      <Inline wrap spread alignTop>
        <Stack gap="none" style={styles.part}>
          <Text variant="label">{label}</Text>
          <Text variant="figure" tone={state === 'rejected' ? 'secondary' : undefined}>
            {line.proposed}
          </Text>
          <Text variant="small">{`In Terms now: ${line.current ?? 'blank'}`}</Text>
        </Stack>
        <Stack gap="xs" style={styles.chips}>
          <Chip
            label={`${line.percent}% confidence`}
            tone={line.isDoubtful ? 'warning' : 'accent'}
          />
          {state !== 'proposed' && (
            <Chip label={suggestionStateLabels[state]} {...stateLooks[state]} />
          )}
        </Stack>
      </Inline>
      <Text variant="small" tone="body" style={styles.excerpt}>
        {excerpt}
      </Text>
      {line.isDoubtful && state !== 'accepted' && (
        <Notice tone="warning" text="Low confidence. Check it against the page first." />
      )}
      <Inline wrap spread gap="none">
        <Button
          compact
          variant="text"
          label={`Page ${page}`}
          spokenLabel={`Show page ${page}`}
          onPress={onShowPage}
        />
        {!isInTerms && (
          <Inline wrap gap="xs" style={styles.part}>
            {state === 'proposed' && (
              <Button
                {...decides('Reject')}
                variant="text"
                onPress={() => reject({ suggestionId })}
              />
            )}
            <Button {...decides('Edit')} variant="text" onPress={onEdit} />
            <Button
              {...decides('Accept')}
              variant="outline"
              onPress={() => write(acceptSuggestion, { transactionId, suggestionId })}
            />
          </Inline>
        )}
      </Inline>
    </Card>
  )
}

const useStyles = makeStyles((palette) => ({
  card: { paddingBottom: space.sm },
  part: { maxWidth: '100%' },
  chips: { maxWidth: '100%', alignItems: 'flex-end' },
  excerpt: { borderLeftWidth: 2, borderColor: palette.controlOutline, paddingLeft: space.sm },
}))
