import type { ReactElement } from 'react'
import { TextInput, useWindowDimensions } from 'react-native'
import { makeStyles, radius, size, typeScale, usePalette } from '@/theme'

const WIDTH = 60

interface DaysBoxProps {
  label: string
  value: string
  invalid: boolean
  onChange(text: string): void
}

/** A small number at the end of a row, which the row's own words label. */
export function DaysBox({ label, value, invalid, onChange }: DaysBoxProps): ReactElement {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  return (
    <TextInput
      {...{ 'aria-invalid': invalid }}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      selectTextOnFocus
      keyboardType="number-pad"
      keyboardAppearance={usePalette().scheme}
      style={[styles.box, { width: WIDTH * Math.sqrt(fontScale) }, invalid && styles.invalid]}
    />
  )
}

const useStyles = makeStyles((palette) => ({
  box: {
    fontFamily: typeScale.strong.fontFamily,
    fontSize: typeScale.strong.fontSize,
    minHeight: size.target,
    textAlign: 'center',
    color: palette.heading,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: palette.controlOutline,
  },
  invalid: { borderColor: palette.bad },
}))
