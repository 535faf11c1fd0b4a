import { createContext, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { space, type Space } from '@/theme'

/** True in a column so narrow that words would break. Pages and rows then drop their trimmings. */
export const Cramped = createContext(false)

interface LayoutProps extends ViewProps {
  gap?: Space | 'none'
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

const gapOf = (gap: Space | 'none'): number => (gap === 'none' ? 0 : space[gap])

export function Stack({ gap = 'md', grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[{ gap: gapOf(gap) }, grow && { flex: 1 }, style]} {...rest} />
}

interface InlineProps extends LayoutProps {
  wrap?: boolean
  spread?: boolean
  alignTop?: boolean
}

export function Inline({
  gap = 'sm',
  grow,
  wrap,
  spread,
  alignTop,
  style,
  ...rest
}: InlineProps): ReactElement {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: alignTop ? 'flex-start' : 'center', gap: gapOf(gap) },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  )
}

/** Keeps what is covered or off screen from touch, the keyboard and screen readers. */
export function Inert({ when, ...rest }: ViewProps & { when: boolean }): ReactElement {
  return <View {...(when && { 'aria-hidden': true, inert: true })} collapsable={false} {...rest} />
}
