import { createContext, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { space, type Space } from '@/theme'

/** True in a column so narrow that words would break. Pages and rows then drop their trimmings. */
export const Cramped = createContext(false)

interface LayoutProps extends ViewProps {
  gap?: Space | 'none'
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

export function Stack({ gap = 'md', grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />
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
        styles.inline,
        gaps[gap],
        alignTop && styles.alignTop,
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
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

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
)

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  alignTop: { alignItems: 'flex-start' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
