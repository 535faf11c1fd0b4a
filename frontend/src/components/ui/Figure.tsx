import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, usePalette, type Tone } from '@/theme'
import { Stack } from './Layout'
import { Text } from './Text'

interface FigureProps {
  label: string
  value: string
  note?: string
  tone?: Tone
}

/** A large value under a small label. Several share a wrapping `Inline`. */
export function Figure({ label, value, note, tone }: FigureProps): ReactElement {
  return (
    <Stack gap="none" style={{ minWidth: '40%', maxWidth: '100%' }}>
      <Text variant="label">{label}</Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      {note ? <Text variant="small">{note}</Text> : null}
    </Stack>
  )
}

interface ProgressBarProps {
  label: string
  done: number
  total: number
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const palette = usePalette()
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{
        height: 6,
        borderRadius: radius.pill,
        overflow: 'hidden',
        backgroundColor: palette.divider,
      }}
    >
      <View
        style={{
          height: '100%',
          width: `${total ? (100 * done) / total : 0}%`,
          backgroundColor: done === total ? palette.good : palette.accent,
        }}
      />
    </View>
  )
}
