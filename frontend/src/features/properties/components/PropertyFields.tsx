import {
  propertyTypeLabels,
  roleLimits,
  sideLabels,
  type propertyForm,
  type PropertyInput,
} from '@deal-workspace/shared'
import { use, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import type { z } from 'zod'
import { FormAmount, FormChoice, FormText } from '@/components/form'
import { choicesFrom, Inline, ReadOnly, Stack } from '@/components/ui'
import { FormPerson } from '@/features/people'
import { ReadOnlyNote } from '@/features/permissions'

export type TypedProperty = z.input<typeof propertyForm>

interface PropertyFieldsProps {
  control: Control<TypedProperty, unknown, PropertyInput>
  /** Leaves only the deal's own fields, Side and Client, open to change. */
  locksProperty?: boolean
}

export function PropertyFields({ control, locksProperty }: PropertyFieldsProps): ReactElement {
  const isReadOnly = use(ReadOnly)
  const side = useWatch({ control, name: 'side' })
  return (
    <>
      {locksProperty && <ReadOnlyNote text={roleLimits.property} />}
      <ReadOnly value={isReadOnly || Boolean(locksProperty)}>
        <FormText
          control={control}
          name="address"
          label="Street address"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormText control={control} name="city" label="City" autoCapitalize="words" />
        <Inline alignTop gap="md">
          <Stack grow>
            <FormText
              control={control}
              name="region"
              label="State or region"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Stack>
          <Stack grow>
            <FormText
              control={control}
              name="postal"
              label="Postal code"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Stack>
        </Inline>
        <FormChoice
          control={control}
          name="type"
          label="Type"
          choices={choicesFrom(propertyTypeLabels)}
        />
        <FormAmount control={control} name="listPriceCents" label="List price" />
      </ReadOnly>
      <FormChoice
        control={control}
        name="side"
        label="You represent the"
        choices={choicesFrom(sideLabels)}
      />
      <FormPerson control={control} name="clientId" label="Client" role={side} />
    </>
  )
}
