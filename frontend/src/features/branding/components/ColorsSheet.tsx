import { brandColorsForm, parseColor, setBranding } from '@deal-workspace/shared'
import { useMemo, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormSheet } from '@/components/form'
import { Card, Chip, Inline, Text, useThisSheet } from '@/components/ui'
import { useActionForm, useWorkspace } from '@/features/workspace'
import { brandPalette, brandSwatches, ThemeProvider, usePalette } from '@/theme'
import { FormColor } from './FormColor'

export function wordColor(color: string): string {
  return Object.entries(brandSwatches).find(([, swatch]) => swatch === color)?.[0] ?? color
}

function colorIn(typed: string): string | null {
  const parsed = parseColor(typed)
  return parsed.ok ? parsed.value : null
}

export function ColorsSheet(): ReactElement {
  const { workspace } = useWorkspace()
  const { scheme } = usePalette()
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: brandColorsForm,
    values: {
      primaryColor: workspace.primaryColor ?? '',
      accentColor: workspace.accentColor ?? '',
    },
    save: (colors, write) => write(setBranding, colors),
    onSaved: close,
  })
  const { control } = form
  const primaryColor = colorIn(useWatch({ control, name: 'primaryColor' }))
  const accentColor = colorIn(useWatch({ control, name: 'accentColor' }))
  const hasPicture = workspace.backgroundKey !== null
  const preview = useMemo(
    () => brandPalette(scheme, { primaryColor, accentColor }, hasPicture),
    [scheme, primaryColor, accentColor, hasPicture],
  )

  return (
    <ThemeProvider value={preview}>
      <FormSheet form={form} title="Colours" saveLabel="Save colours">
        <FormColor control={control} name="primaryColor" label="Primary" chosen={primaryColor} />
        <FormColor control={control} name="accentColor" label="Accent" chosen={accentColor} />
        <Card>
          <Inline spread>
            <Text variant="label">Labels take the accent</Text>
            <Chip tone="accent" label="Primary" />
          </Inline>
          <Text variant="small">
            Text and buttons use a lighter or darker shade where yours would be hard to read.
          </Text>
        </Card>
      </FormSheet>
    </ThemeProvider>
  )
}
