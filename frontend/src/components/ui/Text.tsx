import { memo, type ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { makeStyles, tones, typeScale, type TextVariant, type Tone } from '@/theme'

const defaultTones: Record<TextVariant, Tone> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  figure: 'heading',
  strong: 'heading',
  smallStrong: 'heading',
  body: 'body',
  small: 'secondary',
  chip: 'secondary',
  label: 'highlight',
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone | 'onAccent'
  /** Makes it a heading: 1 for a screen's title, 2 for what is under it. */
  level?: 1 | 2 | 3
  centered?: boolean
  /** In a bar or column that cannot grow, so it follows the system's text size only so far. */
  pinned?: boolean
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  level,
  centered,
  pinned,
  style,
  ...rest
}: TextProps): ReactElement {
  const ink = useInks()[tone ?? defaultTones[variant]]
  return (
    <NativeText
      maxFontSizeMultiplier={pinned ? 1.3 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles[variant], styles.text, ink, centered && styles.centered, style]}
      {...rest}
    />
  )
})

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
})

const useInks = makeStyles((palette) =>
  Object.fromEntries(
    [...tones, 'onAccent' as const].map((tone) => [tone, { color: palette[tone] }]),
  ),
)
