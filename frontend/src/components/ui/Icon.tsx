import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, size, tint, usePalette, type Tone } from '@/theme'

export type IconShape = LucideIcon

interface IconProps {
  shape: IconShape
  tone?: Tone | 'onAccent'
  size?: number
}

export function Icon({
  shape: Shape,
  tone = 'secondary',
  size: side = size.icon,
}: IconProps): ReactElement {
  const color = usePalette()[tone]
  return (
    <View aria-hidden>
      <Shape color={color} size={side} />
    </View>
  )
}

/** An icon on a tinted square. */
export function IconTile({ shape, tone = 'accent', size: side = 36 }: IconProps): ReactElement {
  const backgroundColor = tint(usePalette()[tone])
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: radius.input,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon shape={shape} tone={tone} size={side / 2} />
    </View>
  )
}
