import {
  Children,
  Fragment,
  isValidElement,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles, radius, space } from '@/theme'
import { Inline, Stack } from './Layout'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useAfterPaint } from './useAfterPaint'

interface CardProps extends Pick<ViewProps, 'style' | 'role' | 'aria-label'> {
  /** Makes the whole card one button, so it can hold no other. */
  onPress?: () => unknown
  children: ReactNode
}

export function Card({ onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles()
  const cardStyle = [styles.card, styles.padded, style]
  return onPress ? (
    <Tappable onPress={onPress} style={cardStyle} {...rest} />
  ) : (
    <View style={cardStyle} {...rest} />
  )
}

interface RowCardProps {
  /** How many of its rows fill a phone's screen. */
  screenful?: number
  children: ReactNode
}

/** A card of rows, with a line between each. A long one is drawn a screenful at a time. */
export function RowCard({ screenful = 16, children }: RowCardProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children)
  const [limit, setLimit] = useState(screenful)
  useAfterPaint(rows.length > limit ? limit : null, () => setLimit(limit + screenful))
  return (
    <View style={styles.card}>
      {rows.slice(0, limit).map((row, position) => (
        <Fragment key={isValidElement(row) ? row.key : position}>
          {position > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

interface GroupProps {
  title: string
  /** A count or a compact button, opposite the title. */
  aside?: ReactNode
  children: ReactNode
}

/** A titled part of a screen or sheet. Tests and screen readers find it as a group of that name. */
export function Group({ title, aside, children }: GroupProps): ReactElement {
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Inline spread>
        <Text variant="label" level={2}>
          {title}
        </Text>
        {aside}
      </Inline>
      {children}
    </Stack>
  )
}

const useStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.cardOutline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: palette.glow,
  },
  padded: { padding: space.md, gap: space.sm },
  divider: { height: 1, backgroundColor: palette.divider },
}))
