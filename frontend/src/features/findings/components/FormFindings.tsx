import type { Finding } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FormFieldProps } from '@/components/form'
import { Checkbox, Field, Row, Text } from '@/components/ui'
import { FoldedRows, placeOf } from './FindingRows'
import { SeverityChip } from './SeverityChip'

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
  const error = fieldState.error?.message

  return (
    <Field label={`${label} (${ticked.length} of ${findings.length})`} hint={hint}>
      {/* Above the list, which can be too long for an error under it to be seen. */}
      {error ? (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      <FoldedRows findings={findings}>
        {(finding) => (
          <Row
            key={finding.id}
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
    </Field>
  )
}
