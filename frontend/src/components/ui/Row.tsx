import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { use, type ReactElement, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { size, space, type Tone } from '@/theme'
import { Icon, IconTile, type IconShape } from './Icon'
import { Cramped, Stack } from './Layout'
import { Tappable, type TapProps } from './Tappable'
import { Text } from './Text'

/** From this text size, a badge beside the title would break its words. */
const LARGE_TEXT = 1.5

export interface RowProps extends Partial<TapProps> {
  title: string
  subtitle?: string | null
  icon?: IconShape
  tone?: Tone
  /** Shown at the end, inside the row's button. A chevron by default. */
  badge?: ReactNode
  /** Controls of their own, which stand outside the row's button. */
  before?: ReactNode
  after?: ReactNode
  /** More lines under the subtitle. */
  children?: ReactNode
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  badge,
  before,
  after,
  children,
  onPress,
  ...tap
}: RowProps): ReactElement {
  const isRoomy = !use(Cramped)
  const isBadgeBelow = Boolean(badge) && PixelRatio.getFontScale() >= LARGE_TEXT
  const style = [
    styles.body,
    !isRoomy && styles.cramped,
    before != null && styles.afterControl,
    after != null && styles.beforeControl,
  ]
  const content = (
    <>
      {icon && isRoomy && <IconTile shape={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {children}
        {isBadgeBelow && <View style={styles.badgeBelow}>{badge}</View>}
      </Stack>
      {(isBadgeBelow ? null : badge) ??
        (onPress && !after && isRoomy && <Icon shape={ChevronRight} size={size.smallIcon} />)}
    </>
  )
  return (
    <View style={styles.row}>
      {before != null && <View style={styles.control}>{before}</View>}
      {onPress ? (
        <Tappable {...tap} onPress={onPress} style={style}>
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {after != null && <View style={styles.control}>{after}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  badgeBelow: { flexDirection: 'row', paddingTop: space.xs },
  cramped: { gap: space.xs },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
})
