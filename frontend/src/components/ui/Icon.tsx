import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, size, tint, usePalette, type Tone } from '@/theme'

export type IconShape = LucideIcon

interface IconProps {
  shape: IconShape
  tone?: Tone | 'onAccent'
  size?: number
}

export const Icon = memo(function Icon({
  shape: Shape,
  tone = 'secondary',
  size: side = size.icon,
}: IconProps): ReactElement {
  return <Shape aria-hidden color={usePalette()[tone]} size={side} style={keepsItsSize} />
})

/** An icon on a tinted square. */
export const IconTile = memo(function IconTile({
  shape,
  tone = 'accent',
  size: side = 36,
}: IconProps): ReactElement {
  const backgroundColor = tint(usePalette()[tone])
  return (
    <View style={[styles.tile, { width: side, height: side, backgroundColor }]}>
      <Icon shape={shape} tone={tone} size={side / 2} />
    </View>
  )
})

const keepsItsSize = { flexShrink: 0 }

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, alignItems: 'center', justifyContent: 'center' },
})
