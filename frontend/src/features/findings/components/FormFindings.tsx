import type { Finding } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FormFieldProps } from '@/components/form'
import { Button, Checkbox, Inline, Row, Stack, Text } from '@/components/ui'
import { FoldedRows, placeOf } from './FindingRows'
import { SeverityChip } from './SeverityChip'

const MOST_TICKED_BY_HAND = 3

/** A form field whose value is the ids of the ticked findings. */
export function FormFindings<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  findings,
}: FormFieldProps<Typed, Values> & { findings: readonly Finding[] }): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const ticked = field.value as string[]
  const toggle = (id: string): void =>
    field.onChange(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id])
  const hasAll = ticked.length === findings.length
  const error = fieldState.error?.message

  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Inline spread wrap>
        <Text variant="smallStrong" tone="body">
          {label} ({ticked.length} of {findings.length})
        </Text>
        {findings.length > MOST_TICKED_BY_HAND && (
          <Button
            edits
            compact
            variant="text"
            label={hasAll ? 'Tick none' : 'Tick all'}
            onPress={() => field.onChange(hasAll ? [] : findings.map(({ id }) => id))}
          />
        )}
      </Inline>
      {/* Above the list, which can be too long for an error under it to be seen. */}
      {error ? (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      <FoldedRows findings={findings}>
        {(finding) => (
          <Row
            edits
            key={finding.id}
            onPress={() => toggle(finding.id)}
            title={finding.title}
            subtitle={placeOf(finding)}
            badge={<SeverityChip severity={finding.severity} />}
            before={
              <Checkbox
                edits
                label={finding.title}
                checked={ticked.includes(finding.id)}
                onChange={() => toggle(finding.id)}
              />
            }
          />
        )}
      </FoldedRows>
      {hint ? <Text variant="small">{hint}</Text> : null}
    </Stack>
  )
}
