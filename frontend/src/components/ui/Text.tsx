import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typeScale, usePalette, type TextVariant, type Tone } from '@/theme'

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

export function Text({
  variant = 'body',
  tone,
  level,
  centered,
  pinned,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = usePalette()[tone ?? defaultTones[variant]]
  return (
    <NativeText
      maxFontSizeMultiplier={pinned ? 1.3 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        typeScale[variant],
        { color, flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  )
}
