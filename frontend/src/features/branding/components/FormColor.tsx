import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { FormText, type FormFieldProps } from '@/components/form'
import { Inline, Stack, Tappable } from '@/components/ui'
import { brandSwatches, makeStyles, radius, size } from '@/theme'

type FormColorProps<Typed extends FieldValues, Values> = FormFieldProps<Typed, Values> & {
  /** The colour that the typed text stands for. */
  chosen: string | null
}

export function FormColor<Typed extends FieldValues, Values>({
  chosen,
  ...field
}: FormColorProps<Typed, Values>): ReactElement {
  const styles = useStyles()
  const { onChange } = useController(field).field
  return (
    <Stack gap="xs">
      <FormText
        {...field}
        placeholder="Hex code, or choose below"
        autoCapitalize="characters"
        autoCorrect={false}
        before={<View style={[styles.sample, chosen !== null && { backgroundColor: chosen }]} />}
      />
      <Inline gap="none" wrap spread role="radiogroup" aria-label={`${field.label} swatches`}>
        {Object.entries(brandSwatches).map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === chosen}
            onPress={() => onChange(color)}
            style={[styles.target, color === chosen && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Tappable>
        ))}
      </Inline>
    </Stack>
  )
}

const useStyles = makeStyles((palette) => ({
  sample: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
  target: {
    width: size.target,
    height: size.target,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.heading },
  swatch: { flex: 1, borderRadius: radius.pill },
}))
