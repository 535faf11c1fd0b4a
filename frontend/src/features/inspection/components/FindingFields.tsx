import {
  earlierLocations,
  severityLabels,
  type findingForm,
  type FindingInput,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import type { z } from 'zod'
import { FormChoice, FormText } from '@/components/form'
import { Choices, choicesFrom, Inline, Stack } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { FormDocument } from '@/features/documents'

const MOST_SUGGESTED = 12

export type TypedFinding = z.input<typeof findingForm>

interface FindingFieldsProps {
  control: Control<TypedFinding, unknown, FindingInput>
}

function LocationField({ control }: FindingFieldsProps): ReactElement {
  const { findings } = useDeal()
  const {
    field: { value, onChange },
  } = useController({ control, name: 'location' })
  const known = earlierLocations(findings)
  const suggested = known.includes(value) ? known : earlierLocations(findings, value)
  return (
    <Stack gap="xs">
      <FormText control={control} name="location" label="Location" />
      {suggested.length > 0 && (
        <Choices
          edits
          scrolls
          label="Earlier locations"
          choices={suggested.slice(0, MOST_SUGGESTED).map((label) => ({ label, value: label }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  )
}

export function FindingFields({
  control,
  autoFocus,
}: FindingFieldsProps & { autoFocus?: boolean }): ReactElement {
  return (
    <>
      <FormText control={control} name="title" label="Title" autoFocus={autoFocus} />
      <FormChoice
        control={control}
        name="severity"
        label="Severity"
        choices={choicesFrom(severityLabels)}
      />
      <LocationField control={control} />
      <Inline alignTop>
        <Stack style={{ flex: 5 }}>
          <FormDocument
            control={control}
            name="documentId"
            label="Source document"
            category="inspection"
          />
        </Stack>
        <Stack style={{ flex: 2 }}>
          <FormText control={control} name="page" label="Page" inputMode="numeric" />
        </Stack>
      </Inline>
      <FormText
        control={control}
        name="notes"
        label="Notes"
        hint="Contractors see these in a bid request."
        multiline
      />
    </>
  )
}
